import type { ListItem } from "../../../core/records/record-types";
import { findItemByName } from "./item-names";
import { getNextOrder } from "./item-order";
import { getActiveItems, getArchivedItems } from "./list-items";
import type { StandardItem } from "./standard-lists";

/** Returns the row that would provide `standardItem`, or null if its list already does. */
function findMissingItem(
  items: readonly ListItem[],
  standardItem: StandardItem,
): ListItem | null {
  const { id, kind, name } = standardItem;
  const storedItem =
    findItemByName(getArchivedItems(items, kind), name) ??
    items.find((item) => item.id === id);
  const row = storedItem ?? {
    ...standardItem,
    order: getNextOrder(items, kind),
  };

  const activeItems = getActiveItems(items, kind);
  const isListed =
    activeItems.some((item) => item.id === id) ||
    findItemByName(activeItems, name) ||
    findItemByName(activeItems, row.name);
  return isListed ? null : { ...row, archived: false, deleted: false };
}

/**
 * Returns the rows to save so that the lists offer `standardItems`. A stored
 * row keeps its name and order, and no row repeats a listed name.
 */
export function findMissingStandardItems(
  items: readonly ListItem[],
  standardItems: readonly StandardItem[],
): ListItem[] {
  const missingItems: ListItem[] = [];
  for (const standardItem of standardItems) {
    const item = findMissingItem([...items, ...missingItems], standardItem);
    if (item) missingItems.push(item);
  }
  return missingItems;
}
