import type { TFunction } from "i18next";

import type { Formatter } from "../../../i18n/formatter";
import { joinDetails } from "../../../i18n/text";
import type { ProgressMetric, ProgressSeries } from "./progress-series";
import { buildTrends, type Trend } from "./progress-trends";

export interface ProgressFormatter {
  /** "4", "62.5°", "12 mm", or a dash for null */
  formatValue(metric: ProgressMetric, value: number | null): string;
  /** "Compensation angle · Hip flexion, right" */
  formatTitle(series: ProgressSeries): string;
  /** "9 to 2 in 7 sessions" */
  describeTrends(series: ProgressSeries): string;
  /** "Session 7 · 9 Jan 2027" */
  describeSession(series: ProgressSeries, index: number): string;
  /** "Pre 5 · Post 2" */
  describeValues(series: ProgressSeries, index: number): string;
}

export function createProgressFormatter(
  t: TFunction<"progress">,
  { formatDate, formatDecimal, formatDegrees, formatMillimetres }: Formatter,
): ProgressFormatter {
  const valueFormatters = {
    pain: formatDecimal,
    tests: formatDecimal,
    angle: formatDegrees,
    cobb: formatDegrees,
    gibbosity: formatMillimetres,
  };

  function formatValue(metric: ProgressMetric, value: number | null): string {
    return valueFormatters[metric](value);
  }

  function describeTrend(metric: ProgressMetric, trend: Trend): string {
    const first = formatValue(metric, trend.firstValue);
    const last = formatValue(metric, trend.lastValue);
    const value =
      trend.lastValue === null
        ? first
        : t("trend", { first, last, count: trend.sessionCount });
    return trend.lineName
      ? t("lineValue", { line: t(`lines.${trend.lineName}`), value })
      : value;
  }

  return {
    formatValue,
    formatTitle: ({ metric, joint }) =>
      joinDetails([t(`titles.${metric}`), joint]),
    describeTrends: (series) =>
      joinDetails(
        buildTrends(series).map((trend) => describeTrend(series.metric, trend)),
      ),
    describeSession({ dates }, index) {
      const date = dates[index];
      return joinDetails([
        t("session", { number: index + 1 }),
        date && formatDate(date),
      ]);
    },
    describeValues: ({ metric, lines }, index) =>
      joinDetails(
        lines.map(({ name, values }) =>
          t("lineValue", {
            line: t(`lines.${name}`),
            value: formatValue(metric, values[index] ?? null),
          }),
        ),
      ),
  };
}
