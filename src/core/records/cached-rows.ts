import type { Changes, ChangeSet } from "../api/generated/types.gen";
import { groupItems } from "../storage/grouping";
import {
  COLLECTIONS,
  EMPTY_RECORD_SET,
  PATIENT_COLLECTIONS,
  replaceRows,
  type RecordSet,
} from "./record-set";
import {
  ACCOUNT_SCOPE,
  type Collection,
  type Row,
  type Scope,
} from "./record-types";

/** The server's last known version of a row. */
export interface CachedRow {
  readonly collection: Collection;
  readonly id: string;
  readonly updatedAt: string;
  readonly serverUpdatedAt: string;
  /** Null for a tombstone, which is kept to repeat the deletion after a server restore. */
  readonly content: Row | null;
}

const CHANGE_SET_KEYS: Readonly<Record<Collection, keyof Changes>> = {
  patients: "patients",
  cycles: "cycles",
  sessions: "sessions",
  "rebalancing-records": "rebalancingRecords",
  images: "images",
  "list-items": "listItems",
  profiles: "profiles",
  conflicts: "conflicts",
};

export function getScope(collection: Collection, row: Row): Scope {
  if (collection === "patients") return row.id;
  return PATIENT_COLLECTIONS.includes(collection) &&
    typeof row.patientId === "string"
    ? row.patientId
    : ACCOUNT_SCOPE;
}

export function groupChangesByScope({
  changes,
  deletions,
}: ChangeSet): Map<Scope, CachedRow[]> {
  const rowsByScope = new Map<Scope, CachedRow[]>();
  function addRow(scope: Scope, row: CachedRow): void {
    const rows = rowsByScope.get(scope) ?? [];
    rows.push(row);
    rowsByScope.set(scope, rows);
  }

  for (const collection of COLLECTIONS) {
    for (const row of changes[CHANGE_SET_KEYS[collection]]) {
      const { ownerId, updatedAt, serverUpdatedAt, ...content } = row;
      addRow(getScope(collection, content), {
        collection,
        id: row.id,
        updatedAt,
        serverUpdatedAt,
        content:
          collection === "conflicts" ? { ...content, updatedAt } : content,
      });
    }
  }
  for (const deletion of deletions) {
    const { patientId, ...tombstone } = deletion;
    addRow(getScope(deletion.collection, deletion), {
      ...tombstone,
      updatedAt: deletion.serverUpdatedAt,
      content: null,
    });
  }
  return rowsByScope;
}

export function mergeCachedRows(
  rows: readonly CachedRow[],
  changedRows: readonly CachedRow[],
): CachedRow[] {
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  for (const row of changedRows) rowsById.set(row.id, row);
  return [...rowsById.values()];
}

export function buildRecordSet(rows: readonly CachedRow[]): RecordSet {
  let set = EMPTY_RECORD_SET;
  for (const [collection, group] of groupItems(rows, (row) => row.collection)) {
    const contents = group.map((row) => row.content);
    set = replaceRows(
      set,
      collection,
      contents.filter((content) => content !== null),
    );
  }
  return set;
}
