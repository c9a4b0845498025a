import { buildSession } from "../../../../dev/fakes/row-factories";
import {
  getCycleSessions,
  getEarlierSessions,
  getSessionNumber,
} from "../domain/session-order";

const januarySession = buildSession({
  id: "a",
  cycleId: "lumbar",
  date: "2027-01-02",
});
const sessions = [
  januarySession,
  buildSession({ id: "b", cycleId: "lumbar", date: "2027-01-09" }),
  buildSession({ id: "c", cycleId: "cervical", date: "2026-12-20" }),
  buildSession({ id: "d", cycleId: "lumbar", date: "2026-12-26" }),
  buildSession({ id: "e", cycleId: "lumbar", date: "2026-11-21" }),
];

function getIds(rows) {
  return rows.map(({ id }) => id);
}

test("a cycle's sessions are in date order across the end of a year", () => {
  expect(getIds(getCycleSessions(sessions, "lumbar"))).toEqual([
    "e",
    "d",
    "a",
    "b",
  ]);
});

test("sessions of one day are in creation order", () => {
  const sameDaySessions = [{ ...januarySession, id: "z" }, januarySession];

  expect(getIds(getCycleSessions(sameDaySessions, "lumbar"))).toEqual([
    "a",
    "z",
  ]);
});

test("earlier sessions belong to the same cycle, newest first", () => {
  expect(getIds(getEarlierSessions(sessions, januarySession))).toEqual([
    "d",
    "e",
  ]);
});

test("a session is numbered within its cycle", () => {
  expect(getSessionNumber(sessions, januarySession)).toBe(3);
});
