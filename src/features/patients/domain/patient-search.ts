import type { PatientIndexEntry } from "../../../core/records/patient-index";
import { normalizeText } from "../../../i18n/text";

export const PATIENT_FILTERS = ["all", "inTreatment", "archived"] as const;

/** `all` is the working list, so it leaves out archived patients. */
export type PatientFilter = (typeof PATIENT_FILTERS)[number];

export type PatientsByFilter = Readonly<
  Record<PatientFilter, readonly PatientIndexEntry[]>
>;

const TERM_SEPARATOR_PATTERN = /[ ,.-]+/;

function compareNames(
  first: PatientIndexEntry,
  second: PatientIndexEntry,
): number {
  if (first.nameKey === second.nameKey) return first.id < second.id ? -1 : 1;
  return first.nameKey < second.nameKey ? -1 : 1;
}

/** Sorts by last name, then by first name. */
export function sortPatients(
  patients: readonly PatientIndexEntry[],
): PatientIndexEntry[] {
  return patients.slice().sort(compareNames);
}

export function isInTreatment(patient: PatientIndexEntry): boolean {
  return !patient.archived && patient.openCycleStartDate !== null;
}

/** A patient matches when the name contains every term of `query`, in any order. */
export function searchPatients(
  sortedPatients: readonly PatientIndexEntry[],
  query: string,
): PatientsByFilter {
  let patients = sortedPatients;
  for (const term of normalizeText(query).split(TERM_SEPARATOR_PATTERN)) {
    patients = patients.filter(({ nameKey }) => nameKey.includes(term));
  }

  return {
    all: patients.filter(({ archived }) => !archived),
    inTreatment: patients.filter(isInTreatment),
    archived: patients.filter(({ archived }) => archived),
  };
}

/** Returns the widest filter that holds a match. */
export function findFilterWithMatches(
  matches: PatientsByFilter,
): "all" | "archived" | null {
  if (matches.all.length > 0) return "all";
  return matches.archived.length > 0 ? "archived" : null;
}
