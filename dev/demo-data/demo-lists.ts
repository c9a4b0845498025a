import type { ListItem } from "../../src/core/api/generated/types.gen";
import { getStandardListItemId } from "../../src/core/records/record-ids";
import { getStandardItems } from "../../src/features/lists/domain/standard-lists";
import { createI18n } from "../../src/i18n/create-i18n";
import type { lists } from "../../src/i18n/locales/en/lists";
import { buildListItem } from "../fakes/row-factories";

/** The therapist's own posture: archived, but still named by older sessions. */
const ARCHIVED_POSTURE = "Locked knees";

type StandardNames = typeof lists.standard.names;

export type ItemName =
  StandardNames[keyof StandardNames] | typeof ARCHIVED_POSTURE;

const t = createI18n("en").getFixedT(null, "lists");

function buildStandardItems(kind: ListItem["kind"]): ListItem[] {
  return getStandardItems(kind, t).map((item, order) =>
    buildListItem({ ...item, order }),
  );
}

const STANDARD_POSTURES = buildStandardItems("posture");

export const DEMO_LIST_ITEMS: readonly ListItem[] = [
  ...buildStandardItems("position"),
  ...buildStandardItems("bodyArea"),
  ...STANDARD_POSTURES,
  buildListItem({
    id: getStandardListItemId("posture:locked-knees"),
    kind: "posture",
    name: ARCHIVED_POSTURE,
    order: STANDARD_POSTURES.length,
    archived: true,
  }),
];

export function getListItemId(kind: ListItem["kind"], name: ItemName): string {
  const listItem = DEMO_LIST_ITEMS.find(
    (item) => item.kind === kind && item.name === name,
  );
  if (!listItem) throw new Error(`name must be of kind ${kind}, got ${name}`);
  return listItem.id;
}
