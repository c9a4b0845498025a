import type { TFunction } from "i18next";

import { getStandardListItemId } from "../../../core/records/record-ids";
import type { ListItem, ListKind } from "../../../core/records/record-types";

// Stored ids derive from these slugs, so a slug must not change when its label does.
const STANDARD_SLUGS = {
  position: [
    "standing-arms-closed",
    "standing-arms-open",
    "seated-arms-closed",
    "seated-arms-open",
  ],
  posture: [
    "forward-head",
    "head-tilted-or-turned",
    "raised-shoulders",
    "rounded-shoulders",
    "chest-held-in-inspiration",
    "rounded-upper-back",
    "arched-lower-back",
    "tilted-pelvis",
    "knees-bent-or-misaligned",
    "feet-rolled-in-or-out",
  ],
  bodyArea: [
    "head-and-jaw",
    "cervical",
    "thoracic",
    "lumbar",
    "whole-spine",
    "chest-and-breathing",
    "shoulder",
    "elbow",
    "wrist-and-hand",
    "pelvis",
    "hip",
    "knee",
    "ankle-and-foot",
  ],
} as const satisfies Record<ListKind, readonly string[]>;

export type StandardItem = Pick<ListItem, "id" | "kind" | "name">;

function getStandardId(kind: ListKind, slug: string): string {
  return getStandardListItemId(`${kind}:${slug}`);
}

/** In the order of posture families 1 to 4. */
export const STANDARD_POSITION_IDS: readonly string[] =
  STANDARD_SLUGS.position.map((slug) => getStandardId("position", slug));

/** Returns the standard items of `kind` in order, named in the language of `t`. */
export function getStandardItems(
  kind: ListKind,
  t: TFunction<"lists">,
): StandardItem[] {
  return STANDARD_SLUGS[kind].map((slug) => ({
    id: getStandardId(kind, slug),
    kind,
    name: t(`standard.names.${slug}`),
  }));
}
