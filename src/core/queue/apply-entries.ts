import { buildRecordSet, type CachedRow } from "../records/cached-rows";
import { assignFields, findChangedFields, pickFields } from "../records/fields";
import {
  findRow,
  getRows,
  removeOrphans,
  replaceRows,
  type RecordSet,
} from "../records/record-set";
import type { Row, Scope } from "../records/record-types";
import type {
  PutEntry,
  QueueEntry,
  QueueLists,
  UploadEntry,
} from "./queue-entry";

/** Whether `edit` changes a field of `row` that no longer holds its base value. */
export function replacesUnseenValue(edit: PutEntry, row: Row): boolean {
  const outdatedFields = findChangedFields(edit.baseValues, row);
  return (
    findChangedFields(row, pickFields(edit.row, outdatedFields)).length > 0
  );
}

function applyToRow(row: Row, entry: PutEntry | UploadEntry): Row {
  const isRefused = "refusal" in entry;
  if (entry.method === "upload" || entry.cachedServerUpdatedAt !== undefined) {
    return isRefused ? row : entry.row;
  }
  // A refused value must not hide a value that was stored after it.
  const skippedFields = isRefused
    ? findChangedFields(entry.baseValues, row)
    : [];
  const fields = Object.keys(entry.baseValues).filter(
    (field) => !skippedFields.includes(field),
  );
  return assignFields(row, pickFields(entry.row, fields));
}

function applyToRows(set: RecordSet, entry: QueueEntry): RecordSet {
  const rows = getRows(set, entry.collection);
  const target = findRow(set, entry);
  if (entry.method === "delete") {
    return replaceRows(
      set,
      entry.collection,
      rows.filter((row) => row !== target),
    );
  }
  return replaceRows(
    set,
    entry.collection,
    target === undefined
      ? [...rows, entry.row]
      : rows.map((row) => (row === target ? applyToRow(row, entry) : row)),
  );
}

export function applyEntry(view: RecordSet, entry: QueueEntry): RecordSet {
  const set = applyToRows(view, entry);
  const hasSameRows =
    set[entry.collection].length === view[entry.collection].length;
  return hasSameRows ? set : removeOrphans(set);
}

/** Returns what screens show: the cached rows with the entries of `scope` applied on top. */
export function buildView(
  scope: Scope,
  cachedRows: readonly CachedRow[],
  { writes, uploads, refused }: QueueLists,
): RecordSet {
  const visibleRefusals = refused.filter(
    ({ refusal, collection }) =>
      refusal.reason === "invalid" && collection !== "conflicts",
  );
  const entries: QueueEntry[] = [
    ...visibleRefusals.filter((entry) => entry.method !== "delete"),
    ...uploads,
    ...writes,
  ];
  const deletedIds = new Set(
    cachedRows.filter((row) => row.content === null).map((row) => row.id),
  );
  return removeOrphans(
    entries
      .filter(
        (entry) => entry.scope === scope && !deletedIds.has(entry.recordId),
      )
      .reduce(applyToRows, buildRecordSet(cachedRows)),
  );
}
