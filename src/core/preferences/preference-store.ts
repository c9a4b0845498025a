import {
  createSingleKeyStore,
  type PersistedStore,
  type SaveResult,
} from "../storage/persisted-store";
import type { ValueStorage } from "../storage/value-storage";

/** A small JSON value that stays on the device. Declare it as a module constant. */
export interface Preference<Value> {
  /** A `user` preference is erased at sign-out. A `device` preference also works while signed out. */
  readonly scope: "device" | "user";
  readonly key: string;
  readonly defaultValue: Value;
}

type PreferenceValues = Readonly<Record<string, unknown>>;

export interface PreferenceStore extends PersistedStore<PreferenceValues> {
  getValue<Value>(preference: Preference<Value>): Value;
  saveValue<Value>(
    preference: Preference<Value>,
    value: Value,
  ): Promise<SaveResult>;
}

export function createPreferenceStore(storage: ValueStorage): PreferenceStore {
  const preferences = createSingleKeyStore<PreferenceValues>(
    "preferences",
    {},
    storage,
  );
  return {
    ...preferences,
    getValue<Value>({ key, defaultValue }: Preference<Value>): Value {
      const values = preferences.store.getState();
      // The cast is safe: only `saveValue` writes under `key`.
      return key in values ? (values[key] as Value) : defaultValue;
    },
    saveValue({ key }, value) {
      preferences.store.setState({ [key]: value });
      return preferences.saveState();
    },
  };
}
