import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Text } from "../../../components/text";
import { spacing } from "../../../theme/tokens";
import {
  comparePhases,
  getMetricValue,
  METRICS,
} from "../domain/compare-phases";
import {
  hasBothPhases,
  hasPhase,
  PHASES,
  type SessionPhases,
} from "../domain/session-phases";
import { useComparisonFormatter } from "../hooks/use-comparison-formatter";
import { ChangeFigure } from "./change-figure";

interface RebalancingSummaryProps {
  readonly phases: SessionPhases;
}

/** The three changes once both phases exist, and until then the values of the recorded phase. */
export function RebalancingSummary({
  phases,
}: RebalancingSummaryProps): ReactNode {
  const { t } = useTranslation("rebalancing");
  const { formatValue, describeChange } = useComparisonFormatter();
  const recordedPhase = PHASES.find((phase) => hasPhase(phases, phase));
  if (!recordedPhase) {
    return <Text color="textSecondary">{t("summary.empty")}</Text>;
  }
  const comparison = hasBothPhases(phases) ? comparePhases(phases) : undefined;

  return (
    <View style={styles.summary}>
      <View style={styles.metrics}>
        {METRICS.map((metric) => (
          <View
            key={metric}
            // iOS flattens a view that has only a label, which drops the label.
            collapsable={false}
            aria-label={comparison && describeChange(comparison[metric])}
            style={styles.metric}
          >
            {comparison ? (
              <ChangeFigure comparison={comparison[metric]} variant="section" />
            ) : (
              <Text variant="section">
                {formatValue(
                  metric,
                  getMetricValue(phases[recordedPhase], metric),
                )}
              </Text>
            )}
            <Text variant="caption" color="textSecondary">
              {t(`shortMetrics.${metric}`)}
            </Text>
          </View>
        ))}
      </View>
      {!comparison && (
        <Text variant="label" color="warning">
          {t(`summary.onlyPhase.${recordedPhase}`)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignSelf: "stretch", gap: spacing.xs },
  metrics: {
    flexDirection: "row",
    flexWrap: "wrap",
    rowGap: spacing.xs,
    columnGap: spacing.md,
  },
  metric: { flexGrow: 1 },
});
