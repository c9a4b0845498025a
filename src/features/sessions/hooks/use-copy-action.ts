import type { Action } from "../../../components/text-button";
import { useShowToast } from "../../../components/toast-provider";

export interface CopyDestination<Item, CurrentItems> {
  /** Null for a test that is not recorded. */
  readonly currentItems: CurrentItems;
  /** Required when the items are objects. */
  readonly getItemKey?: (item: Item) => string;
  readonly saveItems: (
    items: readonly Item[] | CurrentItems,
  ) => Promise<unknown>;
}

interface CopyActionOptions<Item, CurrentItems> extends CopyDestination<
  Item,
  CurrentItems
> {
  readonly label: string;
  /** The text of the toast that offers Undo. */
  readonly message: string;
  readonly sourceItems: readonly Item[] | undefined;
}

function hasSameKeys(first: string[], second: string[]): boolean {
  return (
    first.length === second.length && first.every((key) => second.includes(key))
  );
}

/**
 * Returns the action that replaces `currentItems` with `sourceItems` and offers
 * Undo. Returns undefined when the action would change nothing.
 */
export function useCopyAction<
  Item,
  CurrentItems extends readonly Item[] | null,
>({
  label,
  message,
  sourceItems,
  currentItems,
  getItemKey = String,
  saveItems,
}: CopyActionOptions<Item, CurrentItems>): Action | undefined {
  const showToast = useShowToast();

  if (!sourceItems) return undefined;
  const isAlreadyCopied =
    currentItems !== null &&
    hasSameKeys(sourceItems.map(getItemKey), currentItems.map(getItemKey));
  if (isAlreadyCopied) return undefined;

  return {
    label,
    onPress() {
      showToast({ message, onUndo: () => saveItems(currentItems) });
      return saveItems(sourceItems);
    },
  };
}
