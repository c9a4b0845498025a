import type { ListItem } from "../../../core/records/record-types";
import { normalizeText } from "../../../i18n/text";

export const ITEM_NAME_MAX_LENGTH = 60;

/** Ignores letter case, accents and extra spaces. */
export function findItemByName<Item extends Pick<ListItem, "name">>(
  items: readonly Item[],
  name: string,
): Item | undefined {
  const normalizedName = normalizeText(name);
  return items.find((item) => normalizeText(item.name) === normalizedName);
}
