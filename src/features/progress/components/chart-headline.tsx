import ArrowRight from "lucide-react-native/icons/arrow-right";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";

import { Icon } from "../../../components/icon";
import { Text } from "../../../components/text";
import { sizes, spacing } from "../../../theme/tokens";
import { useLayout } from "../../../theme/use-layout";
import { PHASES } from "../../rebalancing/domain/session-phases";
import { buildLinePaths } from "../domain/chart-paths";
import type { LineName, ProgressSeries } from "../domain/progress-series";
import { buildTrends } from "../domain/progress-trends";
import { useProgressFormatter } from "../hooks/use-progress-formatter";
import { SvgPaths } from "./svg-paths";

const MARKER_BOX_SIZE = 12;
const MARKER_CENTRE = { x: MARKER_BOX_SIZE / 2, y: MARKER_BOX_SIZE / 2 };

interface LegendProps {
  readonly lineNames: readonly LineName[];
}

function Legend({ lineNames }: LegendProps): ReactNode {
  const { t } = useTranslation("progress");

  return (
    <View style={styles.row}>
      {lineNames.map((name) => (
        <View key={name} style={styles.legendEntry}>
          <Svg width={MARKER_BOX_SIZE} height={MARKER_BOX_SIZE}>
            <SvgPaths paths={buildLinePaths(name, [MARKER_CENTRE])} />
          </Svg>
          <Text variant="caption" color="textSecondary">
            {t(`lines.${name}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

interface ChartHeadlineProps {
  readonly series: ProgressSeries;
}

/** The first and the latest value, with the legend of the lines that they come from. */
export function ChartHeadline({ series }: ChartHeadlineProps): ReactNode {
  const { t } = useTranslation("progress");
  const { formatValue } = useProgressFormatter();
  const { fontScale } = useLayout();
  const trends = buildTrends(series);
  const phaseNames = PHASES.filter((phase) =>
    series.lines.some(({ name }) => name === phase),
  );
  const variant = trends.length > 1 ? "heading" : "metric";

  return trends.map(({ lineName, firstValue, lastValue, sessionCount }) => (
    <View key={lineName} style={[styles.row, styles.headline]}>
      <View style={styles.row}>
        <Text variant={variant}>{formatValue(series.metric, firstValue)}</Text>
        {lastValue !== null && (
          <>
            <Icon
              icon={ArrowRight}
              color="text"
              size={sizes.icon * fontScale}
            />
            <Text variant={variant}>
              {formatValue(series.metric, lastValue)}
            </Text>
          </>
        )}
        {!lineName && (
          <Text variant="caption" color="textSecondary">
            {t("sessionCount", { count: sessionCount })}
          </Text>
        )}
      </View>
      <Legend lineNames={lineName ? [lineName] : phaseNames} />
    </View>
  ));
}

const styles = StyleSheet.create({
  row: {
    maxWidth: "100%",
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
  },
  headline: { justifyContent: "space-between" },
  legendEntry: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
});
