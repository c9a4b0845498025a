import type { ConflictItem } from "../../../core/review/review-items";
import { findNameError } from "../../lists/domain/item-names";
import { isActiveItem } from "../../lists/domain/list-items";
import type { DescriptionContext } from "./description-context";

/** Returns a message if the discarded values of `restoredFields` would repeat a name in a list. */
export function findChoiceError(
  { recordId, fields }: Pick<ConflictItem, "recordId" | "fields">,
  restoredFields: readonly string[],
  { listItems, i18n }: DescriptionContext,
): string | null {
  const currentItem = listItems.find(({ id }) => id === recordId);
  if (!currentItem) return null;

  const restoredEntries = fields
    .filter(({ field }) => restoredFields.includes(field))
    .map(({ field, discardedValue }) => [field, discardedValue] as const);
  const chosenItem = { ...currentItem, ...Object.fromEntries(restoredEntries) };
  const isRenamed = chosenItem.name !== currentItem.name && !chosenItem.deleted;
  const isReactivated = isActiveItem(chosenItem) && !isActiveItem(currentItem);
  if (!isRenamed && !isReactivated) return null;

  return findNameError(chosenItem.name, {
    items: listItems,
    kind: currentItem.kind,
    renamedItem: currentItem,
    t: i18n.getFixedT(null, "lists"),
  });
}
