import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "../../../components/text";
import type { Phase } from "../../../core/records/record-types";
import { createThemedStyles } from "../../../theme/create-themed-styles";
import { radii, spacing } from "../../../theme/tokens";
import { useLayout } from "../../../theme/use-layout";
import {
  getScaleFraction,
  type MetricComparison,
} from "../domain/compare-phases";
import { useComparisonFormatter } from "../hooks/use-comparison-formatter";

// Fixed columns give every bar the same length. They fit "Post" and "179.5°" at the default text size.
const PHASE_COLUMN_WIDTH = 36;
const VALUE_COLUMN_WIDTH = 68;

interface ComparisonBarProps {
  readonly comparison: MetricComparison;
  readonly phase: Phase;
}

export function ComparisonBar({
  comparison,
  phase,
}: ComparisonBarProps): ReactNode {
  const { t } = useTranslation("rebalancing");
  const styles = useStyles();
  const { fontScale } = useLayout();
  const { formatValue } = useComparisonFormatter();
  const width = `${getScaleFraction(comparison, phase) * 100}%` as const;

  return (
    <View accessible style={styles.row}>
      <Text
        variant="label"
        color="textSecondary"
        style={{ minWidth: PHASE_COLUMN_WIDTH * fontScale }}
      >
        {t(`tabs.${phase}`)}
      </Text>
      <View style={styles.track}>
        <View style={[styles.bar, styles[phase], { width }]} />
      </View>
      <Text
        variant="heading"
        align="right"
        style={{ minWidth: VALUE_COLUMN_WIDTH * fontScale }}
      >
        {formatValue(comparison.metric, comparison[`${phase}Value`])}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  track: {
    flex: 1,
    borderRadius: radii.round,
    backgroundColor: colors.surfaceSubtle,
  },
  bar: { height: spacing.md, borderRadius: radii.round },
  pre: { backgroundColor: colors.controlBorder },
  post: { backgroundColor: colors.primary },
}));
