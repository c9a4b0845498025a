import { buildRecordSet, type CachedRow } from "../records/cached-rows";
import { findRow } from "../records/record-set";
import { applyEntry, replacesUnseenValue } from "./apply-entries";
import type { WriteEntry } from "./queue-entry";

/**
 * Returns the cursor up to which the user has seen one patient's records. It
 * precedes `currentCursor` when the patient's queued `writes` hide pulled changes.
 */
export function getDeletionCursor(
  cachedRows: readonly CachedRow[],
  writes: readonly WriteEntry[],
  currentCursor: string | null,
): string | null {
  let view = buildRecordSet(cachedRows);
  for (const entry of writes) {
    const row = findRow(view, entry);
    if (row && entry.method === "put" && replacesUnseenValue(entry, row))
      return null;
    view = applyEntry(view, entry);
  }
  const firstDeletion = writes
    .filter((entry) => entry.method === "delete")
    .find((entry) => entry.cachedServerUpdatedAt === undefined);
  return firstDeletion ? firstDeletion.cursor : currentCursor;
}
