import { v4 as createUuid } from "uuid";

import {
  createPersistedStore,
  type PersistedStore,
} from "../storage/persisted-store";
import type { ValueStorage } from "../storage/value-storage";
import type { EntryIdentity, QueueLists, WriteEntry } from "./queue-entry";
import { createQueueStorage, type QueueState } from "./queue-storage";

export type QueueUpdate = (lists: QueueLists) => QueueLists;

/** Everything that the server has not accepted yet. Change it through `RecordViews`. */
export interface WriteQueue extends PersistedStore<QueueState> {
  createIdentity(): EntryIdentity;
  appendWrite(entry: WriteEntry): void;
  updateLists(update: QueueUpdate): void;
}

export function createWriteQueue(storage: ValueStorage): WriteQueue {
  const persistedStore = createPersistedStore<QueueState>(
    "queue",
    { writes: [], uploads: [], refused: [], revision: 0 },
    createQueueStorage(storage),
  );
  const { store } = persistedStore;
  let lastSequence = 0;

  return {
    ...persistedStore,
    createIdentity() {
      const { writes, uploads, refused } = store.getState();
      const sequences = [writes, uploads, refused].map(
        (entries) => entries.at(-1)?.sequence ?? 0,
      );
      lastSequence = Math.max(lastSequence, ...sequences) + 1;
      return { id: createUuid(), sequence: lastSequence };
    },
    appendWrite(entry) {
      store.setState(({ writes }) => ({ writes: writes.concat(entry) }));
    },
    updateLists(update) {
      store.setState((state) => ({
        ...update(state),
        revision: state.revision + 1,
      }));
    },
  };
}
