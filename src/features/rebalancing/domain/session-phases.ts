import { isPhaseRecorded } from "../../../core/records/patient-index";
import type {
  Phase,
  RebalancingRecord,
} from "../../../core/records/record-types";
import type { RecordTarget } from "../../../core/records/record-writes";

export type PhaseTarget = RecordTarget<"rebalancing-records">;

export const PHASES: readonly Phase[] = ["pre", "post"];

/** A row can hold no measurement, for example after it was cleared. See `hasPhase`. */
export type SessionPhases = Readonly<Record<Phase, RebalancingRecord | null>>;

export const EMPTY_PHASES: SessionPhases = { pre: null, post: null };

function findPhaseRecord(
  records: readonly RebalancingRecord[],
  sessionId: string,
  phase: Phase,
): RebalancingRecord | null {
  return (
    records.find(
      (record) => record.sessionId === sessionId && record.phase === phase,
    ) ?? null
  );
}

export function findSessionPhases(
  records: readonly RebalancingRecord[],
  sessionId: string,
): SessionPhases {
  return {
    pre: findPhaseRecord(records, sessionId, "pre"),
    post: findPhaseRecord(records, sessionId, "post"),
  };
}

/** Indexes `records` once, for callers that look up many sessions. */
export function createPhaseLookup(
  records: readonly RebalancingRecord[],
): (sessionId: string) => SessionPhases {
  const phasesBySessionId = new Map<string, SessionPhases>();
  function getPhases(sessionId: string): SessionPhases {
    return phasesBySessionId.get(sessionId) ?? EMPTY_PHASES;
  }
  for (const record of records) {
    phasesBySessionId.set(record.sessionId, {
      ...getPhases(record.sessionId),
      [record.phase]: record,
    });
  }
  return getPhases;
}

export function hasPhase(phases: SessionPhases, phase: Phase): boolean {
  const record = phases[phase];
  return record !== null && isPhaseRecorded(record);
}

export function hasBothPhases(phases: SessionPhases): boolean {
  return PHASES.every((phase) => hasPhase(phases, phase));
}
