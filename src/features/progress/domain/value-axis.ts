import { MAX_NRS } from "../../rebalancing/domain/compare-phases";
import { getRecordedValues, type ProgressSeries } from "./progress-series";

const MAX_INTERVAL_COUNT = 4;
const COUNT_STEPS = [1, 2, 5, 10, 20, 50];
/** Each divides 180, so an axis never passes the largest angle. */
const DEGREE_STEPS = [5, 10, 20, 30, 45];

export interface ValueAxis {
  readonly minimum: number;
  readonly maximum: number;
  readonly ticks: readonly number[];
}

function buildAxis(
  lowValue: number,
  highValue: number,
  step: number,
): ValueAxis {
  const maximum = Math.max(Math.ceil(highValue / step), 1) * step;
  const minimum = Math.min(Math.floor(lowValue / step) * step, maximum - step);
  const ticks = Array.from(
    { length: (maximum - minimum) / step + 1 },
    (_tick, index) => minimum + index * step,
  );
  return { minimum, maximum, ticks };
}

/** Pain shows its whole scale. A range of motion starts near its lowest value, and the rest at 0. */
export function buildValueAxis(series: ProgressSeries): ValueAxis {
  const { metric } = series;
  if (metric === "pain") return buildAxis(0, MAX_NRS, MAX_NRS / 2);

  const values = getRecordedValues(series);
  const lowValue = metric === "angle" ? Math.min(...values) : 0;
  const highValue = Math.max(...values);
  const steps =
    metric === "angle" || metric === "cobb" ? DEGREE_STEPS : COUNT_STEPS;
  const fittingStep = steps.find(
    (step) =>
      Math.ceil(highValue / step) - Math.floor(lowValue / step) <=
      MAX_INTERVAL_COUNT,
  );
  return buildAxis(
    lowValue,
    highValue,
    fittingStep ?? Math.ceil(highValue / MAX_INTERVAL_COUNT),
  );
}
