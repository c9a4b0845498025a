import CloudDownload from "lucide-react-native/icons/cloud-download";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "../../../components/card";
import { IconTile } from "../../../components/icon-tile";
import { LoadingState } from "../../../components/loading-state";
import { ProgressBar } from "../../../components/progress-bar";
import { RowText } from "../../../components/row-text";
import { useContentPadding } from "../../../components/use-content-padding";
import {
  useFirstSyncProgress,
  useIsOfflineBannerVisible,
} from "../../../core/sync/sync-hooks";
import { spacing } from "../../../theme/tokens";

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
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconTile icon={CloudDownload} />
        <RowText
          title={t("firstSync.title")}
          subtitle={isOffline ? t("firstSync.paused") : progressText}
        />
      </View>
      <ProgressBar
        label={t("firstSync.title")}
        fraction={total ? received / total : 0}
      />
    </Card>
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

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: "row", alignItems: "center", gap: spacing.md },
});
