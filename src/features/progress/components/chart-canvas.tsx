import { type ReactNode, useMemo } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Svg, { Text as SvgText } from "react-native-svg";

import { useFormatter } from "../../../i18n/use-formatter";
import { typography } from "../../../theme/tokens";
import { useTheme } from "../../../theme/use-theme";
import {
  buildChartGeometry,
  type ChartSize,
  findNearestIndex,
} from "../domain/chart-geometry";
import {
  getRecordedIndexes,
  type ProgressSeries,
} from "../domain/progress-series";
import { SvgPaths } from "./svg-paths";

/** A drag that first travels this far vertically scrolls the screen instead. */
const DRAG_THRESHOLD = 8;

interface ChartCanvasProps extends ChartSize {
  readonly series: ProgressSeries;
  readonly selectedIndex: number | null;
  readonly onSelect: (sessionIndex: number) => void;
}

/** Draws `series`. A tap or a sideways drag selects the nearest session that has a value. */
export function ChartCanvas({
  series,
  width,
  height,
  fontSize,
  selectedIndex,
  onSelect,
}: ChartCanvasProps): ReactNode {
  const { colors } = useTheme();
  const formatter = useFormatter();
  const geometry = useMemo(
    () => buildChartGeometry(series, { width, height, fontSize }, formatter),
    [series, width, height, fontSize, formatter],
  );

  function selectNearestSession({ x }: { x: number }): void {
    onSelect(findNearestIndex(geometry, getRecordedIndexes(series), x));
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(selectNearestSession)
      .withTestId("chart-drag"),
    Gesture.Tap()
      .runOnJS(true)
      .onStart(selectNearestSession)
      .withTestId("chart-tap"),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false}>
        <Svg width={width} height={height}>
          <SvgPaths paths={geometry.paths} />
          {selectedIndex !== null && (
            <SvgPaths paths={geometry.buildCursorPaths(selectedIndex)} />
          )}
          {geometry.labels.map((label, index) => (
            <SvgText
              key={index}
              x={label.x}
              y={label.y}
              textAnchor={label.anchor}
              fontFamily={typography.footnote.fontFamily}
              fontSize={fontSize}
              fill={colors.textSecondary}
            >
              {label.text}
            </SvgText>
          ))}
        </Svg>
      </View>
    </GestureDetector>
  );
}
