import Archive from "lucide-react-native/icons/archive";
import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "../../../components/empty-state";
import { ListCard } from "../../../components/list-card";
import { ListRow } from "../../../components/list-row";
import { Screen } from "../../../components/screen";
import { ScrollContent } from "../../../components/scroll-content";
import { Text } from "../../../components/text";
import { TextButton } from "../../../components/text-button";
import { useListItems } from "../../../core/records/record-hooks";
import type { StackScreenProps } from "../../../navigation/route-params";
import { getArchivedItems } from "../domain/list-items";
import { useListActions } from "../hooks/use-list-actions";

export function ArchivedItemsScreen({
  route,
  navigation,
}: StackScreenProps<"ArchivedListItems">): ReactNode {
  const { kind } = route.params;
  const { t } = useTranslation("lists");
  const archivedItems = getArchivedItems(useListItems(), kind);
  const { restoreItem } = useListActions();

  return (
    <Screen title={t(`kinds.${kind}.archivedTitle`)}>
      {archivedItems.length === 0 ? (
        <EmptyState
          icon={Archive}
          title={t("archive.emptyTitle")}
          message={t("archive.emptyMessage")}
          action={{
            label: t("archive.back"),
            onPress: () => navigation.goBack(),
          }}
        />
      ) : (
        <ScrollContent>
          <Text variant="caption" color="textSecondary">
            {t("archive.hint")}
          </Text>
          <ListCard>
            {archivedItems.map((item) => (
              <ListRow
                key={item.id}
                title={item.name}
                trailing={
                  <TextButton
                    label={t("archive.restore")}
                    aria-label={t("archive.restoreNamed", { name: item.name })}
                    icon={ArchiveRestore}
                    onPress={() => restoreItem(item)}
                  />
                }
              />
            ))}
          </ListCard>
        </ScrollContent>
      )}
    </Screen>
  );
}
