import { subDays } from "date-fns/subDays";

import {
  type PatientIndexEntry,
  RECENT_SESSION_DAYS,
  type SessionSummary,
} from "../../../core/records/patient-index";
import { parseCalendarDate, toCalendarDate } from "../../../i18n/calendar-date";
import { isInTreatment } from "../../patients/domain/patient-search";

const ABSENCE_DAYS = 21;

export interface SessionActivity {
  readonly type: "session";
  readonly patient: PatientIndexEntry;
  readonly session: SessionSummary;
}

export interface Absence {
  readonly type: "absence";
  readonly patient: PatientIndexEntry;
  /** The latest session or the start of the open cycle, whichever is later. */
  readonly lastEvent: "session" | "cycleStart";
  readonly lastSeenOn: string;
}

export interface Activity {
  readonly totals: Readonly<Record<"today" | "week" | "inTreatment", number>>;
  readonly today: readonly SessionActivity[];
  readonly missingPost: readonly SessionActivity[];
  readonly notSeen: readonly Absence[];
}

function subtractDays(date: string, dayCount: number): string {
  return toCalendarDate(subDays(parseCalendarDate(date), dayCount));
}

function sortDescending<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
): Item[] {
  return [...items].sort((first, second) =>
    getKey(first) < getKey(second) ? 1 : -1,
  );
}

function listSessions(patient: PatientIndexEntry): SessionActivity[] {
  if (patient.latestSession === null) return [];
  return [patient.latestSession, ...patient.earlierSessions].map((session) => ({
    type: "session",
    patient,
    session,
  }));
}

function buildAbsence(patient: PatientIndexEntry): Absence {
  const sessionDate = patient.latestSession?.date ?? "";
  const cycleStartDate = patient.openCycleStartDate ?? "";
  const hasSessionSinceStart = sessionDate >= cycleStartDate;
  return {
    type: "absence",
    patient,
    lastEvent: hasSessionSinceStart ? "session" : "cycleStart",
    lastSeenOn: hasSessionSinceStart ? sessionDate : cycleStartDate,
  };
}

/** Each list is sorted newest first. Ids sort in creation order, which settles equal dates. */
export function buildActivity(
  patients: readonly PatientIndexEntry[],
  today: string,
): Activity {
  const earliestRecentDate = subtractDays(today, RECENT_SESSION_DAYS);
  const earliestSeenDate = subtractDays(today, ABSENCE_DAYS);
  const patientsInTreatment = patients.filter(isInTreatment);
  const recentSessions = sortDescending(
    patients
      .flatMap(listSessions)
      .filter(
        ({ session: { date } }) => date >= earliestRecentDate && date <= today,
      ),
    ({ session }) => session.date + session.id,
  );
  const todaySessions = recentSessions.filter(
    ({ session }) => session.date === today,
  );

  return {
    totals: {
      today: todaySessions.length,
      // Today is one of the seven days.
      week: recentSessions.filter(
        ({ session }) => session.date > earliestRecentDate,
      ).length,
      inTreatment: patientsInTreatment.length,
    },
    today: todaySessions,
    missingPost: recentSessions.filter(
      ({ session }) => session.hasPre && !session.hasPost,
    ),
    notSeen: sortDescending(
      patientsInTreatment
        .map(buildAbsence)
        .filter(({ lastSeenOn }) => lastSeenOn < earliestSeenDate),
      ({ lastSeenOn, patient }) => lastSeenOn + patient.id,
    ),
  };
}
