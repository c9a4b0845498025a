import type { SyncPage } from "../api/generated/types.gen";
import { applyChangeSet } from "./apply-change-set";
import type { FirstSyncProgress } from "./sync-checkpoint";
import type { SyncContext } from "./sync-context";

function advanceProgress(
  progress: FirstSyncProgress | null,
  page: SyncPage,
): FirstSyncProgress | null {
  if (progress === null || !page.hasMore) return null;
  const totalRowCount = page.totalRowCount ?? progress.totalRowCount;
  const pageRowCount =
    Object.values(page.changes).flat().length + page.deletions.length;
  return {
    totalRowCount,
    // Rows written during the first sync are not part of the total.
    receivedRowCount: Math.min(
      progress.receivedRowCount + pageRowCount,
      totalRowCount ?? Infinity,
    ),
  };
}

export async function pullNextPage(
  context: SyncContext,
): Promise<{ hasMore: boolean }> {
  const { api, checkpoint, clock } = context;
  const { cursor, firstSync, lastSyncedAt } = checkpoint.store.getState();
  const page = await api.pullChanges(cursor);
  await applyChangeSet(context, page);
  await checkpoint.saveChanges({
    cursor: page.cursor,
    firstSync: advanceProgress(firstSync, page),
    lastSyncedAt: page.hasMore
      ? lastSyncedAt
      : clock.getCurrentTime().toISOString(),
  });
  return { hasMore: page.hasMore };
}
