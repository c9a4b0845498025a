import { useTranslation } from "react-i18next";

import type { Action } from "../../../components/text-button";
import { useShowToast } from "../../../components/toast-provider";
import { useFormatter } from "../../../i18n/use-formatter";

interface SameAsLastOptions<Item, CurrentItems> {
  /** The marks of an earlier session, and that session's date. */
  readonly source:
    { readonly date: string; readonly items: readonly Item[] } | undefined;
  /** Null for a test that is not recorded. */
  readonly currentItems: CurrentItems;
  /** Required when the items are objects. */
  readonly getItemKey?: (item: Item) => string;
  readonly saveItems: (
    items: readonly Item[] | CurrentItems,
  ) => Promise<unknown>;
}

function hasSameKeys(first: string[], second: string[]): boolean {
  return (
    first.length === second.length && first.every((key) => second.includes(key))
  );
}

/**
 * Returns the action that replaces `currentItems` with those of `source` and
 * offers Undo. Returns undefined when the action would change nothing.
 */
export function useSameAsLast<
  Item,
  CurrentItems extends readonly Item[] | null,
>({
  source,
  currentItems,
  getItemKey = String,
  saveItems,
}: SameAsLastOptions<Item, CurrentItems>): Action | undefined {
  const { t } = useTranslation("sessions");
  const { formatDate } = useFormatter();
  const showToast = useShowToast();

  if (!source) return undefined;
  const isAlreadyCopied =
    currentItems !== null &&
    hasSameKeys(source.items.map(getItemKey), currentItems.map(getItemKey));
  if (isAlreadyCopied) return undefined;

  const outcome = currentItems?.length ? "replaced" : "copied";
  return {
    label: t("sameAsLast.action"),
    onPress() {
      showToast({
        message: t(`sameAsLast.${outcome}`, { date: formatDate(source.date) }),
        onUndo: () => saveItems(currentItems),
      });
      return saveItems(source.items);
    },
  };
}
