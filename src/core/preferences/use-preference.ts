import { useCallback } from "react";
import { useStore } from "zustand";

import { useAppRuntime, useOptionalUserRuntime } from "../runtime-context";
import type { SaveResult } from "../storage/persisted-store";
import type { Preference } from "./preference-store";

/** The setter shows the value at once, and resolves when it is durable. */
export function usePreference<Value>(
  preference: Preference<Value>,
): readonly [Value, (value: Value) => Promise<SaveResult>] {
  const { devicePreferences } = useAppRuntime();
  const userRuntime = useOptionalUserRuntime();
  const preferences =
    preference.scope === "device"
      ? devicePreferences
      : userRuntime?.preferences;
  if (preferences === undefined) {
    throw new Error(`preference ${preference.key} needs a signed-in user`);
  }
  const value = useStore(preferences.store, () =>
    preferences.getValue(preference),
  );
  const saveValue = useCallback(
    (newValue: Value) => preferences.saveValue(preference, newValue),
    [preferences, preference],
  );
  return [value, saveValue];
}
