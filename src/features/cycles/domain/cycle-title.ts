import type { Cycle, ListItem } from "../../../core/records/record-types";
import { MISSING_VALUE } from "../../../i18n/formatter";
import { getItemNames } from "../../lists/domain/list-items";

/** Names the cycle's body areas, such as "Lumbar, Pelvis". */
export function formatCycleTitle(
  { bodyAreaIds }: Pick<Cycle, "bodyAreaIds">,
  listItems: readonly ListItem[],
): string {
  return getItemNames(listItems, bodyAreaIds).join(", ") || MISSING_VALUE;
}
