import { createStore, type StoreApi } from "zustand/vanilla";

/** Typed text that waits for its debounce delay. */
export interface PendingSave {
  readonly recordId: string;
  /** Identifies a record that its first save will create. */
  readonly parentId: string | null;
  flush(): void;
  cancel(): void;
}

export interface PendingSaves {
  readonly store: StoreApi<readonly PendingSave[]>;
  addSave(save: PendingSave): void;
  removeSave(save: PendingSave): void;
  flushSaves(): void;
  cancelSaves(recordIds: ReadonlySet<string | null>): void;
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
        if (recordIds.has(save.recordId) || recordIds.has(save.parentId)) {
          save.cancel();
        }
      }
    },
  };
}
