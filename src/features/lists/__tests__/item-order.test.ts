import fc from "fast-check";

import { buildListItem } from "../../../../dev/fakes/row-factories";
import { getNextOrder, planMove } from "../domain/item-order";
import { getActiveItems } from "../domain/list-items";

function buildItems(orders: number[]) {
  return orders.map((order, index) =>
    buildListItem({ id: `item-${index}`, order }),
  );
}

test("a new item follows archived items too", () => {
  const items = [
    buildListItem({ order: 1024 }),
    buildListItem({ order: 2048, archived: true }),
  ];

  expect(getNextOrder(items, "bodyArea")).toBe(3072);
});

test.each([
  { sourceIndex: 2, targetIndex: 0, order: 512 },
  { sourceIndex: 2, targetIndex: 1, order: 1536 },
  { sourceIndex: 0, targetIndex: 2, order: 4096 },
])(
  "a move from $sourceIndex to $targetIndex changes one row",
  ({ sourceIndex, targetIndex, order }) => {
    const items = buildItems([1024, 2048, 3072]);

    expect(planMove(items, items[sourceIndex], targetIndex)).toEqual([
      { id: `item-${sourceIndex}`, order },
    ]);
  },
);

test("a move to the same index changes nothing", () => {
  const items = buildItems([0, 1, 2]);

  expect(planMove(items, items[1], 1)).toEqual([]);
});

test("a move between adjacent orders renumbers the list", () => {
  const items = buildItems([0, 1, 2]);

  expect(planMove(items, items[2], 1)).toEqual([
    { id: "item-0", order: 1024 },
    { id: "item-2", order: 2048 },
    { id: "item-1", order: 3072 },
  ]);
});

test("any move puts the item at the target index and keeps the others in order", () => {
  const orders = fc.array(fc.nat(12), { minLength: 1, maxLength: 8 });

  fc.assert(
    fc.property(orders, fc.nat(), fc.nat(), (values, source, target) => {
      const items = getActiveItems(buildItems(values), "bodyArea");
      const item = items[source % items.length];
      const targetIndex = target % items.length;
      const expectedIds = items
        .map(({ id }) => id)
        .filter((id) => id !== item.id);
      expectedIds.splice(targetIndex, 0, item.id);

      const changes = planMove(items, item, targetIndex);

      const savedItems = items.map((row) => ({
        ...row,
        ...changes.find(({ id }) => id === row.id),
      }));
      expect(
        getActiveItems(savedItems, "bodyArea").map(({ id }) => id),
      ).toEqual(expectedIds);
    }),
    { seed: 1 },
  );
});
