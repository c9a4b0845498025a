import CloudOff from "lucide-react-native/icons/cloud-off";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useSaveState } from "../core/records/record-hooks";
import { useIsOfflineBannerVisible } from "../core/sync/sync-hooks";
import { Banner } from "./banner";

interface StatusBannersProps {
  readonly paddingHorizontal: number;
}

/** The full-width offline and failed-save banners. Needs a signed-in user. */
export function StatusBanners({
  paddingHorizontal,
}: StatusBannersProps): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOfflineBannerVisible();
  const saveState = useSaveState();
  const style = { paddingHorizontal, borderRadius: 0 };

  return (
    <>
      {saveState.status === "failed" && (
        <Banner
          tone="danger"
          icon={TriangleAlert}
          message={t("status.saveFailed")}
          action={{ label: t("actions.retry"), onPress: saveState.retry }}
          style={style}
        />
      )}
      {isOffline && (
        <Banner
          tone="warning"
          icon={CloudOff}
          message={t("status.offline")}
          style={style}
        />
      )}
    </>
  );
}
