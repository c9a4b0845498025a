import { buildListItem } from "../../../../dev/fakes/row-factories";
import {
  getActiveItems,
  getArchivedItems,
  getItemName,
  getItemNames,
  getPickerItems,
} from "../domain/list-items";

const knee = buildListItem({ name: "Knee", order: 4 });
const hip = buildListItem({ name: "Hip", order: 1 });
const archivedJaw = buildListItem({ name: "Jaw", order: 2, archived: true });
const deletedToe = buildListItem({ name: "Toe", order: 3, deleted: true });
const posture = buildListItem({ kind: "posture", name: "Forward head" });
const items = [knee, hip, archivedJaw, deletedToe, posture];

test("active items are those of one kind, in order", () => {
  expect(getActiveItems(items, "bodyArea")).toEqual([hip, knee]);
});

test("items with the same order sort by id", () => {
  const first = buildListItem({ id: "a", order: 1 });
  const second = buildListItem({ id: "b", order: 1 });

  expect(getActiveItems([second, first], "bodyArea")).toEqual([first, second]);
});

test("a picker also offers the inactive items that the record uses", () => {
  expect(getPickerItems(items, "bodyArea", [archivedJaw.id])).toEqual([
    hip,
    archivedJaw,
    knee,
  ]);
});

test("archived items exclude deleted ones", () => {
  expect(getArchivedItems(items, "bodyArea")).toEqual([archivedJaw]);
});

test("names resolve for archived and deleted items", () => {
  expect(getItemNames(items, [deletedToe.id, archivedJaw.id])).toEqual([
    "Jaw",
    "Toe",
  ]);
});

test("an unknown id has no name", () => {
  expect(getItemName(items, "unknown")).toBeNull();
});
