import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "../../../components/card";
import { Text } from "../../../components/text";
import { joinDetails } from "../../../i18n/text";
import { tones } from "../../../theme/colors";
import { spacing } from "../../../theme/tokens";
import { useLayout } from "../../../theme/use-layout";
import type { MetricComparison } from "../domain/compare-phases";
import { PHASES } from "../domain/session-phases";
import { useComparisonFormatter } from "../hooks/use-comparison-formatter";
import { ChangeFigure } from "./change-figure";
import { ComparisonBar } from "./comparison-bar";
import { getOutcomeAppearance } from "./outcome-appearance";

interface ComparisonCardProps {
  readonly comparison: MetricComparison;
  /** What was measured, such as the joint. */
  readonly subject?: string;
}

export function ComparisonCard({
  comparison,
  subject,
}: ComparisonCardProps): ReactNode {
  const { t } = useTranslation("rebalancing");
  const { isCompact, isNarrow } = useLayout();
  const { formatDetail, formatOutcome } = useComparisonFormatter();
  const title = t(`metrics.${comparison.metric}`);
  const detail = joinDetails([subject, formatDetail(comparison)]);
  const { tone } = getOutcomeAppearance(comparison.outcome);

  return (
    <View role="group" aria-label={title}>
      <Card>
        <View style={!isCompact && styles.header}>
          <View style={!isCompact && styles.titles}>
            <Text role="heading" variant="section">
              {title}
            </Text>
            {detail !== "" && (
              <Text variant="caption" color="textSecondary">
                {detail}
              </Text>
            )}
          </View>
          <View accessible style={!isCompact && styles.result}>
            <ChangeFigure
              comparison={comparison}
              variant={isNarrow ? "heading" : "metric"}
            />
            <Text variant="label" color={tones[tone].foreground}>
              {formatOutcome(comparison)}
            </Text>
          </View>
        </View>
        {PHASES.map((phase) => (
          <ComparisonBar key={phase} comparison={comparison} phase={phase} />
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", gap: spacing.sm, marginTop: -spacing.xs },
  titles: { flex: 1, paddingTop: spacing.xs },
  result: { alignItems: "flex-end" },
});
