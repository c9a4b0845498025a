import type {
  IncorrectPosture,
  Phase,
  RebalancingRecord,
} from "../../../core/records/record-types";
import { roundToOneDecimal } from "../../../i18n/decimal";
import { getMeasuredJoint, isSameJoint } from "./angle-joint";
import { includesPosture } from "./incorrect-postures";
import type { SessionPhases } from "./session-phases";

export const MAX_NRS = 10;
export const MAX_ANGLE_DEG = 180;

export const METRICS = ["tests", "pain", "angle"] as const;
export type Metric = (typeof METRICS)[number];

export const POSTURE_CHANGES = ["corrected", "remaining", "new"] as const;
type PostureChange = (typeof POSTURE_CHANGES)[number];

/** The last three outcomes have no percentage. */
export type Outcome =
  | "improved"
  | "worsened"
  | "unchanged"
  | "zeroBaseline"
  | "notRecorded"
  | "differentJoints";

export interface MetricComparison {
  readonly metric: Metric;
  readonly outcome: Outcome;
  readonly preValue: number | null;
  readonly postValue: number | null;
  /** Post minus Pre. Null when the values cannot be compared. */
  readonly difference: number | null;
  /** Positive for an improvement, to one decimal. Null is shown as "n/a". */
  readonly percent: number | null;
}

export type PhaseComparison = Readonly<Record<Metric, MetricComparison>>;

export type PostureComparison = Readonly<
  Record<PostureChange, readonly IncorrectPosture[]>
>;

export function getMetricValue(
  record: RebalancingRecord | null,
  metric: Metric,
): number | null {
  if (record === null) return null;
  switch (metric) {
    case "tests":
      return record.incorrectPostureIds?.length ?? null;
    case "pain":
      return record.nrs;
    case "angle":
      return record.angleDeg;
  }
}

function hasDifferentJoints(phases: SessionPhases): boolean {
  return !isSameJoint(
    getMeasuredJoint(phases, "pre"),
    getMeasuredJoint(phases, "post"),
  );
}

function classifyPercent(percent: number): Outcome {
  if (percent === 0) return "unchanged";
  return percent > 0 ? "improved" : "worsened";
}

function compareMetric(
  phases: SessionPhases,
  metric: Metric,
): MetricComparison {
  const preValue = getMetricValue(phases.pre, metric);
  const postValue = getMetricValue(phases.post, metric);
  const base = { metric, preValue, postValue, difference: null, percent: null };

  if (preValue === null || postValue === null) {
    return { ...base, outcome: "notRecorded" };
  }
  if (metric === "angle" && hasDifferentJoints(phases)) {
    return { ...base, outcome: "differentJoints" };
  }

  const difference = roundToOneDecimal(postValue - preValue);
  if (preValue === 0) return { ...base, difference, outcome: "zeroBaseline" };

  // A wider angle is an improvement, as are fewer postures and less pain.
  const improvement = metric === "angle" ? difference : -difference;
  const percent = roundToOneDecimal((improvement / preValue) * 100);
  return { ...base, difference, percent, outcome: classifyPercent(percent) };
}

/** The one source of Pre and Post figures for the card, the summaries, the charts and the report. */
export function comparePhases(phases: SessionPhases): PhaseComparison {
  return {
    tests: compareMetric(phases, "tests"),
    pain: compareMetric(phases, "pain"),
    angle: compareMetric(phases, "angle"),
  };
}

/** Every list is empty unless both phases recorded the test. */
export function comparePostures({
  pre,
  post,
}: SessionPhases): PostureComparison {
  const preEntries = pre?.incorrectPostureIds;
  const postEntries = post?.incorrectPostureIds;
  if (!preEntries || !postEntries) {
    return { corrected: [], remaining: [], new: [] };
  }
  return {
    corrected: preEntries.filter(
      (entry) => !includesPosture(postEntries, entry),
    ),
    remaining: preEntries.filter((entry) =>
      includesPosture(postEntries, entry),
    ),
    new: postEntries.filter((entry) => !includesPosture(preEntries, entry)),
  };
}

/** Returns 0 to 1. Tests have no fixed maximum, so their scale ends at the higher score. */
export function getScaleFraction(
  comparison: MetricComparison,
  phase: Phase,
): number {
  const { metric, preValue, postValue } = comparison;
  const maximums = {
    tests: Math.max(preValue ?? 0, postValue ?? 0, 1),
    pain: MAX_NRS,
    angle: MAX_ANGLE_DEG,
  };
  return (comparison[`${phase}Value`] ?? 0) / maximums[metric];
}
