import { buildCycle } from "../../../../dev/fakes/row-factories";
import {
  findNewestOpenCycle,
  sortCyclesNewestFirst,
} from "../domain/cycle-order";

test("cycles sort by start date, newest first", () => {
  const january = buildCycle({ startDate: "2027-01-02" });
  const december = buildCycle({ startDate: "2026-12-30" });

  expect(sortCyclesNewestFirst([december, january])).toEqual([
    january,
    december,
  ]);
});

test("of two cycles with one start date, the one created later comes first", () => {
  const earlierCycle = buildCycle();
  const laterCycle = buildCycle();

  expect(sortCyclesNewestFirst([earlierCycle, laterCycle])).toEqual([
    laterCycle,
    earlierCycle,
  ]);
});

test("the newest open cycle can be older than a closed one", () => {
  const openCycle = buildCycle({ startDate: "2026-03-01" });
  const closedCycle = buildCycle({ startDate: "2026-09-01", status: "closed" });

  expect(findNewestOpenCycle([closedCycle, openCycle])).toBe(openCycle);
});
