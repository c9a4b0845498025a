import type { Action } from "../../../components/text-button";
import { useShowToast } from "../../../components/toast-provider";

interface CopyActionOptions<Item, CurrentItems> {
  readonly label: string;
  /** `message` is the text of the toast that offers Undo. */
  readonly source?: {
    readonly items: readonly Item[];
    readonly message: string;
  };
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
 * Returns the action that replaces `currentItems` with `source.items` and offers
 * Undo. Returns undefined when the action would change nothing.
 */
export function useCopyAction<
  Item,
  CurrentItems extends readonly Item[] | null,
>({
  label,
  source,
  currentItems,
  getItemKey = String,
  saveItems,
}: CopyActionOptions<Item, CurrentItems>): Action | undefined {
  const showToast = useShowToast();

  if (!source) return undefined;
  const isAlreadyCopied =
    currentItems !== null &&
    hasSameKeys(source.items.map(getItemKey), currentItems.map(getItemKey));
  if (isAlreadyCopied) return undefined;

  return {
    label,
    onPress() {
      showToast({
        message: source.message,
        onUndo: () => saveItems(currentItems),
      });
      return saveItems(source.items);
    },
  };
}
