import type { DemoSession } from "./demo-patient";

type Trend = readonly [first: number, last: number];

interface SessionSeries {
  readonly sessionCount: number;
  readonly intervalDays: number;
  readonly lastDaysAgo: number;
  /** The trends are Pre values. Post values are a little better. */
  readonly pain: Trend;
  readonly angleDeg: Trend;
  readonly postureCount: Trend;
  /** Spread over the sessions in order. The others get a routine note. */
  readonly notes: readonly string[];
  /** Keyed by session number, starting at 1. */
  readonly overrides?: Readonly<Record<number, Partial<DemoSession>>>;
}

const ROUTINE_NOTES = [
  "No new complaints. Both postures held to the end, with steady breathing.",
  "Home exercises done on most days. Progressed the second posture a little.",
  "Mild soreness for a day after the last session, then easier.",
  "Needed fewer manual cues today. Same programme at home.",
  "Tired on arrival, so the holds were shorter. Tolerated well.",
];
const ANGLE_GAP_INTERVAL = 7;
const PAIN_GAP_INTERVAL = 17;

export function generateSessions(series: SessionSeries): DemoSession[] {
  const { sessionCount, intervalDays, lastDaysAgo, notes } = series;
  const lastIndex = sessionCount - 1;
  const notesByIndex = new Map(
    notes.map((note, noteIndex) => [
      Math.round((noteIndex * lastIndex) / (notes.length - 1)),
      note,
    ]),
  );

  return Array.from({ length: sessionCount }, (_, index): DemoSession => {
    const sessionNumber = index + 1;
    const elapsedRatio = index / lastIndex;
    const fluctuation =
      0.1 * Math.sin(index * 0.9) * Math.sin(Math.PI * elapsedRatio);
    const getTrendValue = ([first, last]: Trend): number =>
      Math.round(first + (last - first) * (elapsedRatio ** 0.8 + fluctuation));
    const pain = getTrendValue(series.pain);
    const angleDeg = getTrendValue(series.angleDeg);
    const postureCount = getTrendValue(series.postureCount);

    return {
      daysAgo: lastDaysAgo + (lastIndex - index) * intervalDays,
      pain:
        sessionNumber % PAIN_GAP_INTERVAL === 0
          ? undefined
          : [pain, Math.floor(pain * 0.7)],
      angleDeg:
        sessionNumber % ANGLE_GAP_INTERVAL === 0
          ? undefined
          : [angleDeg, angleDeg + 4 + (index % 3)],
      postureCount: [postureCount, Math.floor(postureCount * 0.6)],
      notes:
        notesByIndex.get(index) ?? ROUTINE_NOTES[index % ROUTINE_NOTES.length],
      ...series.overrides?.[sessionNumber],
    };
  });
}
