import type { ChangeSet } from "../api/generated/types.gen";
import {
  type CachedRow,
  groupChangesByScope,
  mergeCachedRows,
} from "../records/cached-rows";
import type { Scope } from "../records/record-types";
import type { SyncContext } from "./sync-context";

/**
 * Stores the rows of any response. The caller advances the cursor or dequeues
 * after `storeChanges`, so interrupted work is repeated after a restart.
 */
interface ChangeBuffer {
  addChangeSet(changeSet: ChangeSet): Promise<void>;
  storeChanges(): Promise<void>;
}

export function createChangeBuffer({
  checkpoint,
  records,
  imageFiles,
}: SyncContext): ChangeBuffer {
  const changesByScope = new Map<Scope, readonly CachedRow[]>();
  const patientIdsWithDeletions = new Set<string>();

  return {
    async addChangeSet(changeSet) {
      // Stored first: a cached row newer than `lastWriteAt` would hide a server restore.
      await checkpoint.saveChanges({ lastWriteAt: changeSet.lastWriteAt });
      for (const [scope, rows] of groupChangesByScope(changeSet)) {
        const earlierRows = changesByScope.get(scope) ?? [];
        changesByScope.set(scope, earlierRows.concat(rows));
      }
      for (const { patientId } of changeSet.deletions) {
        if (patientId !== null) patientIdsWithDeletions.add(patientId);
      }
    },
    async storeChanges() {
      await records.updateCache([...changesByScope.keys()], (rows, scope) =>
        mergeCachedRows(rows, changesByScope.get(scope) ?? []),
      );
      for (const patientId of patientIdsWithDeletions) {
        await imageFiles.deleteUnusedFiles(patientId);
      }
    },
  };
}

export async function applyChangeSet(
  context: SyncContext,
  changeSet: ChangeSet,
): Promise<void> {
  const buffer = createChangeBuffer(context);
  await buffer.addChangeSet(changeSet);
  await buffer.storeChanges();
}
