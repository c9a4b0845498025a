import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { type StyleProp, View, type ViewStyle } from "react-native";

import { Icon } from "../../../components/icon";
import { Text } from "../../../components/text";
import { Touchable } from "../../../components/touchable";
import { createThemedStyles } from "../../../theme/create-themed-styles";
import { radii, sizes, spacing } from "../../../theme/tokens";
import { useLayout } from "../../../theme/use-layout";
import type { ExamCell } from "../domain/exam-tables";
import type { ExamState } from "./exam-state";

const CORNER_ICON_SIZE = 12;

interface ExamCellToggleProps {
  readonly exam: ExamState;
  readonly cell: ExamCell;
  /** Shown inside the cell in the stacked layout, which has no column headings. */
  readonly columnName: string;
  readonly style?: StyleProp<ViewStyle>;
}

export function ExamCellToggle({
  exam,
  cell,
  columnName,
  style,
}: ExamCellToggleProps): ReactNode {
  const { t } = useTranslation("retractions");
  const styles = useStyles();
  const { isWide } = useLayout();
  const { isStacked, hasInlineCheck } = exam.layout;
  const label = t(`cells.${cell.id}`);
  const isHighlighted = exam.highlightedCellIds.includes(cell.id);

  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isHighlighted}
      accessibilityHint={columnName}
      onPress={() => exam.toggleCell(cell.id)}
      style={[
        styles.cell,
        !hasInlineCheck && styles.narrow,
        (isWide || isStacked) && styles.wide,
        isHighlighted && styles.highlighted,
        style,
      ]}
    >
      <View style={styles.text}>
        <Text
          variant={isWide ? "bodyStrong" : "label"}
          color={isHighlighted ? "onPrimary" : "text"}
        >
          {label}
        </Text>
        {isStacked && (
          <Text
            variant="footnote"
            color={isHighlighted ? "onPrimary" : "textSecondary"}
          >
            {columnName}
          </Text>
        )}
      </View>
      {isHighlighted && (
        <View style={hasInlineCheck ? styles.inlineCheck : styles.cornerCheck}>
          <Icon
            icon={Check}
            color="onPrimary"
            size={hasInlineCheck ? sizes.iconSmall : CORNER_ICON_SIZE}
          />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: spacing.sm + sizes.border,
    paddingVertical: spacing.xs / 2,
    borderRadius: radii.field,
    borderWidth: sizes.border,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  narrow: {
    paddingLeft: spacing.sm - sizes.border,
    paddingRight: sizes.border,
  },
  wide: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
  },
  highlighted: { borderColor: colors.primary, backgroundColor: colors.primary },
  text: { flex: 1 },
  inlineCheck: { marginRight: -spacing.xs },
  cornerCheck: {
    position: "absolute",
    top: -spacing.xs,
    right: -spacing.xs,
    padding: sizes.border,
    borderRadius: radii.round,
    borderWidth: sizes.border,
    borderColor: colors.background,
    backgroundColor: colors.primary,
  },
}));
