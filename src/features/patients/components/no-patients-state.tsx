import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "../../../components/empty-state";
import { ScrollContent } from "../../../components/scroll-content";
import { useFirstSyncProgress } from "../../../core/sync/sync-hooks";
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
  const isFirstSync = useFirstSyncProgress() !== null;

  if (isFirstSync) return <FirstSyncState />;
  return (
    <ScrollContent>
      <DraftOffers />
      <ReviewAnnouncement />
      <EmptyState
        title={t("list.emptyTitle")}
        message={t("list.emptyMessage")}
        action={{ label: t("list.add"), icon: Plus, onPress: onAddPatient }}
      />
    </ScrollContent>
  );
}
