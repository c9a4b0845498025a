import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { Separator } from "../../../components/separator";
import { joinDetails } from "../../../i18n/text";
import { spacing, typography } from "../../../theme/tokens";
import { useLayout } from "../../../theme/use-layout";
import {
  getRecordedIndexes,
  type ProgressSeries,
} from "../domain/progress-series";
import { useProgressFormatter } from "../hooks/use-progress-formatter";
import { ChartCanvas } from "./chart-canvas";
import { ChartHeadline } from "./chart-headline";
import { SessionReadout } from "./session-readout";

const CHART_HEIGHT = 168;
const TALL_CHART_HEIGHT = 232;

interface ProgressChartProps {
  readonly series: ProgressSeries;
}

export function ProgressChart({ series }: ProgressChartProps): ReactNode {
  const { formatTitle, describeTrends } = useProgressFormatter();
  const { fontScale, isCompact, isWide } = useLayout();
  const [width, setWidth] = useState(0);
  const [chosenIndex, setChosenIndex] = useState<number | null>(null);

  const height = isCompact || isWide ? TALL_CHART_HEIGHT : CHART_HEIGHT;
  // The choice carries over to another metric only if that session has a value there.
  const selectedIndex =
    getRecordedIndexes(series).find((index) => index === chosenIndex) ?? null;
  const selection = { series, selectedIndex, onSelect: setChosenIndex };

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={joinDetails([formatTitle(series), describeTrends(series)])}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        <ChartHeadline series={series} />
        <View style={{ height, marginTop: spacing.xs }}>
          {width > 0 && (
            <ChartCanvas
              {...selection}
              width={width}
              height={height}
              // SVG text does not follow the system text size by itself.
              fontSize={typography.footnote.fontSize * fontScale}
            />
          )}
        </View>
      </View>
      <Separator />
      <SessionReadout {...selection} />
    </>
  );
}
