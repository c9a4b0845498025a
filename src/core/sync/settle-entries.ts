import {
  removeEntries,
  type PutEntry,
  type QueueEntry,
  type UploadEntry,
} from "../queue/queue-entry";
import { EMPTY_VALUES } from "../records/empty-values";
import { findChangedFields, pickFields } from "../records/fields";
import { requireSaved } from "../storage/persisted-store";
import type { SyncContext } from "./sync-context";

/** Returns a PUT for the edits that were made to the image while its upload was pending. */
function buildHeldEdits(
  { queue, records }: SyncContext,
  upload: UploadEntry,
): PutEntry[] {
  const { scope, collection, recordId, updatedAt, patientName, row } = upload;
  const stored = records.findCachedRow(upload);
  // After a restore, the server may hold an older version of the image that this device had edited.
  const baseRow =
    stored?.content &&
    stored.serverUpdatedAt < (upload.cachedServerUpdatedAt ?? "")
      ? pickFields(stored.content, Object.keys(EMPTY_VALUES.images))
      : EMPTY_VALUES.images;
  const fields = findChangedFields(baseRow, row);
  if (fields.length === 0) return [];
  return [
    {
      ...queue.createIdentity(),
      method: "put",
      scope,
      collection,
      recordId,
      updatedAt,
      patientName,
      row,
      baseValues: pickFields(baseRow, fields),
    },
  ];
}

/**
 * Removes the entries that a pull has made obsolete: uploads whose image row
 * arrived, and refused deletions of rows that are gone. An upload waits for its
 * row because only a cached row can be sent again after a server restore.
 */
export async function settleEntries(context: SyncContext): Promise<void> {
  const { queue, records } = context;
  function listCandidates(): QueueEntry[] {
    const { uploads, refused } = queue.store.getState();
    return [...uploads, ...refused].filter((entry) => entry.method !== "put");
  }

  await records.loadScopes(listCandidates().map(({ scope }) => scope));
  const settledEntries = listCandidates().filter((entry) => {
    const content = records.findCachedRow(entry)?.content;
    return entry.method === "delete" ? content === null : Boolean(content);
  });
  if (settledEntries.length === 0) return;

  const heldEdits = settledEntries
    .filter((entry) => entry.method === "upload")
    .flatMap((upload) => buildHeldEdits(context, upload));
  records.updateQueue(
    settledEntries.map(({ scope }) => scope),
    (lists) =>
      removeEntries(
        { ...lists, writes: [...lists.writes, ...heldEdits] },
        (entry) => settledEntries.includes(entry),
      ),
  );
  await requireSaved(queue.saveState());
}
