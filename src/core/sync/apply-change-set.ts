import type { ChangeSet } from "../api/generated/types.gen";
import { groupChangesByScope, mergeCachedRows } from "../records/cached-rows";
import type { SyncContext } from "./sync-context";

/**
 * Stores the rows of any response. The caller advances the cursor or dequeues
 * afterwards, so an interrupted call is repeated after a restart.
 */
export async function applyChangeSet(
  { checkpoint, records, imageFiles }: SyncContext,
  changeSet: ChangeSet,
): Promise<void> {
  // Stored first: a cached row newer than `lastWriteAt` would hide a server restore.
  await checkpoint.saveChanges({ lastWriteAt: changeSet.lastWriteAt });
  const changesByScope = groupChangesByScope(changeSet);
  await records.updateCache([...changesByScope.keys()], (rows, scope) =>
    mergeCachedRows(rows, changesByScope.get(scope) ?? []),
  );
  const patientIds = changeSet.deletions.flatMap(
    ({ patientId }) => patientId ?? [],
  );
  for (const patientId of new Set(patientIds)) {
    await imageFiles.deleteUnusedFiles(patientId);
  }
}
