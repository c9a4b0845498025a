import { useTranslation } from "react-i18next";

import { useShowToast } from "../../../components/toast-provider";
import { usePreference } from "../../../core/preferences/use-preference";
import { useServices } from "../../../core/services/services-context";
import type { SaveResult } from "../../../core/storage/persisted-store";
import { LOCK_SETTING, type LockSetting } from "../store/lock-preference";
import { useDeviceAuthentication } from "./use-device-authentication";

interface LockControls {
  readonly setting: LockSetting;
  readonly enableLock: () => Promise<void>;
  /** The caller authenticates the user first. */
  readonly disableLock: () => Promise<void>;
  readonly declineLock: () => Promise<SaveResult>;
}

export function useLockSetting(): LockControls {
  const { t } = useTranslation(["privacy", "common"]);
  const showToast = useShowToast();
  const { deviceAuthenticator } = useServices();
  const { enableAuthentication } = useDeviceAuthentication();
  const [setting, saveSetting] = usePreference(LOCK_SETTING);

  async function changeSetting(
    newSetting: "enabled" | "disabled",
  ): Promise<SaveResult> {
    const result = await saveSetting(newSetting);
    if (result === "saved") {
      showToast({ message: t(`lock.${newSetting}`) });
    } else {
      // The switch must show the setting that the next launch will read.
      await saveSetting(setting);
      showToast({ message: t("common:status.saveFailed") });
    }
    return result;
  }

  return {
    setting,
    async enableLock() {
      const result = await enableAuthentication();
      if (result === "enabled") await changeSetting("enabled");
      if (result === "unavailable") {
        showToast({ message: t("lock.unavailable") });
      }
    },
    async disableLock() {
      if ((await changeSetting("disabled")) === "failed") return;
      // A leftover keychain item holds no secret, and enabling the lock replaces it.
      await deviceAuthenticator.disableAuthentication().catch(() => undefined);
    },
    declineLock: () => saveSetting("disabled"),
  };
}
