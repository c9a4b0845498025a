import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "../../../components/text";
import { useFormatter } from "../../../i18n/use-formatter";
import { createThemedStyles } from "../../../theme/create-themed-styles";
import { radii, sizes, spacing } from "../../../theme/tokens";
import { useLayout } from "../../../theme/use-layout";
import type { Activity } from "../domain/activity";

const TOTAL_NAMES = ["today", "week", "inTreatment"] as const;

export function ActivityTotals({
  totals,
}: Pick<Activity, "totals">): ReactNode {
  const { t } = useTranslation("activity");
  const { formatDecimal } = useFormatter();
  const { isCompact } = useLayout();
  const styles = useStyles();

  return (
    <View style={[styles.totals, !isCompact && styles.row]}>
      {TOTAL_NAMES.map((name) => {
        const isEmphasised = name === "today";
        return (
          <View
            key={name}
            accessible
            style={[
              styles.tile,
              isCompact ? styles.fullWidthTile : styles.columnTile,
              isEmphasised && styles.emphasisedTile,
            ]}
          >
            <Text variant="metric" color={isEmphasised ? "onEmphasis" : "text"}>
              {formatDecimal(totals[name])}
            </Text>
            <Text
              variant="caption"
              color={isEmphasised ? "emphasisAccent" : "textSecondary"}
              style={styles.label}
            >
              {t(`totals.${name}`, { count: totals[name] })}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  totals: { gap: spacing.sm },
  row: { flexDirection: "row" },
  tile: {
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  columnTile: { flex: 1 },
  fullWidthTile: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
  },
  emphasisedTile: {
    borderColor: colors.emphasis,
    backgroundColor: colors.emphasis,
  },
  label: { flexShrink: 1 },
}));
