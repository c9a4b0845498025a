import CloudDownload from "lucide-react-native/icons/cloud-download";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { LoadingState } from "../../../components/loading-state";
import { ProgressBar } from "../../../components/progress-bar";
import { useContentPadding } from "../../../components/use-content-padding";
import {
  useFirstSyncProgress,
  useIsOfflineBannerVisible,
} from "../../../core/sync/sync-hooks";
import { NoticeCard } from "./notice-card";

/** Renders nothing once this device has received the whole account. */
export function FirstSyncCard(): ReactNode {
  const { t } = useTranslation("patients");
  const progress = useFirstSyncProgress();
  const isOffline = useIsOfflineBannerVisible();

  if (progress === null) return null;
  const { receivedRowCount: received, totalRowCount: total } = progress;
  const progressText = total
    ? t("firstSync.progress", { received: Math.min(received, total), total })
    : t("firstSync.starting");

  return (
    <NoticeCard
      icon={CloudDownload}
      title={t("firstSync.title")}
      message={isOffline ? t("firstSync.paused") : progressText}
    >
      <ProgressBar
        label={t("firstSync.title")}
        fraction={total ? received / total : 0}
      />
    </NoticeCard>
  );
}

/** Fills a screen that has nothing to list until the first sync delivers it. */
export function FirstSyncState(): ReactNode {
  const { paddingHorizontal, paddingTop } = useContentPadding();

  return (
    <>
      <View style={{ paddingHorizontal, paddingTop }}>
        <FirstSyncCard />
      </View>
      <LoadingState />
    </>
  );
}
