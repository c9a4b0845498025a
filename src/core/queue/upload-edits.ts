import { assignFields, pickFields } from "../records/fields";
import { replacesUnseenValue } from "./apply-entries";
import {
  removeEntries,
  type PutEntry,
  type QueueEntry,
  type QueueLists,
  type UploadEntry,
} from "./queue-entry";
import { refuseEntry } from "./refusals";

/** Finds the pending or refused upload of the image `imageId`. */
export function findUpload(
  { uploads, refused }: QueueLists,
  imageId: string,
): UploadEntry | undefined {
  return [...uploads, ...refused]
    .filter((entry) => entry.method === "upload")
    .find((entry) => entry.recordId === imageId);
}

/**
 * Moves `edit` into `upload`, because the server refuses edits of an image that
 * it lacks. This bypasses the server's merge, so an edit that would replace a
 * value other than its base value goes to review.
 */
export function mergeEditIntoUpload(
  lists: QueueLists,
  edit: PutEntry,
  upload: UploadEntry,
): QueueLists {
  if (replacesUnseenValue(edit, upload.row)) {
    return refuseEntry(lists, edit, { reason: "outdated", detail: null });
  }
  const changes = pickFields(edit.row, Object.keys(edit.baseValues));

  function applyChanges<Entry extends QueueEntry>(entry: Entry): Entry {
    return entry.id === upload.id
      ? {
          ...entry,
          row: assignFields(upload.row, changes),
          updatedAt: edit.updatedAt,
        }
      : entry;
  }
  const { writes, uploads, refused } = removeEntries(
    lists,
    ({ id }) => id === edit.id,
  );
  return {
    writes,
    uploads: uploads.map(applyChanges),
    refused: refused.map(applyChanges),
  };
}
