import type { TFunction } from "i18next";
import { z } from "zod";

import type { ListItem, ListKind } from "../../../core/records/record-types";
import { normalizeText } from "../../../i18n/text";
import { getActiveItems, getArchivedItems } from "./list-items";

export const ITEM_NAME_MAX_LENGTH = 60;

interface ItemFormValues {
  readonly name: string;
}

interface NameContext {
  readonly items: readonly ListItem[];
  readonly kind: ListKind;
  /** Undefined when an item is being added. */
  readonly renamedItem?: ListItem;
  readonly t: TFunction<"lists">;
}

/** Ignores letter case, accents and extra spaces. */
export function findItemByName(
  items: readonly ListItem[],
  name: string,
): ListItem | undefined {
  const normalizedName = normalizeText(name);
  return items.find((item) => normalizeText(item.name) === normalizedName);
}

export function findNameError(
  name: string,
  { items, kind, renamedItem, t }: NameContext,
): string | null {
  const otherItems = items.filter((item) => item.id !== renamedItem?.id);
  const activeItem = findItemByName(getActiveItems(otherItems, kind), name);
  if (activeItem) return t("item.duplicateName", { name: activeItem.name });

  // Adding an archived name restores that item, so only a rename can collide with it.
  const archivedItem = findItemByName(getArchivedItems(otherItems, kind), name);
  return renamedItem && archivedItem
    ? t("item.archivedName", { name: archivedItem.name })
    : null;
}

export function createItemSchema(
  context: NameContext,
): z.ZodType<ItemFormValues, ItemFormValues> {
  return z.object({
    name: z
      .string()
      .overwrite((name) => name.replace(/\s+/g, " ").trim())
      .min(1)
      .max(ITEM_NAME_MAX_LENGTH)
      .superRefine((name, refinement) => {
        const message = findNameError(name, context);
        if (message) refinement.addIssue({ code: "custom", message });
      }),
  });
}
