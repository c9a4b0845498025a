import type { Formatter } from "../../../i18n/formatter";
import {
  layOutDateLabels,
  type ChartLabel,
  estimateTextWidth,
} from "./chart-labels";
import { buildBandPaths, buildLinePaths, type ChartPath } from "./chart-paths";
import { buildLineData, type LinePoints } from "./path-data";
import type { LineName, ProgressSeries } from "./progress-series";
import { buildValueAxis, type ValueAxis } from "./value-axis";

const LABEL_GAP = 8;
/** Keeps the first and last markers inside the grid. */
const PLOT_INSET = 14;
/** Keeps two or three sessions together in the middle of the plot. */
const MAX_SESSION_SPACING = 160;
/** In em, from the middle of a digit down to its baseline. Also the room for descenders. */
const BASELINE_OFFSET = 0.35;

export interface ChartSize {
  readonly width: number;
  readonly height: number;
  /** Of the axis labels. */
  readonly fontSize: number;
}

/** Any SVG renderer can draw this: `paths` in order, then `labels`. Nothing leaves the chart's size. */
export interface ChartGeometry {
  readonly paths: readonly ChartPath[];
  readonly labels: readonly ChartLabel[];
  getX(sessionIndex: number): number;
  /** Returns the paths that highlight one session, to be drawn last. */
  buildCursorPaths(sessionIndex: number): ChartPath[];
}

interface Plot {
  readonly left: number;
  readonly top: number;
  readonly bottom: number;
  readonly sessionSpacing: number;
  getX(sessionIndex: number): number;
  getY(value: number): number;
}

/** Sessions are evenly spaced whatever their dates, so two on one day stay apart. */
function buildPlot(
  sessionCount: number,
  { minimum, maximum }: ValueAxis,
  { width, height, fontSize }: ChartSize,
): Plot {
  const left = estimateTextWidth(String(maximum), fontSize) + LABEL_GAP;
  const top = fontSize;
  const bottom = height - fontSize * (1 + BASELINE_OFFSET) - LABEL_GAP;
  const lastIndex = sessionCount - 1;
  const sessionSpacing = Math.min(
    (width - left - 2 * PLOT_INSET) / Math.max(lastIndex, 1),
    MAX_SESSION_SPACING,
  );

  return {
    left,
    top,
    bottom,
    sessionSpacing,
    getX: (index) =>
      (left + width) / 2 + (index - lastIndex / 2) * sessionSpacing,
    getY: (value) =>
      bottom - ((value - minimum) / (maximum - minimum)) * (bottom - top),
  };
}

export function buildChartGeometry(
  series: ProgressSeries,
  size: ChartSize,
  formatter: Formatter,
): ChartGeometry {
  const { width, height, fontSize } = size;
  const axis = buildValueAxis(series);
  const { left, top, bottom, sessionSpacing, getX, getY } = buildPlot(
    series.dates.length,
    axis,
    size,
  );
  const baselineOffset = fontSize * BASELINE_OFFSET;
  const lines = series.lines.map(({ name, values }) => ({
    name,
    points: values.map((value, index) =>
      value === null ? null : { x: getX(index), y: getY(value) },
    ),
  }));

  function getPoints(lineName: LineName): LinePoints {
    return lines.find(({ name }) => name === lineName)?.points ?? [];
  }

  const gridData = axis.ticks
    .map(getY)
    .map((y) =>
      buildLineData([
        { x: left, y },
        { x: width, y },
      ]),
    )
    .join("");
  const valueLabels = axis.ticks.map<ChartLabel>((tick) => ({
    text: String(tick),
    x: left - LABEL_GAP,
    y: getY(tick) + baselineOffset,
    anchor: "end",
  }));
  const dateAxis = {
    width,
    fontSize,
    baselineY: height - baselineOffset,
    getX,
  };

  return {
    paths: [
      { d: gridData, stroke: "surfaceSubtle", strokeWidth: 1, fill: null },
      ...buildBandPaths(getPoints("pre"), getPoints("post"), sessionSpacing),
      ...lines.flatMap(({ name, points }) =>
        buildLinePaths(name, points, sessionSpacing),
      ),
    ],
    labels: [
      ...valueLabels,
      ...layOutDateLabels(series.dates, dateAxis, formatter),
    ],
    getX,
    buildCursorPaths(index) {
      const x = getX(index);
      const d = buildLineData([
        { x, y: top },
        { x, y: bottom },
      ]);
      return [
        { d, stroke: "controlBorder", strokeWidth: 1, fill: null },
        ...lines.flatMap(({ name, points }) =>
          buildLinePaths(name, [points[index] ?? null]),
        ),
      ];
    },
  };
}

/** Returns the member of `sessionIndexes`, which must not be empty, that is drawn closest to `x`. */
export function findNearestIndex(
  { getX }: ChartGeometry,
  sessionIndexes: readonly number[],
  x: number,
): number {
  return sessionIndexes.reduce((nearestIndex, index) =>
    Math.abs(getX(index) - x) < Math.abs(getX(nearestIndex) - x)
      ? index
      : nearestIndex,
  );
}
