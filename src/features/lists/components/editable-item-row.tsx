import GripHorizontal from "lucide-react-native/icons/grip-horizontal";
import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import Swipeable, {
  type SwipeableMethods,
} from "react-native-gesture-handler/ReanimatedSwipeable";

import { Icon } from "../../../components/icon";
import { rowStyles } from "../../../components/row-styles";
import { RowText } from "../../../components/row-text";
import { Touchable } from "../../../components/touchable";
import type { ListItem } from "../../../core/records/record-types";
import { createThemedStyles } from "../../../theme/create-themed-styles";
import { sizes, spacing } from "../../../theme/tokens";
import { useListActions } from "../hooks/use-list-actions";
import { SwipeDeleteButton } from "./swipe-delete-button";

interface EditableItemRowProps {
  readonly item: ListItem;
  readonly index: number;
  readonly itemCount: number;
  readonly isDragging: boolean;
  readonly onPress: () => void;
  readonly onDragStart: () => void;
  readonly onSwipeStart: (swipeable: SwipeableMethods | null) => void;
}

export function EditableItemRow({
  item,
  index,
  itemCount,
  isDragging,
  onPress,
  onDragStart,
  onSwipeStart,
}: EditableItemRowProps): ReactNode {
  const { t } = useTranslation(["lists", "common"]);
  const styles = useStyles();
  const { moveItem, deleteItem } = useListActions();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useState(false);

  const rowActions = [
    {
      name: "moveUp",
      label: t("item.moveUp"),
      isAvailable: index > 0,
      performAction: () => moveItem(item, index - 1),
    },
    {
      name: "moveDown",
      label: t("item.moveDown"),
      isAvailable: index < itemCount - 1,
      performAction: () => moveItem(item, index + 1),
    },
    {
      name: "delete",
      label: t("common:actions.delete"),
      isAvailable: true,
      performAction: () => deleteItem(item),
    },
  ].filter((action) => action.isAvailable);

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={!isDragging}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => {
        setIsSwiped(true);
        onSwipeStart(swipeableRef.current);
      }}
      onSwipeableClose={() => setIsSwiped(false)}
      renderRightActions={() => (
        <SwipeDeleteButton
          itemName={item.name}
          isRevealed={isSwiped}
          onPress={() => deleteItem(item)}
        />
      )}
      childrenContainerStyle={[styles.row, isDragging && styles.draggedRow]}
    >
      <Touchable
        accessibilityHint={t(`kinds.${item.kind}.edit`)}
        accessibilityActions={rowActions.map(({ name, label }) => ({
          name,
          label,
        }))}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          void rowActions
            .find(({ name }) => name === actionName)
            ?.performAction()
        }
        onPress={() => {
          // The touch that opens or closes the swipe is not a request to rename.
          if (!isSwiped) onPress();
        }}
        style={[rowStyles.row, styles.name]}
      >
        <RowText title={item.name} variant="body" />
      </Touchable>
      <Touchable
        aria-hidden
        tabIndex={-1}
        onPressIn={onDragStart}
        style={styles.handle}
      >
        <Icon icon={GripHorizontal} />
      </Touchable>
    </Swipeable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: sizes.button,
    flexDirection: "row",
    backgroundColor: colors.surface,
  },
  draggedRow: { backgroundColor: colors.primaryTint },
  name: { flex: 1, paddingRight: 0 },
  handle: { justifyContent: "center", paddingHorizontal: spacing.lg },
}));
