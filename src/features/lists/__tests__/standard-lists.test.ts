import { buildListItem } from "../../../../dev/fakes/row-factories";
import { getStandardListItemId } from "../../../core/records/record-ids";
import { createI18n } from "../../../i18n/create-i18n";
import { findMissingStandardItems } from "../domain/missing-standard-items";
import { getStandardItems } from "../domain/standard-lists";

const t = createI18n("en").getFixedT(null, "lists");
const hip = { id: "standard-hip", kind: "bodyArea", name: "Hip" } as const;
const knee = { id: "standard-knee", kind: "bodyArea", name: "Knee" } as const;

test("a standard item's id derives from its kind and slug", () => {
  expect(getStandardItems("position", t)[0]).toEqual({
    id: getStandardListItemId("position:standing-arms-closed"),
    kind: "position",
    name: "Standing, arms closed",
  });
});

test("missing items follow the existing ones", () => {
  const items = [buildListItem({ name: "Jaw", order: 1024 })];

  expect(findMissingStandardItems(items, [hip, knee])).toMatchObject([
    { id: "standard-hip", order: 2048 },
    { id: "standard-knee", order: 3072 },
  ]);
});

test("a name that exists is skipped", () => {
  expect(
    findMissingStandardItems([buildListItem({ name: "HIP" })], [hip]),
  ).toEqual([]);
});

test("a renamed standard item is left alone", () => {
  expect(
    findMissingStandardItems([buildListItem({ ...hip, name: "Coxa" })], [hip]),
  ).toEqual([]);
});

test("a deleted standard item is restored with its own name and order", () => {
  const items = [
    buildListItem({ ...hip, name: "Coxa", order: 7, deleted: true }),
  ];

  expect(findMissingStandardItems(items, [hip])).toMatchObject([
    { id: "standard-hip", name: "Coxa", order: 7, deleted: false },
  ]);
});

test("an archived item with a standard name is restored instead of a new one", () => {
  const items = [buildListItem({ id: "own-hip", name: "hip", archived: true })];

  expect(findMissingStandardItems(items, [hip])).toMatchObject([
    { id: "own-hip", archived: false },
  ]);
});

test("a deleted standard item stays deleted when another item has its name", () => {
  const items = [
    buildListItem({ ...hip, name: "Coxa", deleted: true }),
    buildListItem({ name: "Coxa" }),
  ];

  expect(findMissingStandardItems(items, [hip])).toEqual([]);
});

test("a restored item that has another standard name is not duplicated", () => {
  const items = [buildListItem({ ...hip, name: "Knee", deleted: true })];

  expect(findMissingStandardItems(items, [hip, knee])).toMatchObject([
    { id: "standard-hip", name: "Knee" },
  ]);
});
