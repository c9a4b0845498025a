import type { TFunction } from "i18next";

import type { PatientRecords } from "../../../core/records/record-types";
import { joinDetails } from "../../../i18n/text";
import type { MetricComparison } from "../../rebalancing/domain/compare-phases";
import {
  createPhaseLookup,
  type SessionPhases,
} from "../../rebalancing/domain/session-phases";
import { getCycleSessions } from "../../sessions/domain/session-order";

export interface SessionRowData {
  readonly sessionId: string;
  readonly patientId: string;
  readonly date: string;
  readonly sessionNumber: number;
  readonly phases: SessionPhases;
  readonly imageCount: number;
}

/** Returns the cycle's sessions, newest first, with one pass over each collection. */
export function buildSessionRows(
  { sessions, rebalancingRecords, images }: PatientRecords,
  cycleId: string,
): SessionRowData[] {
  const getPhases = createPhaseLookup(rebalancingRecords);
  const imageCounts = new Map<string | null, number>();
  for (const { sessionId } of images) {
    imageCounts.set(sessionId, (imageCounts.get(sessionId) ?? 0) + 1);
  }

  return getCycleSessions(sessions, cycleId)
    .map(({ id, patientId, date }, index) => ({
      sessionId: id,
      patientId,
      date,
      sessionNumber: index + 1,
      phases: getPhases(id),
      imageCount: imageCounts.get(id) ?? 0,
    }))
    .reverse();
}

function describePain(
  { preValue, postValue }: MetricComparison,
  t: TFunction<"cycles">,
): string {
  if (preValue !== null && postValue !== null) {
    return t("sessionRow.painChange", { pre: preValue, post: postValue });
  }
  if (preValue !== null) return t("sessionRow.painPre", { value: preValue });
  if (postValue !== null) return t("sessionRow.painPost", { value: postValue });
  return t("sessionRow.noPain");
}

/** Returns a line such as "Pain 5 to 2 · 3 images". */
export function describeSession(
  pain: MetricComparison,
  imageCount: number,
  t: TFunction<"cycles">,
): string {
  return joinDetails([
    describePain(pain, t),
    imageCount > 0 ? t("sessionRow.imageCount", { count: imageCount }) : null,
  ]);
}
