import type { PatientRecords } from "../../../core/records/record-types";
import { getEarlierSessions } from "../../sessions/domain/session-order";
import { getMetricValue, type Metric } from "./compare-phases";
import {
  createPhaseLookup,
  PHASES,
  type PhaseTarget,
  type SessionPhases,
} from "./session-phases";

export interface ReferencePhases extends SessionPhases {
  readonly date: string;
}

/**
 * Returns the earlier records to show or copy while `target` is filled in: for
 * Post, its own Pre, and for Pre, the cycle's last session that recorded `metric`.
 */
export function findReferencePhases(
  {
    sessions,
    rebalancingRecords,
  }: Pick<PatientRecords, "sessions" | "rebalancingRecords">,
  target: PhaseTarget,
  metric: Metric,
): ReferencePhases | undefined {
  const session = sessions.find(({ id }) => id === target.sessionId);
  if (!session) return undefined;

  const getPhases = createPhaseLookup(rebalancingRecords);
  const candidates: ReferencePhases[] =
    target.phase === "post"
      ? [{ ...getPhases(session.id), post: null, date: session.date }]
      : getEarlierSessions(sessions, session).map(({ id, date }) => ({
          ...getPhases(id),
          date,
        }));
  // Postures are copied from Pre alone, whereas a hint shows both phases.
  const usedPhases = metric === "tests" ? (["pre"] as const) : PHASES;
  return candidates.find((candidate) =>
    usedPhases.some(
      (phase) => getMetricValue(candidate[phase], metric) !== null,
    ),
  );
}
