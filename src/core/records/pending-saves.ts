import { createStore, type StoreApi } from "zustand/vanilla";

/** Typed text that waits for its debounce delay. */
export interface PendingSave {
  readonly recordId: string;
  flush(): void;
  cancel(): void;
}

export interface PendingSaves {
  readonly store: StoreApi<readonly PendingSave[]>;
  addSave(save: PendingSave): void;
  removeSave(save: PendingSave): void;
  flushSaves(): void;
  cancelSaves(recordIds: ReadonlySet<string>): void;
}

export function createPendingSaves(): PendingSaves {
  const store = createStore<readonly PendingSave[]>(() => []);
  return {
    store,
    addSave(save) {
      store.setState(
        (saves) => (saves.includes(save) ? saves : [...saves, save]),
        true,
      );
    },
    removeSave(save) {
      store.setState((saves) => saves.filter((other) => other !== save), true);
    },
    flushSaves() {
      for (const save of store.getState()) save.flush();
    },
    cancelSaves(recordIds) {
      for (const save of store.getState()) {
        if (recordIds.has(save.recordId)) save.cancel();
      }
    },
  };
}
