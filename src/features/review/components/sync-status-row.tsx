import { useNavigation } from "@react-navigation/native";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { CountPill } from "../../../components/count-pill";
import { ListRow } from "../../../components/list-row";
import { useReviewItems } from "../../../core/review/review-hooks";
import { useSyncStatus } from "../../../core/sync/sync-hooks";
import { getSyncState } from "../domain/sync-state";

/** A row for a `ListCard`. */
export function SyncStatusRow(): ReactNode {
  const { t } = useTranslation("review");
  const navigation = useNavigation();
  const reviewItemCount = useReviewItems().length;
  const state = getSyncState(useSyncStatus(), reviewItemCount);

  return (
    <ListRow
      icon={RefreshCw}
      title={t("sync.title")}
      subtitle={t(`sync.states.${state}.title`)}
      trailing={<CountPill count={reviewItemCount} tone="warning" />}
      onPress={() => navigation.navigate("SyncStatus")}
    />
  );
}
