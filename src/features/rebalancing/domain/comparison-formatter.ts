import type { TFunction } from "i18next";

import type { Formatter } from "../../../i18n/formatter";
import { getMeasuredJoint, isSameJoint } from "./angle-joint";
import type { Metric, MetricComparison } from "./compare-phases";
import type { SessionPhases } from "./session-phases";

export interface ComparisonFormatter {
  /** "4", "62.5°", or a dash for null */
  formatValue(metric: Metric, value: number | null): string;
  /** "75.0%", "-33.3%" or "n/a" */
  formatChange(comparison: MetricComparison): string;
  /** "Improved", or what stands beside "n/a", such as "2 points higher" or "Different joints" */
  formatOutcome(comparison: MetricComparison): string;
  /** "3 points lower". Null when `formatOutcome` already says all there is. */
  formatDetail(comparison: MetricComparison): string | null;
  /** "Pain: 60.0%, Improved", for a screen reader, which cannot see the arrow */
  describeChange(comparison: MetricComparison): string;
  /** The joint of both phases, both labels when they differ, or "" */
  formatJoints(phases: SessionPhases): string;
}

export function createComparisonFormatter(
  t: TFunction<"rebalancing">,
  { formatDecimal, formatDegrees, formatPercent }: Formatter,
): ComparisonFormatter {
  function formatValue(metric: Metric, value: number | null): string {
    return metric === "angle" ? formatDegrees(value) : formatDecimal(value);
  }

  function formatDifference({ metric, difference }: MetricComparison): string {
    if (!difference) return t("outcomes.unchanged");
    const direction = difference > 0 ? "increase" : "decrease";
    const count = Math.abs(difference);
    return t(`differences.${metric}.${direction}`, {
      count,
      amount: formatValue(metric, count),
    });
  }

  function formatChange({ percent }: MetricComparison): string {
    return percent === null ? t("notAvailable") : formatPercent(percent);
  }

  function formatOutcome(comparison: MetricComparison): string {
    return comparison.outcome === "zeroBaseline"
      ? formatDifference(comparison)
      : t(`outcomes.${comparison.outcome}`);
  }

  return {
    formatValue,
    formatChange,
    formatOutcome,
    describeChange: (comparison) =>
      t("changeDescription", {
        metric: t(`shortMetrics.${comparison.metric}`),
        change: formatChange(comparison),
        outcome: formatOutcome(comparison),
      }),
    formatDetail: (comparison) =>
      comparison.percent ? formatDifference(comparison) : null,
    formatJoints(phases) {
      const pre = getMeasuredJoint(phases, "pre");
      const post = getMeasuredJoint(phases, "post");
      return isSameJoint(pre, post) ? pre : t("joint.byPhase", { pre, post });
    },
  };
}
