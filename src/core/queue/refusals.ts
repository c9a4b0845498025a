import {
  findChangedFields,
  flattenFields,
  pickFields,
} from "../records/fields";
import { getParentId } from "../records/record-set";
import {
  removeEntries,
  type EntryIdentity,
  type PutEntry,
  type QueueEntry,
  type QueueLists,
  type Refusal,
  type RefusedEntry,
} from "./queue-entry";

type RefusedPut = RefusedEntry & PutEntry;

/** Whether the user made `later` while seeing every value that `earlier` had set. */
function isContinuation(earlier: PutEntry, later: PutEntry): boolean {
  const earlierValues = pickFields(
    earlier.row,
    Object.keys(earlier.baseValues),
  );
  const displayedValues = { ...flattenFields(later.row), ...later.baseValues };
  return findChangedFields(earlierValues, displayedValues).length === 0;
}

/** Finds the refused edit of the same record that `entry` continues. */
export function findContinuedRefusal(
  { refused }: QueueLists,
  entry: PutEntry,
): RefusedPut | undefined {
  if (entry.cachedServerUpdatedAt !== undefined) return undefined;
  return refused
    .filter((candidate) => candidate.method === "put")
    .find(
      (candidate) =>
        candidate.recordId === entry.recordId &&
        candidate.cachedServerUpdatedAt === undefined &&
        isContinuation(candidate, entry),
    );
}

export function combineEdits(earlier: PutEntry, later: PutEntry): PutEntry {
  return {
    ...later,
    baseValues: { ...later.baseValues, ...earlier.baseValues },
  };
}

function isChildOf(entry: QueueEntry, parent: QueueEntry): boolean {
  return (
    entry.method !== "delete" && getParentId(entry.row) === parent.recordId
  );
}

/** Moves `entry` to the review list, where successive edits of a record form one item. */
export function refuseEntry(
  lists: QueueLists,
  entry: QueueEntry,
  refusal: Refusal,
): QueueLists {
  // The server cannot know that a parent which it never stored was under a deleted row.
  const deletedParent = lists.refused.find(
    (parent) => parent.refusal.reason === "deleted" && isChildOf(entry, parent),
  );
  const earlier =
    entry.method === "put" ? findContinuedRefusal(lists, entry) : undefined;
  const combinedEntry =
    earlier && entry.method === "put" ? combineEdits(earlier, entry) : entry;
  const remaining = removeEntries(
    lists,
    ({ id }) => id === entry.id || id === earlier?.id,
  );
  return {
    ...remaining,
    refused: [
      ...remaining.refused,
      { ...combinedEntry, refusal: deletedParent?.refusal ?? refusal },
    ],
  };
}

/** Requeues `entry`, then its refused descendants. */
export function requeueEntry(
  lists: QueueLists,
  entry: RefusedEntry,
  createIdentity: () => EntryIdentity,
): QueueLists {
  const { refusal, indexEntry, ...content } = entry;
  const queuedEntry = { ...content, ...createIdentity() };
  const remaining = removeEntries(lists, ({ id }) => id === entry.id);
  const requeuedLists =
    queuedEntry.method === "upload"
      ? { ...remaining, uploads: [...remaining.uploads, queuedEntry] }
      : { ...remaining, writes: [...remaining.writes, queuedEntry] };
  return remaining.refused
    .filter(
      (child) => child.refusal.reason === "invalid" && isChildOf(child, entry),
    )
    .reduce<QueueLists>(
      (result, child) => requeueEntry(result, child, createIdentity),
      requeuedLists,
    );
}
