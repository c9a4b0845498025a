import {
  createSingleKeyStore,
  requireSaved,
  type PersistedStore,
} from "../storage/persisted-store";
import type { ValueStorage } from "../storage/value-storage";

export interface FirstSyncProgress {
  readonly receivedRowCount: number;
  /** Null until the first page has arrived. */
  readonly totalRowCount: number | null;
}

export interface CheckpointState {
  readonly cursor: string | null;
  /** The newest server write that this device knows of. The server detects a restore by it. */
  readonly lastWriteAt: string | null;
  /** The last entry of the latest push. While it is queued, that push is unanswered. */
  readonly lastSentEntryId: string | null;
  readonly lastSyncedAt: string | null;
  /** Null once the device has received the whole account. */
  readonly firstSync: FirstSyncProgress | null;
}

/** How far this device has synced. */
export interface SyncCheckpoint extends PersistedStore<CheckpointState> {
  /** Rejects when the write fails. */
  saveChanges(changes: Partial<CheckpointState>): Promise<void>;
}

export function createSyncCheckpoint(storage: ValueStorage): SyncCheckpoint {
  const checkpoint = createSingleKeyStore<CheckpointState>(
    "checkpoint",
    {
      cursor: null,
      lastWriteAt: null,
      lastSentEntryId: null,
      lastSyncedAt: null,
      firstSync: { receivedRowCount: 0, totalRowCount: null },
    },
    storage,
  );
  return {
    ...checkpoint,
    saveChanges(changes) {
      checkpoint.store.setState(changes);
      return requireSaved(checkpoint.saveState());
    },
  };
}
