import type {
  PatientIndexEntry,
  PatientName,
} from "../../../core/records/patient-index";
import { normalizeText } from "../../../i18n/text";

export const PATIENT_FILTERS = ["all", "inTreatment", "archived"] as const;

/** `all` is the working list, so it leaves out archived patients. */
export type PatientFilter = (typeof PATIENT_FILTERS)[number];

export type PatientsByFilter = Readonly<
  Record<PatientFilter, readonly PatientIndexEntry[]>
>;

interface SearchEntry {
  readonly patient: PatientIndexEntry;
  readonly nameKey: string;
}

/** Sorts before a space, so the last name "Da" precedes "Da Silva". */
const NAME_SEPARATOR = "\u0001";
const TERM_SEPARATOR_PATTERN = /[ ,.-]+/;

/** An unchanged index entry keeps its identity, so an edit normalises one name. */
const searchEntryCache = new WeakMap<PatientIndexEntry, SearchEntry>();

/** Keys order with `<`, which avoids a slow `Intl.Collator` call per comparison on Hermes. */
export function buildNameKey({ firstName, lastName }: PatientName): string {
  return normalizeText(`${lastName}${NAME_SEPARATOR}${firstName}`);
}

export function getSearchEntry(patient: PatientIndexEntry): SearchEntry {
  let entry = searchEntryCache.get(patient);
  if (entry === undefined) {
    entry = { patient, nameKey: buildNameKey(patient) };
    searchEntryCache.set(patient, entry);
  }
  return entry;
}

function compareEntries(first: SearchEntry, second: SearchEntry): number {
  if (first.nameKey === second.nameKey) {
    return first.patient.id < second.patient.id ? -1 : 1;
  }
  return first.nameKey < second.nameKey ? -1 : 1;
}

/** Sorts by last name, then by first name. */
export function buildSearchIndex(
  patients: readonly PatientIndexEntry[],
): SearchEntry[] {
  return patients.map(getSearchEntry).sort(compareEntries);
}

export function isInTreatment(patient: PatientIndexEntry): boolean {
  return !patient.archived && patient.openCycleStartDate !== null;
}

/** A patient matches when the name contains every term of `query`, in any order. */
export function searchPatients(
  searchIndex: readonly SearchEntry[],
  query: string,
): PatientsByFilter {
  let entries = searchIndex;
  for (const term of normalizeText(query).split(TERM_SEPARATOR_PATTERN)) {
    entries = entries.filter(({ nameKey }) => nameKey.includes(term));
  }
  const patients = entries.map(({ patient }) => patient);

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
