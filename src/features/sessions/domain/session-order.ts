import type { Session } from "../../../core/records/record-types";

/** Ids sort in creation order, which settles equal dates. */
function compareOldestFirst(first: Session, second: Session): number {
  const field = first.date === second.date ? "id" : "date";
  return first[field] < second[field] ? -1 : 1;
}

/** Returns the sessions of `cycleId`, oldest first. */
export function getCycleSessions(
  sessions: readonly Session[],
  cycleId: string,
): Session[] {
  return sessions
    .filter((session) => session.cycleId === cycleId)
    .sort(compareOldestFirst);
}

/** Returns the sessions that precede `session` in its cycle, newest first. */
export function getEarlierSessions(
  sessions: readonly Session[],
  session: Session,
): Session[] {
  return getCycleSessions(sessions, session.cycleId)
    .filter((candidate) => compareOldestFirst(candidate, session) < 0)
    .reverse();
}

/** Counts from 1 within the cycle. */
export function getSessionNumber(
  sessions: readonly Session[],
  session: Session,
): number {
  return getEarlierSessions(sessions, session).length + 1;
}
