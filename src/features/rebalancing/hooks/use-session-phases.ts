import { usePatientSelector } from "../../../core/records/record-hooks";
import {
  EMPTY_PHASES,
  findSessionPhases,
  type PhaseTarget,
  type SessionPhases,
} from "../domain/session-phases";

export type SessionKey = Pick<PhaseTarget, "patientId" | "sessionId">;

/** Re-renders only when the result of `select` changes by shallow comparison. */
export function useSessionPhases<Selection>(
  { patientId, sessionId }: SessionKey,
  select: (phases: SessionPhases) => Selection,
): Selection {
  const selection = usePatientSelector(patientId, ({ rebalancingRecords }) =>
    select(findSessionPhases(rebalancingRecords, sessionId)),
  );
  return selection === undefined ? select(EMPTY_PHASES) : selection;
}
