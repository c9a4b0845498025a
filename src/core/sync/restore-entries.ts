import {
  sortBySequence,
  type EntryHeader,
  type QueueLists,
  type UploadEntry,
  type WriteEntry,
} from "../queue/queue-entry";
import { findUpload, mergeEditIntoUpload } from "../queue/upload-edits";
import type { CachedRow } from "../records/cached-rows";
import { assignFields } from "../records/fields";
import { COLLECTIONS } from "../records/record-set";
import type { Scope } from "../records/record-types";
import type { RecordViews } from "../records/record-views";
import { groupItems } from "../storage/grouping";

/** A cached row or tombstone that is newer than the server's backup. */
export interface LostRow extends CachedRow {
  readonly scope: Scope;
}

function getDepth({ collection }: LostRow): number {
  return COLLECTIONS.indexOf(collection);
}

/** Negative, to precede the user's entries: rows with parents first, then deletions. */
function getSequence(row: LostRow): number {
  return row.content === null ? -1 : getDepth(row) - COLLECTIONS.length - 1;
}

function buildHeader(row: LostRow, views: RecordViews): EntryHeader {
  return {
    // The same on every device, so the server applies each lost version once.
    id: `restore-${row.id}-${Date.parse(row.serverUpdatedAt)}`,
    sequence: getSequence(row),
    scope: row.scope,
    collection: row.collection,
    recordId: row.id,
    updatedAt: row.updatedAt,
    patientName: views.getPatientName(row.scope),
    cachedServerUpdatedAt: row.serverUpdatedAt,
  };
}

/** The tombstones of one cascade share a timestamp. Only its root was deleted by the user. */
function findDeletionRoots(lostRows: readonly LostRow[]): LostRow[] {
  const tombstones = lostRows.filter((row) => row.content === null);
  const cascades = groupItems(tombstones, (row) => row.serverUpdatedAt);
  return [...cascades.values()].map((cascade) =>
    cascade.reduce((root, row) =>
      getDepth(row) < getDepth(root) ? row : root,
    ),
  );
}

function mergeQueuedImageEdits(lists: QueueLists): QueueLists {
  return lists.writes
    .filter((entry) => entry.method === "put")
    .reduce((result, edit) => {
      const upload = findUpload(result, edit.recordId);
      return upload ? mergeEditIntoUpload(result, edit, upload) : result;
    }, lists);
}

/** Adds entries that repeat `lostRows`. Adding the same rows again changes nothing. */
export function addRestoreEntries(
  lists: QueueLists,
  lostRows: readonly LostRow[],
  restorePointAt: string | null,
  views: RecordViews,
): QueueLists {
  const writes = new Map<string, WriteEntry>(
    lists.writes.map((entry) => [entry.id, entry]),
  );
  const uploads = new Map<string, UploadEntry>(
    lists.uploads.map((entry) => [entry.recordId, entry]),
  );
  for (const row of lostRows) {
    if (row.content === null) continue;
    const header = buildHeader(row, views);
    if (row.collection !== "images") {
      writes.set(header.id, {
        ...header,
        method: "put",
        row: row.content,
        baseValues: {},
      });
      continue;
    }
    // An image under a queued deletion is not displayed, and is not uploaded again.
    const image = views
      .getView(row.scope)
      .images.find(({ id }) => id === row.id);
    if (image && !uploads.has(row.id)) {
      uploads.set(row.id, {
        ...header,
        method: "upload",
        row: assignFields(image, row.content),
      });
    }
  }
  for (const row of findDeletionRoots(lostRows)) {
    const header = buildHeader(row, views);
    writes.set(header.id, {
      ...header,
      method: "delete",
      cursor: restorePointAt,
    });
  }
  return mergeQueuedImageEdits({
    writes: sortBySequence(writes.values()),
    uploads: sortBySequence(uploads.values()),
    refused: lists.refused,
  });
}
