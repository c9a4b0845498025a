import { buildListItem } from "../../../../dev/fakes/row-factories";
import type { ListItem } from "../../../core/records/record-types";
import { createI18n } from "../../../i18n/create-i18n";
import { createItemSchema } from "../domain/item-names";

const t = createI18n("en").getFixedT(null, "lists");
const shoulder = buildListItem({ name: "Épaule droite" });
const items = [
  shoulder,
  buildListItem({ name: "Jaw", archived: true }),
  buildListItem({ name: "Toe", deleted: true }),
  buildListItem({ kind: "posture", name: "Forward head" }),
];

function parseName(name: string, renamedItem?: ListItem) {
  return createItemSchema({
    items,
    kind: "bodyArea",
    renamedItem,
    t,
  }).safeParse({ name });
}

test.each(["épaule droite", "EPAULE DROITE", " Epaule   droite "])(
  "%j is a duplicate",
  (name) => {
    expect(parseName(name).error?.issues[0].message).toBe(
      "“Épaule droite” is already in this list.",
    );
  },
);

test("extra spaces are removed", () => {
  expect(parseName("  Upper   back ").data).toEqual({ name: "Upper back" });
});

test.each([
  { name: "   ", code: "too_small" },
  { name: "a".repeat(61), code: "too_big" },
])("a name outside 1 to 60 characters is $code", ({ name, code }) => {
  expect(parseName(name).error?.issues[0].code).toBe(code);
});

test.each([
  {
    description: "of 60 characters after trimming",
    name: ` ${"a".repeat(60)} `,
  },
  { description: "from another list", name: "Forward head" },
  { description: "of a deleted item", name: "Toe" },
  { description: "of an archived item", name: "Jaw" },
])("a name $description can be added", ({ name }) => {
  expect(parseName(name).success).toBe(true);
});

test("an item can change the case of its own name", () => {
  expect(parseName("épaule droite", shoulder).success).toBe(true);
});

test("an item cannot take the name of an archived item", () => {
  expect(parseName("jaw", shoulder).error?.issues[0].message).toBe(
    "“Jaw” is in Archived. Restore it from there, or choose another name.",
  );
});
