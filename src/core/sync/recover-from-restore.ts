import type { CachedRow } from "../records/cached-rows";
import { requireSaved } from "../storage/persisted-store";
import { addRestoreEntries } from "./restore-entries";
import { distrustBaseValues, reconfirmDeletions } from "./restore-safeguards";
import type { SyncContext } from "./sync-context";
import { findUnansweredEntries } from "./write-requests";

interface Restore {
  readonly restorePointAt: string | null;
  /** The checkpoint's value before the request that reported the restore. */
  readonly lastSentEntryId: string | null;
}

/**
 * Moves what the server lost from the cache to the front of the queue. The
 * checkpoint is reset last, so the server reports the restore again after an
 * interruption.
 */
export async function recoverFromRestore(
  { queue, records, checkpoint }: SyncContext,
  { restorePointAt, lastSentEntryId }: Restore,
): Promise<void> {
  function isLost(row: CachedRow): boolean {
    return restorePointAt === null || row.serverUpdatedAt > restorePointAt;
  }

  const lostRows = await records.scanScopes((scope, rows) =>
    rows.filter(isLost).map((row) => ({ ...row, scope })),
  );
  const scopes = [...new Set(lostRows.map(({ scope }) => scope))];
  await records.loadScopes(scopes);
  records.updateQueue(scopes, (lists) => {
    const unanswered = findUnansweredEntries(lists.writes, lastSentEntryId);
    return reconfirmDeletions(distrustBaseValues(lists, unanswered), lostRows);
  });
  records.updateQueue(scopes, (lists) =>
    addRestoreEntries(lists, lostRows, restorePointAt, records),
  );
  await requireSaved(queue.saveState());
  await records.updateCache(scopes, (rows) =>
    rows.filter((row) => !isLost(row)),
  );
  await checkpoint.saveChanges({
    cursor: null,
    lastWriteAt: restorePointAt,
    lastSentEntryId: null,
  });
}
