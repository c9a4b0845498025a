import type { SyncStatus } from "../../../core/sync/sync-hooks";

export type SyncState =
  "offline" | "syncing" | "failed" | "pending" | "needsReview" | "synced";

/** Is `synced` only when nothing is left to send or to review. */
export function getSyncState(
  status: Omit<SyncStatus, "syncNow">,
  reviewItemCount: number,
): SyncState {
  if (!status.isOnline) return "offline";
  if (status.isSyncing) return "syncing";
  if (status.hasFailed) return "failed";
  const unsentCount = status.unsentEditCount + status.unsentImageCount;
  if (unsentCount > 0 || status.lastSyncedAt === null) return "pending";
  return reviewItemCount > 0 ? "needsReview" : "synced";
}
