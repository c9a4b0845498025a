import {
  getRecordedIndexes,
  getRecordedValues,
  type LineName,
  type ProgressSeries,
} from "./progress-series";

/** The headline of a chart, such as "9 → 2 in 7 sessions". */
export interface Trend {
  /** Set when the chart has one trend per line. */
  readonly lineName: LineName | null;
  readonly firstValue: number | null;
  /** Null when only one value was recorded. */
  readonly lastValue: number | null;
  /** From the first value's session to the last value's, gaps included. */
  readonly sessionCount: number;
}

function buildTrend(series: ProgressSeries, lineName: LineName | null): Trend {
  const [firstValue = null, ...laterValues] = getRecordedValues(series);
  const indexes = getRecordedIndexes(series);
  return {
    lineName,
    firstValue,
    lastValue: laterValues.at(-1) ?? null,
    sessionCount: Math.max(...indexes) - Math.min(...indexes) + 1,
  };
}

/** Pre and Post measure one quantity and share a trend. The two curves of a scoliosis do not. */
export function buildTrends(series: ProgressSeries): Trend[] {
  const hasSecondCurve = series.lines.some(
    ({ name }) => name === "secondCobbDeg",
  );
  if (!hasSecondCurve) return [buildTrend(series, null)];
  return series.lines.map((line) =>
    buildTrend({ ...series, lines: [line] }, line.name),
  );
}
