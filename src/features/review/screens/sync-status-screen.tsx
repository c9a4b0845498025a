import type { LucideIcon } from "lucide-react-native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Clock from "lucide-react-native/icons/clock";
import CloudAlert from "lucide-react-native/icons/cloud-alert";
import CloudCheck from "lucide-react-native/icons/cloud-check";
import CloudOff from "lucide-react-native/icons/cloud-off";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import Images from "lucide-react-native/icons/images";
import ListChecks from "lucide-react-native/icons/list-checks";
import PencilLine from "lucide-react-native/icons/pencil-line";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "../../../components/button";
import { CountPill } from "../../../components/count-pill";
import { ListCard } from "../../../components/list-card";
import { ListRow } from "../../../components/list-row";
import { ScrollScreen } from "../../../components/scroll-screen";
import { StateIllustration } from "../../../components/state-illustration";
import { Text } from "../../../components/text";
import { useAnnouncement } from "../../../components/use-announcement";
import { useReviewItems } from "../../../core/review/review-hooks";
import { useSyncStatus } from "../../../core/sync/sync-hooks";
import { useFormatter } from "../../../i18n/use-formatter";
import type { StackScreenProps } from "../../../navigation/route-params";
import type { ColorName } from "../../../theme/colors";
import { spacing } from "../../../theme/tokens";
import { getSyncState, type SyncState } from "../domain/sync-state";

const ILLUSTRATIONS: Readonly<
  Record<SyncState, { icon: LucideIcon; iconColor: ColorName }>
> = {
  synced: { icon: CloudCheck, iconColor: "success" },
  syncing: { icon: RefreshCw, iconColor: "primary" },
  pending: { icon: CloudUpload, iconColor: "primary" },
  offline: { icon: CloudOff, iconColor: "warning" },
  failed: { icon: CloudAlert, iconColor: "warning" },
  needsReview: { icon: CircleAlert, iconColor: "warning" },
};

export function SyncStatusScreen({
  navigation,
}: StackScreenProps<"SyncStatus">): ReactNode {
  const { t } = useTranslation("review");
  const { formatDecimal, formatTimestamp } = useFormatter();
  const status = useSyncStatus();
  const reviewItemCount = useReviewItems().length;
  const state = getSyncState(status, reviewItemCount);
  const stateTitle = t(`sync.states.${state}.title`);
  useAnnouncement(stateTitle);

  return (
    <ScrollScreen
      title={t("sync.title")}
      footer={
        <Button
          label={t("sync.syncNow")}
          icon={RefreshCw}
          isLoading={state === "syncing"}
          disabled={state === "offline"}
          onPress={() => status.syncNow()}
        />
      }
    >
      <View style={styles.summary}>
        <StateIllustration {...ILLUSTRATIONS[state]} />
        <Text
          role="heading"
          variant="heading"
          align="center"
          style={styles.title}
        >
          {stateTitle}
        </Text>
        <Text color="textSecondary" align="center">
          {t(`sync.states.${state}.message`)}
        </Text>
      </View>
      <ListCard>
        <ListRow
          icon={Clock}
          title={t("sync.lastSync")}
          subtitle={
            status.lastSyncedAt
              ? formatTimestamp(status.lastSyncedAt)
              : t("sync.never")
          }
        />
        <ListRow
          icon={PencilLine}
          title={t("sync.unsentEdits")}
          trailing={formatDecimal(status.unsentEditCount)}
        />
        <ListRow
          icon={Images}
          title={t("sync.unsentImages")}
          trailing={formatDecimal(status.unsentImageCount)}
        />
      </ListCard>
      <ListCard>
        <ListRow
          icon={ListChecks}
          title={t("sync.reviewList")}
          trailing={
            reviewItemCount > 0 ? (
              <CountPill count={reviewItemCount} tone="warning" />
            ) : (
              formatDecimal(0)
            )
          }
          onPress={() => navigation.navigate("Review")}
        />
      </ListCard>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: "center", gap: spacing.xs, padding: spacing.lg },
  title: { marginTop: spacing.md },
});
