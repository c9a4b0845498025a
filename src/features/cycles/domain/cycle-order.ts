import type { Cycle } from "../../../core/records/record-types";

/** Ids sort in creation order, which settles equal start dates. */
function compareNewestFirst(first: Cycle, second: Cycle): number {
  const field = first.startDate === second.startDate ? "id" : "startDate";
  return first[field] < second[field] ? 1 : -1;
}

export function sortCyclesNewestFirst(cycles: readonly Cycle[]): Cycle[] {
  return [...cycles].sort(compareNewestFirst);
}

export function findNewestOpenCycle(
  cycles: readonly Cycle[],
): Cycle | undefined {
  return sortCyclesNewestFirst(cycles).find(({ status }) => status === "open");
}
