import LockKeyhole from "lucide-react-native/icons/lock-keyhole";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { SwitchRow } from "../../../components/switch-row";
import { useDeviceAuthentication } from "../hooks/use-device-authentication";
import { useLockSetting } from "../hooks/use-lock-setting";
import { DisableLockSheet } from "./disable-lock-sheet";

export function AppLockRow(): ReactNode {
  const { t } = useTranslation("privacy");
  const { authenticateOwner } = useDeviceAuthentication();
  const { setting, enableLock, disableLock } = useLockSetting();
  const [needsPassword, setNeedsPassword] = useState(false);

  async function authenticateAndDisableLock(): Promise<void> {
    const result = await authenticateOwner("disable");
    if (result === "authenticated") await disableLock();
    setNeedsPassword(result === "failed");
  }

  return (
    <>
      <SwitchRow
        icon={LockKeyhole}
        label={t("lock.title")}
        description={t("lock.description")}
        isOn={setting === "enabled"}
        onChange={(isOn) =>
          isOn ? enableLock() : authenticateAndDisableLock()
        }
      />
      {needsPassword && (
        <DisableLockSheet onClose={() => setNeedsPassword(false)} />
      )}
    </>
  );
}
