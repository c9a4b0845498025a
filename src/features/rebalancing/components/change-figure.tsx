import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "../../../components/icon";
import { Text } from "../../../components/text";
import { tones } from "../../../theme/colors";
import { spacing, type TextVariant, typography } from "../../../theme/tokens";
import { useLayout } from "../../../theme/use-layout";
import type { MetricComparison } from "../domain/compare-phases";
import { useComparisonFormatter } from "../hooks/use-comparison-formatter";
import { getOutcomeAppearance } from "./outcome-appearance";

interface ChangeFigureProps {
  readonly comparison: MetricComparison;
  readonly variant: TextVariant;
}

/** The percentage with its arrow and colour, or "n/a". */
export function ChangeFigure({
  comparison,
  variant,
}: ChangeFigureProps): ReactNode {
  const { fontScale } = useLayout();
  const { formatChange } = useComparisonFormatter();
  const { tone, icon } = getOutcomeAppearance(comparison.outcome);
  const color = tones[tone].foreground;

  return (
    <View style={styles.figure}>
      {icon && (
        <Icon
          icon={icon}
          color={color}
          size={typography[variant].fontSize * fontScale}
        />
      )}
      <Text variant={variant} color={color}>
        {formatChange(comparison)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flexDirection: "row", alignItems: "center", gap: spacing.xs / 2 },
});
