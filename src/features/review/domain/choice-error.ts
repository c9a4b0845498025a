import type { ConflictField } from "../../../core/review/review-items";
import { findNameError } from "../../lists/domain/item-names";
import { isActiveItem } from "../../lists/domain/list-items";
import type { DescriptionContext } from "./description-context";

/** Returns a message if saving `replacements` would repeat a name in a list. */
export function findChoiceError(
  replacements: readonly ConflictField[],
  { recordId, listItems, i18n }: DescriptionContext,
): string | null {
  const currentItem = listItems.find(({ id }) => id === recordId);
  if (!currentItem) return null;

  const changes = Object.fromEntries(
    replacements.map(({ field, discardedValue }) => [field, discardedValue]),
  );
  const chosenItem = { ...currentItem, ...changes };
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
