import isEqual from "fast-deep-equal";

import type {
  Collection,
  PatientRecords,
  RecordKey,
  Row,
  RowTypes,
} from "./record-types";

/** The rows of one scope. */
export type RecordSet = {
  readonly [Name in Collection]: readonly RowTypes[Name][];
};

/** Parents come before their children. */
export const PATIENT_COLLECTIONS: readonly Collection[] = [
  "patients",
  "cycles",
  "sessions",
  "rebalancing-records",
  "images",
];

export const COLLECTIONS: readonly Collection[] = [
  ...PATIENT_COLLECTIONS,
  "list-items",
  "profiles",
  "conflicts",
];

export const EMPTY_RECORD_SET: RecordSet = {
  patients: [],
  cycles: [],
  sessions: [],
  "rebalancing-records": [],
  images: [],
  "list-items": [],
  profiles: [],
  conflicts: [],
};

export function getRows(
  set: RecordSet,
  collection: Collection,
): readonly Row[] {
  return set[collection];
}

export function replaceRows(
  set: RecordSet,
  collection: Collection,
  rows: readonly Row[],
): RecordSet {
  return { ...set, [collection]: rows };
}

export function findRow(set: RecordSet, key: RecordKey): Row | undefined {
  return getRows(set, key.collection).find((row) => row.id === key.recordId);
}

export function getRowIds(set: RecordSet): string[] {
  return COLLECTIONS.flatMap((name) => getRows(set, name).map((row) => row.id));
}

export function getParentId(row: Row): string | null {
  const parentId = row.sessionId ?? row.cycleId ?? row.patientId;
  return typeof parentId === "string" ? parentId : null;
}

/** Removes the rows whose parent was deleted or has not been pulled yet. */
export function removeOrphans(set: RecordSet): RecordSet {
  const parentIds = new Set<string | null>([null]);
  let result = set;
  for (const collection of PATIENT_COLLECTIONS) {
    const rows = getRows(set, collection).filter((row) =>
      parentIds.has(getParentId(row)),
    );
    for (const row of rows) parentIds.add(row.id);
    result = replaceRows(result, collection, rows);
  }
  return result;
}

function reuseEqualRows(
  previousRows: readonly Row[],
  nextRows: readonly Row[],
): readonly Row[] {
  if (previousRows === nextRows) return previousRows;
  const previousRowsById = new Map(previousRows.map((row) => [row.id, row]));
  const rows = nextRows.map((row) => {
    const previousRow = previousRowsById.get(row.id);
    return previousRow && isEqual(previousRow, row) ? previousRow : row;
  });
  const isUnchanged =
    rows.length === previousRows.length &&
    rows.every((row) => row === previousRowsById.get(row.id));
  return isUnchanged ? previousRows : rows;
}

/** Returns the content of `next`, with each unchanged row, array or set taken from `previous`. */
export function shareStructure(
  previous: RecordSet,
  next: RecordSet,
): RecordSet {
  let result = previous;
  for (const collection of COLLECTIONS) {
    const rows = reuseEqualRows(previous[collection], next[collection]);
    if (rows !== previous[collection]) {
      result = replaceRows(result, collection, rows);
    }
  }
  return result;
}

export function getPatientRecords(set: RecordSet): PatientRecords | null {
  const [patient] = set.patients;
  if (patient === undefined) return null;
  return {
    patient,
    cycles: set.cycles,
    sessions: set.sessions,
    rebalancingRecords: set["rebalancing-records"],
    images: set.images,
  };
}
