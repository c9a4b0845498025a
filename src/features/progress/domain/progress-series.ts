import type {
  PatientRecords,
  Phase,
  Session,
} from "../../../core/records/record-types";
import { groupItems } from "../../../core/storage/grouping";
import {
  getJointKey,
  getMeasuredJoint,
} from "../../rebalancing/domain/angle-joint";
import {
  comparePhases,
  getMetricValue,
  type Metric,
  type PhaseComparison,
} from "../../rebalancing/domain/compare-phases";
import {
  createPhaseLookup,
  PHASES,
  type SessionPhases,
} from "../../rebalancing/domain/session-phases";
import { getVisibleScoliosis } from "../../sessions/domain/scoliosis";
import { getCycleSessions } from "../../sessions/domain/session-order";

export type ProgressMetric = Metric | "cobb" | "gibbosity";

type ScoliosisField = "cobbDeg" | "secondCobbDeg" | "gibbosityMm";
export type LineName = Phase | ScoliosisField;

interface ProgressLine {
  readonly name: LineName;
  /** One value per session. Null is a gap. */
  readonly values: readonly (number | null)[];
}

/** The data of one chart. */
export interface ProgressSeries {
  readonly metric: ProgressMetric;
  /** Empty for other metrics than `angle`, and for angles recorded without a label. */
  readonly joint: string;
  /** The date of every session in the cycle, oldest first. */
  readonly dates: readonly string[];
  /** Each line has at least one value. */
  readonly lines: readonly ProgressLine[];
}

interface SessionResult {
  readonly session: Session;
  readonly phases: SessionPhases;
  readonly comparison: PhaseComparison;
}

function buildPhaseLines(
  results: readonly SessionResult[],
  metric: Metric,
  isIncluded: (phases: SessionPhases, phase: Phase) => boolean = () => true,
): ProgressLine[] {
  return PHASES.map((phase) => ({
    name: phase,
    values: results.map(({ phases, comparison }) =>
      isIncluded(phases, phase) ? comparison[metric][`${phase}Value`] : null,
    ),
  }));
}

function buildScoliosisLines(
  results: readonly SessionResult[],
  fields: readonly ScoliosisField[],
): ProgressLine[] {
  return fields.map((name) => ({
    name,
    values: results.map(
      ({ session }) => getVisibleScoliosis(session)?.[name] ?? null,
    ),
  }));
}

/** Returns the spellings of each joint. Joints and spellings are ordered newest first. */
function listJointSpellings(results: readonly SessionResult[]): string[][] {
  const labels = results.flatMap(({ phases }) =>
    PHASES.filter(
      (phase) => getMetricValue(phases[phase], "angle") !== null,
    ).map((phase) => getMeasuredJoint(phases, phase)),
  );
  return [...groupItems([...new Set(labels.reverse())], getJointKey).values()];
}

/** Returns the charts of a cycle that have a value: pain, tests, one angle per joint, Cobb angle, gibbosity. */
export function buildProgressSeries(
  records: Pick<PatientRecords, "sessions" | "rebalancingRecords">,
  cycleId: string,
): ProgressSeries[] {
  const getPhases = createPhaseLookup(records.rebalancingRecords);
  const results = getCycleSessions(records.sessions, cycleId).map((session) => {
    const phases = getPhases(session.id);
    return { session, phases, comparison: comparePhases(phases) };
  });
  const dates = results.map(({ session }) => session.date);

  function buildSeries(
    metric: ProgressMetric,
    allLines: readonly ProgressLine[],
    joint = "",
  ): ProgressSeries {
    const lines = allLines.filter(({ values }) =>
      values.some((value) => value !== null),
    );
    return { metric, joint, dates, lines };
  }

  return [
    buildSeries("pain", buildPhaseLines(results, "pain")),
    buildSeries("tests", buildPhaseLines(results, "tests")),
    ...listJointSpellings(results).map((spellings) => {
      const lines = buildPhaseLines(results, "angle", (phases, phase) =>
        spellings.includes(getMeasuredJoint(phases, phase)),
      );
      return buildSeries("angle", lines, spellings[0]);
    }),
    buildSeries(
      "cobb",
      buildScoliosisLines(results, ["cobbDeg", "secondCobbDeg"]),
    ),
    buildSeries("gibbosity", buildScoliosisLines(results, ["gibbosityMm"])),
  ].filter((series) => series.lines.length > 0);
}

/** Returns the indexes of the sessions that have a value, in ascending order. */
export function getRecordedIndexes({ dates, lines }: ProgressSeries): number[] {
  return [...dates.keys()].filter((index) =>
    lines.some(({ values }) => values[index] !== null),
  );
}

/** Returns the values in the order of measurement: by session, and Pre before Post. */
export function getRecordedValues({ dates, lines }: ProgressSeries): number[] {
  return dates.flatMap((_date, index) =>
    lines.flatMap(({ values }) => values[index] ?? []),
  );
}
