import type { RecordSet } from "./record-set";
import type { Patient, RebalancingRecord, Session } from "./record-types";

export type PatientName = Pick<Patient, "firstName" | "lastName">;

export interface LatestSession extends Pick<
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
  readonly hasOpenCycle: boolean;
  readonly latestSession: LatestSession | null;
}

/** A joint label alone is not a measurement. */
export function isPhaseRecorded(record: RebalancingRecord): boolean {
  return (
    record.incorrectPostureIds !== null ||
    record.nrs !== null ||
    record.angleDeg !== null
  );
}

function pickLaterSession(first: Session, second: Session): Session {
  if (first.date === second.date) return first.id > second.id ? first : second;
  return first.date > second.date ? first : second;
}

function findLatestSession(set: RecordSet): LatestSession | null {
  if (set.sessions.length === 0) return null;
  const { id, cycleId, date } = set.sessions.reduce(pickLaterSession);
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

/** Returns null when `set` holds no patient. */
export function buildIndexEntry(set: RecordSet): PatientIndexEntry | null {
  const [patient] = set.patients;
  if (patient === undefined) return null;
  return {
    id: patient.id,
    firstName: patient.firstName,
    lastName: patient.lastName,
    birthDate: patient.birthDate,
    photoKey: patient.photoKey,
    archived: patient.archived,
    hasOpenCycle: set.cycles.some((cycle) => cycle.status === "open"),
    latestSession: findLatestSession(set),
  };
}
