import { z } from "zod";

import { zCycle } from "../../../core/api/generated/zod.gen";
import { EMPTY_VALUES } from "../../../core/records/empty-values";
import type { Cycle } from "../../../core/records/record-types";

export const cycleFormSchema = z.object({
  startDate: zCycle.shape.startDate,
  bodyAreaIds: zCycle.shape.bodyAreaIds.min(1),
  historyText: zCycle.shape.historyText,
  status: zCycle.shape.status,
});

export type CycleFormValues = z.infer<typeof cycleFormSchema>;

/** A new cycle starts `today`. */
export function buildCycleFormValues(
  cycle: Cycle | undefined,
  today: string,
): CycleFormValues {
  const { bodyAreaIds, historyText, status } = cycle ?? EMPTY_VALUES.cycles;
  return {
    startDate: cycle?.startDate ?? today,
    bodyAreaIds: [...bodyAreaIds],
    historyText,
    status,
  };
}
