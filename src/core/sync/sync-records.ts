import { parseRestoreNotice } from "../api/error-responses";
import { requireSaved } from "../storage/persisted-store";
import { pullNextPages } from "./pull-changes";
import { pushNextBatch } from "./push-writes";
import { recoverFromRestore } from "./recover-from-restore";
import { settleEntries } from "./settle-entries";
import type { SyncContext } from "./sync-context";

/**
 * Pushes the queue and pulls the changes, one request at a time, until both
 * are done. Rejects when a request or a storage operation fails.
 */
export async function syncRecords(context: SyncContext): Promise<void> {
  const { queue, checkpoint } = context;
  const hasWrites = (): boolean => queue.store.getState().writes.length > 0;
  let needsPull = true;
  let pulledPageCount = 0;
  let hasRecovered = false;

  // Repeats a failed write, so that a sent entry does not reappear after a restart.
  await requireSaved(queue.saveState());
  while (needsPull || hasWrites()) {
    const { lastSentEntryId } = checkpoint.store.getState();
    try {
      if (hasWrites()) {
        needsPull = true;
        await pushNextBatch(context);
      } else {
        const result = await pullNextPages(context, pulledPageCount);
        needsPull = result.hasMore;
        pulledPageCount += result.pageCount;
        if (!needsPull) await settleEntries(context);
      }
    } catch (error) {
      // A second 412 waits for the retry delay, so a faulty server causes no busy loop.
      if (hasRecovered) throw error;
      const { restorePointAt } = parseRestoreNotice(error);
      await recoverFromRestore(context, { restorePointAt, lastSentEntryId });
      hasRecovered = true;
    }
  }
}
