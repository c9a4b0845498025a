import { persist } from "zustand/middleware";
import { createStore, type StoreApi } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";

import { createTaskQueue } from "./task-queue";
import type { ValueStorage } from "./value-storage";

export type SaveResult = "saved" | "failed";
export type SaveStatus = SaveResult | "saving";

export interface StateStorage<State> {
  readState(): Promise<State>;
  /** `storedState` is the last state that was read or successfully written. */
  writeState(state: State, storedState: State): Promise<void>;
}

/** A store whose changes show at once. The changes of one tick share one write. */
export interface PersistedStore<State> {
  readonly store: StoreApi<State>;
  readonly saveStatusStore: StoreApi<SaveStatus>;
  /** Rejects when the read fails. Nothing is written until it has succeeded. */
  loadState(): Promise<void>;
  /** Resolves once the current state is durable. Repeats a failed write. */
  saveState(): Promise<SaveResult>;
}

export function createPersistedStore<State extends object>(
  name: string,
  initialState: State,
  stateStorage: StateStorage<State>,
): PersistedStore<State> {
  const enqueueTask = createTaskQueue();
  const saveStatusStore = createStore<SaveStatus>(() => "saved");
  let storedState: State | null = null;
  let scheduledWrite: Promise<SaveResult> | null = null;

  const store = createStore<State>()(
    persist(() => initialState, {
      name,
      skipHydration: true,
      storage: {
        async getItem() {
          storedState = await stateStorage.readState();
          return { state: storedState };
        },
        setItem: saveState,
        removeItem: resetState,
      },
    }),
  );

  function resetState(): void {
    store.setState(initialState, true);
  }

  async function writeCurrentState(): Promise<SaveResult> {
    if (storedState === null) return "failed";
    const state = store.getState();
    try {
      await stateStorage.writeState(state, storedState);
    } catch {
      // Reported through the result. The state stays in memory for a retry.
      return "failed";
    }
    storedState = state;
    return "saved";
  }

  function saveState(): Promise<SaveResult> {
    scheduledWrite ??= enqueueTask(async () => {
      scheduledWrite = null;
      const result = await writeCurrentState();
      if (scheduledWrite === null) saveStatusStore.setState(result);
      return result;
    });
    return scheduledWrite;
  }

  async function loadState(): Promise<void> {
    if (store.persist.hasHydrated()) return;
    await store.persist.rehydrate();
    if (!store.persist.hasHydrated()) {
      throw new Error(`reading store ${name} failed`);
    }
    saveStatusStore.setState("saved");
  }

  return { store, saveStatusStore, loadState, saveState };
}

/** Creates a store for a small state that is kept under the single key `name`. */
export function createSingleKeyStore<State extends object>(
  name: string,
  initialState: State,
  storage: ValueStorage,
): PersistedStore<State> {
  return createPersistedStore(name, initialState, {
    async readState() {
      const values = await storage.readValues<State>([name]);
      return values.get(name) ?? initialState;
    },
    async writeState(state, storedState) {
      if (shallow(state, storedState)) return;
      await storage.writeValues(new Map([[name, state]]));
    },
  });
}

/** For callers whose next step is safe only after the write. */
export async function requireSaved(save: Promise<SaveResult>): Promise<void> {
  if ((await save) === "failed") throw new Error("storage write failed");
}
