import type { Cycle, ListItem } from "../../../core/records/record-types";
import { MISSING_VALUE } from "../../../i18n/formatter";

/** Names the cycle's body areas in the order in which they were chosen: "Lumbar, Pelvis". */
export function formatCycleTitle(
  { bodyAreaIds }: Pick<Cycle, "bodyAreaIds">,
  listItems: readonly ListItem[],
): string {
  const names = bodyAreaIds.flatMap(
    (id) => listItems.find((item) => item.id === id)?.name ?? [],
  );
  return names.join(", ") || MISSING_VALUE;
}
