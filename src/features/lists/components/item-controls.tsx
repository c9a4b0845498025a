import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import ListOrdered from "lucide-react-native/icons/list-ordered";
import Trash2 from "lucide-react-native/icons/trash-2";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconButton } from "../../../components/icon-button";
import { ListCard } from "../../../components/list-card";
import { ListRow } from "../../../components/list-row";
import { useListItems } from "../../../core/records/record-hooks";
import type { ListItem } from "../../../core/records/record-types";
import { spacing } from "../../../theme/tokens";
import { getActiveItems } from "../domain/list-items";
import { useListActions } from "../hooks/use-list-actions";

interface ItemControlsProps {
  readonly item: ListItem;
  readonly onDeleted: () => void;
}

/** The buttons that do what dragging and swiping do. */
export function ItemControls({
  item,
  onDeleted,
}: ItemControlsProps): ReactNode {
  const { t } = useTranslation(["lists", "common"]);
  const { moveItem, deleteItem } = useListActions();
  const activeItems = getActiveItems(useListItems(), item.kind);
  const index = activeItems.findIndex(({ id }) => id === item.id);

  if (index === -1) return null;
  return (
    <ListCard>
      <ListRow
        icon={ListOrdered}
        title={t("item.order")}
        subtitle={t("item.rank", {
          rank: index + 1,
          total: activeItems.length,
        })}
        trailing={
          <View style={styles.moveButtons}>
            <IconButton
              icon={ArrowUp}
              label={t("item.moveUp")}
              disabled={index === 0}
              onPress={() => moveItem(item, index - 1)}
            />
            <IconButton
              icon={ArrowDown}
              label={t("item.moveDown")}
              disabled={index === activeItems.length - 1}
              onPress={() => moveItem(item, index + 1)}
            />
          </View>
        }
      />
      <ListRow
        icon={Trash2}
        title={t("common:actions.delete")}
        isDestructive
        hasChevron={false}
        onPress={() => deleteItem(item).then(onDeleted)}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  moveButtons: { flexDirection: "row", gap: spacing.xs },
});
