import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { EmptyState } from "../../../components/empty-state";
import { useContentPadding } from "../../../components/use-content-padding";
import { useFirstSyncProgress } from "../../../core/sync/sync-hooks";
import { spacing } from "../../../theme/tokens";
import { ReviewAnnouncement } from "../../review/components/review-announcement";
import { DraftOffers } from "./draft-offers";
import { FirstSyncState } from "./first-sync-card";

interface NoPatientsStateProps {
  readonly onAddPatient: () => void;
}

export function NoPatientsState({
  onAddPatient,
}: NoPatientsStateProps): ReactNode {
  const { t } = useTranslation("patients");
  const { paddingHorizontal, paddingTop } = useContentPadding();
  const isFirstSync = useFirstSyncProgress() !== null;

  if (isFirstSync) return <FirstSyncState />;
  return (
    <>
      <View style={[styles.notices, { paddingHorizontal, paddingTop }]}>
        <DraftOffers />
        <ReviewAnnouncement />
      </View>
      <EmptyState
        title={t("list.emptyTitle")}
        message={t("list.emptyMessage")}
        action={{ label: t("list.add"), icon: Plus, onPress: onAddPatient }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  notices: { gap: spacing.md },
});
