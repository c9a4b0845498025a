import type { Preference } from "../../../core/preferences/preference-store";

/** The patient list offers the lock while it is `unset`. */
export type LockSetting = "unset" | "enabled" | "disabled";

export const LOCK_SETTING: Preference<LockSetting> = {
  scope: "user",
  key: "appLock",
  defaultValue: "unset",
};
