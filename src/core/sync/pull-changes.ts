import type { SyncPage } from "../api/generated/types.gen";
import { createChangeBuffer } from "./apply-change-set";
import type { FirstSyncProgress } from "./sync-checkpoint";
import type { SyncContext } from "./sync-context";

/**
 * Pages are in order of time, so one patient spans several. Storing them together
 * rewrites each patient less often. This limit bounds the rows held in memory.
 */
const MAX_BUFFERED_PAGE_COUNT = 10;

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

/**
 * Pulls as many pages as `previousPageCount`, and at least one, so a sync shows
 * its first rows at once and a failure discards at most half of its pages.
 */
export async function pullNextPages(
  context: SyncContext,
  previousPageCount: number,
): Promise<{ hasMore: boolean; pageCount: number }> {
  const { api, queue, checkpoint, clock } = context;
  const maxPageCount = Math.min(previousPageCount, MAX_BUFFERED_PAGE_COUNT);
  const buffer = createChangeBuffer(context);
  let { cursor, firstSync, lastSyncedAt } = checkpoint.store.getState();
  let pageCount = 0;
  let hasMore: boolean;
  do {
    const page = await api.pullChanges(cursor);
    await buffer.addChangeSet(page);
    ({ cursor, hasMore } = page);
    firstSync = advanceProgress(firstSync, page);
    pageCount += 1;
  } while (
    hasMore &&
    pageCount < maxPageCount &&
    queue.store.getState().writes.length === 0
  );

  await buffer.storeChanges();
  if (!hasMore) lastSyncedAt = clock.getCurrentTime().toISOString();
  await checkpoint.saveChanges({ cursor, firstSync, lastSyncedAt });
  return { hasMore, pageCount };
}
