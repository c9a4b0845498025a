import type {
  IncorrectPosture,
  ListItem,
} from "../../../core/records/record-types";
import { getPickerItems, isActiveItem } from "../../lists/domain/list-items";

export interface PostureGroup {
  readonly position: ListItem;
  readonly postures: readonly ListItem[];
}

export function getPostureKey(entry: IncorrectPosture): string {
  return `${entry.positionId}/${entry.postureId}`;
}

function isSamePosture(
  first: IncorrectPosture,
  second: IncorrectPosture,
): boolean {
  return (
    first.positionId === second.positionId &&
    first.postureId === second.postureId
  );
}

export function includesPosture(
  entries: readonly IncorrectPosture[],
  entry: IncorrectPosture,
): boolean {
  return entries.some((candidate) => isSamePosture(candidate, entry));
}

/** Unmarking the last entry gives `[]`, which records a score of 0. */
export function setPostureMarked(
  entries: readonly IncorrectPosture[] | null,
  entry: IncorrectPosture,
  isMarked: boolean,
): IncorrectPosture[] {
  const otherEntries = (entries ?? []).filter(
    (candidate) => !isSamePosture(candidate, entry),
  );
  return isMarked ? [...otherEntries, entry] : otherEntries;
}

/** Is false when the position or the posture of `entry` is archived or deleted. */
export function isActivePosture(
  listItems: readonly ListItem[],
  { positionId, postureId }: IncorrectPosture,
): boolean {
  return [positionId, postureId].every((id) =>
    listItems.some((item) => item.id === id && isActiveItem(item)),
  );
}

function buildGroups(
  listItems: readonly ListItem[],
  entries: readonly IncorrectPosture[],
  isAlwaysListed: (item: ListItem) => boolean,
): PostureGroup[] {
  const positionIds = entries.map((entry) => entry.positionId);
  const postureIds = entries.map((entry) => entry.postureId);
  const postures = getPickerItems(listItems, "posture", postureIds);

  return getPickerItems(listItems, "position", positionIds)
    .map((position) => ({
      position,
      postures: postures.filter(
        (posture) =>
          (isAlwaysListed(position) && isAlwaysListed(posture)) ||
          includesPosture(entries, {
            positionId: position.id,
            postureId: posture.id,
          }),
      ),
    }))
    .filter((group) => group.postures.length > 0);
}

/** Resolves `entries` to list items, archived and deleted ones included, in list order. */
export function groupPosturesByPosition(
  listItems: readonly ListItem[],
  entries: readonly IncorrectPosture[],
): PostureGroup[] {
  return buildGroups(listItems, entries, () => false);
}

/** Returns every active posture under every active position, plus `usedEntries`. */
export function buildPostureChecklist(
  listItems: readonly ListItem[],
  usedEntries: readonly IncorrectPosture[],
): PostureGroup[] {
  return buildGroups(listItems, usedEntries, isActiveItem);
}
