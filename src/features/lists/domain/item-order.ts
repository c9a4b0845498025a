import type { ListItem, ListKind } from "../../../core/records/record-types";

/** The gap between neighbours, which lets most moves change one row. */
const ORDER_STEP = 1024;

type OrderChange = Pick<ListItem, "id" | "order">;

/** Returns the `order` that follows every item of `kind`. */
export function getNextOrder(
  items: readonly ListItem[],
  kind: ListKind,
): number {
  const orders = items
    .filter((item) => item.kind === kind)
    .map((item) => item.order);
  return Math.max(0, ...orders) + ORDER_STEP;
}

/**
 * Moves `item` to `targetIndex` of `orderedItems`. Changes that item alone,
 * unless no integer lies between its new neighbours: then renumbers the list.
 */
export function planMove(
  orderedItems: readonly ListItem[],
  item: ListItem,
  targetIndex: number,
): OrderChange[] {
  if (orderedItems[targetIndex]?.id === item.id) return [];

  const movedItems = orderedItems.filter(({ id }) => id !== item.id);
  movedItems.splice(targetIndex, 0, item);
  const lowerBound = movedItems[targetIndex - 1]?.order ?? 0;
  const upperBound =
    movedItems[targetIndex + 1]?.order ?? lowerBound + 2 * ORDER_STEP;
  const midpoint = Math.floor((lowerBound + upperBound) / 2);

  if (midpoint > lowerBound) return [{ id: item.id, order: midpoint }];
  return movedItems.map(({ id }, index) => ({
    id,
    order: (index + 1) * ORDER_STEP,
  }));
}
