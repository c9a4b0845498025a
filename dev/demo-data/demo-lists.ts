import type { ListItem } from "../../src/core/api/generated/types.gen";
import { getStandardListItemId } from "../../src/core/records/record-ids";
import { buildListItem } from "../fakes/row-factories";

/** The therapist's own posture: archived, but still named by older sessions. */
const ARCHIVED_POSTURE = "Locked knees";

const ITEM_NAMES = {
  position: [
    "Standing, arms closed",
    "Standing, arms open",
    "Seated, arms closed",
    "Seated, arms open",
  ],
  posture: [
    "Forward head",
    "Head tilted or turned",
    "Raised shoulders",
    "Rounded shoulders",
    "Chest held in inspiration",
    "Rounded upper back",
    "Arched lower back",
    "Tilted pelvis",
    "Knees bent or misaligned",
    "Feet rolled in or out",
    ARCHIVED_POSTURE,
  ],
  bodyArea: [
    "Head and jaw",
    "Cervical",
    "Thoracic",
    "Lumbar",
    "Whole spine",
    "Chest and breathing",
    "Shoulder",
    "Elbow",
    "Wrist and hand",
    "Pelvis",
    "Hip",
    "Knee",
    "Ankle and foot",
  ],
} as const;

export type ItemName<Kind extends ListItem["kind"]> =
  (typeof ITEM_NAMES)[Kind][number];

/** Returns the id that "Load standard GPR lists" gives the item, so that loading them adds no duplicate. */
export function getListItemId<Kind extends ListItem["kind"]>(
  kind: Kind,
  name: ItemName<Kind>,
): string {
  const slug = name.toLowerCase().replace(/[^a-z]+/g, "-");
  return getStandardListItemId(`${kind}:${slug}`);
}

export function buildDemoListItems(): ListItem[] {
  return (["position", "posture", "bodyArea"] as const).flatMap((kind) =>
    ITEM_NAMES[kind].map((name, order) =>
      buildListItem({
        id: getListItemId(kind, name),
        kind,
        name,
        order,
        archived: name === ARCHIVED_POSTURE,
      }),
    ),
  );
}
