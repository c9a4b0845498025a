import { normalizeText } from "../../i18n/text";
import type { RecordSet } from "./record-set";
import type { Patient, RebalancingRecord, Session } from "./record-types";

export const RECENT_SESSION_DAYS = 7;
const DAY_MS = 24 * 60 * 60_000;
/** Sorts before a space, so the last name "Da" precedes "Da Silva". */
const NAME_SEPARATOR = "\u0001";

export type PatientName = Pick<Patient, "firstName" | "lastName">;

export interface SessionSummary extends Pick<
  Session,
  "id" | "cycleId" | "date"
> {
  readonly hasPre: boolean;
  readonly hasPost: boolean;
}

/** What lists show about a patient without loading the patient's records. */
export interface PatientIndexEntry
  extends
    PatientName,
    Pick<Patient, "id" | "birthDate" | "photoKey" | "archived"> {
  /** For sorting and searching. It is stored, so that start-up normalises no name. */
  readonly nameKey: string;
  /** The start of the newest open cycle, or null when no cycle is open. */
  readonly openCycleStartDate: string | null;
  readonly latestSession: SessionSummary | null;
  /** The sessions at most `RECENT_SESSION_DAYS` before `latestSession`, newest first. */
  readonly earlierSessions: readonly SessionSummary[];
}

/** Keys order with `<`, which avoids a slow `Intl.Collator` call per comparison on Hermes. */
export function buildNameKey({ firstName, lastName }: PatientName): string {
  return normalizeText(`${lastName}${NAME_SEPARATOR}${firstName}`);
}

/** A joint label alone is not a measurement. */
export function isPhaseRecorded(record: RebalancingRecord): boolean {
  return (
    record.incorrectPostureIds !== null ||
    record.nrs !== null ||
    record.angleDeg !== null
  );
}

function findLatestDate(dates: readonly string[]): string | null {
  return dates.reduce<string | null>(
    (latest, date) => (latest === null || date > latest ? date : latest),
    null,
  );
}

function compareNewestFirst(first: Session, second: Session): number {
  return first.date + first.id > second.date + second.id ? -1 : 1;
}

function summarizeSession(
  set: RecordSet,
  { id, cycleId, date }: Session,
): SessionSummary {
  const phases = set["rebalancing-records"]
    .filter((record) => record.sessionId === id && isPhaseRecorded(record))
    .map((record) => record.phase);
  return {
    id,
    cycleId,
    date,
    hasPre: phases.includes("pre"),
    hasPost: phases.includes("post"),
  };
}

function summarizeRecentSessions(set: RecordSet): SessionSummary[] {
  const latestDate = findLatestDate(set.sessions.map(({ date }) => date));
  if (latestDate === null) return [];
  // Dates without a time parse as UTC midnight, so their difference is whole days.
  const earliestTimeMs = Date.parse(latestDate) - RECENT_SESSION_DAYS * DAY_MS;
  return set.sessions
    .filter(({ date }) => Date.parse(date) >= earliestTimeMs)
    .sort(compareNewestFirst)
    .map((session) => summarizeSession(set, session));
}

/** Returns null when `set` holds no patient. */
export function buildIndexEntry(set: RecordSet): PatientIndexEntry | null {
  const [patient] = set.patients;
  if (patient === undefined) return null;
  const openCycles = set.cycles.filter(({ status }) => status === "open");
  const [latestSession = null, ...earlierSessions] =
    summarizeRecentSessions(set);
  return {
    id: patient.id,
    firstName: patient.firstName,
    lastName: patient.lastName,
    nameKey: buildNameKey(patient),
    birthDate: patient.birthDate,
    photoKey: patient.photoKey,
    archived: patient.archived,
    openCycleStartDate: findLatestDate(
      openCycles.map((cycle) => cycle.startDate),
    ),
    latestSession,
    earlierSessions,
  };
}
