import { buildScoliosis } from "../../../../dev/fakes/row-factories";
import type { Scoliosis } from "../../../core/records/record-types";
import {
  buildCycleRows,
  type SessionValues,
} from "../../rebalancing/__tests__/build-cycle-rows";
import { buildProgressSeries } from "../domain/progress-series";

export function buildAllSeries(sessionValues: SessionValues[]) {
  const { rows, cycleId } = buildCycleRows(sessionValues);
  return buildProgressSeries(rows, cycleId);
}

export function buildFirstSeries(sessionValues: SessionValues[]) {
  return buildAllSeries(sessionValues)[0]!;
}

export function buildPainSession(
  preNrs: number | null,
  postNrs: number | null,
) {
  return { pre: { nrs: preNrs }, post: { nrs: postNrs } };
}

export function buildScoliosisSession(
  values: Partial<Scoliosis>,
  scoliosisEnabled = true,
) {
  return { session: { scoliosisEnabled, scoliosis: buildScoliosis(values) } };
}
