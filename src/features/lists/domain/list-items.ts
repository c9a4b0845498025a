import type { ListItem, ListKind } from "../../../core/records/record-types";
import type { RecordTarget } from "../../../core/records/record-writes";

export const LIST_KINDS: readonly ListKind[] = [
  "position",
  "posture",
  "bodyArea",
];

/** Two devices can assign the same `order`, so the id breaks ties. */
function compareItems(first: ListItem, second: ListItem): number {
  return first.order - second.order || (first.id < second.id ? -1 : 1);
}

export function isActiveItem(item: ListItem): boolean {
  return !item.archived && !item.deleted;
}

/** Returns the active items of `kind` and those in `usedIds`, in list order. */
export function getPickerItems(
  items: readonly ListItem[],
  kind: ListKind,
  usedIds: readonly string[],
): ListItem[] {
  return items
    .filter(
      (item) =>
        item.kind === kind && (isActiveItem(item) || usedIds.includes(item.id)),
    )
    .sort(compareItems);
}

/** Returns the items of `kind` that are neither archived nor deleted, in list order. */
export function getActiveItems(
  items: readonly ListItem[],
  kind: ListKind,
): ListItem[] {
  return getPickerItems(items, kind, []);
}

export function getArchivedItems(
  items: readonly ListItem[],
  kind: ListKind,
): ListItem[] {
  return items
    .filter((item) => item.kind === kind && item.archived && !item.deleted)
    .sort(compareItems);
}

/** Resolves archived and deleted items too. Returns null for an item that has not synced yet. */
export function getItemName(
  items: readonly ListItem[],
  itemId: string,
): string | null {
  return items.find((item) => item.id === itemId)?.name ?? null;
}

/** Returns names in list order, archived and deleted items included. Unknown ids are omitted. */
export function getItemNames(
  items: readonly ListItem[],
  itemIds: readonly string[],
): string[] {
  return items
    .filter((item) => itemIds.includes(item.id))
    .sort(compareItems)
    .map((item) => item.name);
}

export function getItemTarget(id: string): RecordTarget<"list-items"> {
  return { collection: "list-items", id };
}
