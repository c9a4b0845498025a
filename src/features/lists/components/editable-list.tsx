import { type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import DraggableFlatList from "react-native-draggable-flatlist";
import type { SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";

import { ListCardItem } from "../../../components/list-card";
import { Text } from "../../../components/text";
import { useContentPadding } from "../../../components/use-content-padding";
import type { ListItem, ListKind } from "../../../core/records/record-types";
import { spacing } from "../../../theme/tokens";
import { useListActions } from "../hooks/use-list-actions";
import { EditableItemRow } from "./editable-item-row";
import { ListFooter } from "./list-footer";

/** Above the distance at which the system starts to scroll, so the drag gesture captures neither a scroll nor a swipe. */
const DRAG_ACTIVATION_DISTANCE = 12;

interface EditableListProps {
  readonly kind: ListKind;
  /** The active items of `kind`, in order. */
  readonly items: ListItem[];
  readonly onItemPress: (item: ListItem) => void;
}

export function EditableList({
  kind,
  items,
  onItemPress,
}: EditableListProps): ReactNode {
  const { t } = useTranslation("lists");
  const padding = useContentPadding();
  const { moveItem } = useListActions();
  const swipedRowRef = useRef<SwipeableMethods>(null);

  function replaceSwipedRow(swipeable: SwipeableMethods | null): void {
    if (swipedRowRef.current !== swipeable) swipedRowRef.current?.close();
    swipedRowRef.current = swipeable;
  }

  return (
    <DraggableFlatList
      data={items}
      keyExtractor={(item) => item.id}
      // A list is short, and a drag needs the position of every row.
      initialNumToRender={items.length}
      activationDistance={DRAG_ACTIVATION_DISTANCE}
      onDragBegin={() => replaceSwipedRow(null)}
      onDragEnd={({ data, to: targetIndex }) => {
        const item = data[targetIndex];
        if (item) void moveItem(item, targetIndex);
      }}
      renderItem={({ item, drag, isActive }) => {
        const position = {
          index: items.indexOf(item),
          itemCount: items.length,
        };
        return (
          <ListCardItem {...position}>
            <EditableItemRow
              {...position}
              item={item}
              isDragging={isActive}
              onPress={() => onItemPress(item)}
              onDragStart={drag}
              onSwipeStart={replaceSwipedRow}
            />
          </ListCardItem>
        );
      }}
      ListHeaderComponent={
        <Text variant="caption" color="textSecondary" style={styles.hint}>
          {t("hint")}
        </Text>
      }
      ListFooterComponent={<ListFooter kind={kind} offersStandardLists />}
      ListFooterComponentStyle={styles.footer}
      containerStyle={styles.container}
      contentContainerStyle={padding}
    />
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  hint: { marginBottom: spacing.md },
  footer: { marginTop: spacing.md },
});
