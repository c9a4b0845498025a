import type { Session } from "../../../core/records/record-types";

export function countCycleSessions(
  sessions: readonly Session[],
  cycleId: string,
): number {
  return sessions.filter((session) => session.cycleId === cycleId).length;
}
