import ListPlus from "lucide-react-native/icons/list-plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { EmptyState } from "../../../components/empty-state";
import { LoadingState } from "../../../components/loading-state";
import { useContentPadding } from "../../../components/use-content-padding";
import { useListItems } from "../../../core/records/record-hooks";
import type { ListKind } from "../../../core/records/record-types";
import {
  useFirstSyncProgress,
  useIsOfflineBannerVisible,
} from "../../../core/sync/sync-hooks";
import { getArchivedItems } from "../domain/list-items";
import { useStandardLists } from "../hooks/use-standard-lists";
import { ListFooter } from "./list-footer";

interface EmptyListProps {
  readonly kind: ListKind;
}

export function EmptyList({ kind }: EmptyListProps): ReactNode {
  const { t } = useTranslation("lists");
  const padding = useContentPadding();
  const isFirstSyncPending = useFirstSyncProgress() !== null;
  const isOffline = useIsOfflineBannerVisible();
  const hasArchivedItems = getArchivedItems(useListItems(), kind).length > 0;
  const { loadEmptyLists } = useStandardLists();

  if (isFirstSyncPending && !isOffline) return <LoadingState />;
  return (
    <>
      <EmptyState
        title={t(`kinds.${kind}.emptyTitle`)}
        message={t("emptyMessage")}
        action={{
          label: t("standard.load"),
          icon: ListPlus,
          onPress: loadEmptyLists,
        }}
      />
      {hasArchivedItems && (
        <View style={padding}>
          <ListFooter kind={kind} />
        </View>
      )}
    </>
  );
}
