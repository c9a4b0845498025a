import type { QueueLists, WriteEntry } from "../queue/queue-entry";
import { refuseEntry } from "../queue/refusals";
import type { LostRow } from "./restore-entries";
import { isConditionalDeletion } from "./write-requests";

/** Equals no stored value, so the server reports any difference as a conflict. */
const UNKNOWN_BASE_VALUE = { isUnknown: true };

/**
 * The server may have applied `unanswered` before the restore, and another
 * device may have changed those fields back since. Later edits of a field keep
 * their base, which is this device's own value.
 */
export function distrustBaseValues(
  lists: QueueLists,
  unanswered: readonly WriteEntry[],
): QueueLists {
  const distrustedFields = new Set<string>();
  const writes = lists.writes.map((entry) => {
    if (entry.method !== "put" || !unanswered.includes(entry)) return entry;
    const baseValues = { ...entry.baseValues };
    for (const field of Object.keys(baseValues)) {
      const fieldKey = `${entry.recordId}/${field}`;
      if (!distrustedFields.has(fieldKey))
        baseValues[field] = UNKNOWN_BASE_VALUE;
      distrustedFields.add(fieldKey);
    }
    return { ...entry, baseValues };
  });
  return { ...lists, writes };
}

/**
 * Moves to review each deletion that was confirmed before a lost row of its
 * patient arrived. Sent again, that row counts as this device's own write, so
 * the server would no longer refuse the deletion.
 */
export function reconfirmDeletions(
  lists: QueueLists,
  lostRows: readonly LostRow[],
): QueueLists {
  return lists.writes
    .filter((entry) => entry.method === "delete")
    .filter(
      (entry) =>
        isConditionalDeletion(entry) &&
        entry.cachedServerUpdatedAt === undefined,
    )
    .filter(({ scope, cursor }) =>
      lostRows.some(
        (row) => row.scope === scope && row.serverUpdatedAt > (cursor ?? ""),
      ),
    )
    .reduce(
      (result, entry) =>
        refuseEntry(result, entry, { reason: "outdated", detail: null }),
      lists,
    );
}
