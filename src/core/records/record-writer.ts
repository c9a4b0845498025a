import { getDeletionCursor } from "../queue/deletion-cursor";
import type { EntryHeader, PutEntry } from "../queue/queue-entry";
import {
  combineEdits,
  findContinuedRefusal,
  refuseEntry,
  requeueEntry,
} from "../queue/refusals";
import { findUpload, mergeEditIntoUpload } from "../queue/upload-edits";
import type { WriteQueue } from "../queue/write-queue";
import type { Clock } from "../services/device-services";
import {
  assignFields,
  findChangedFields,
  flattenFields,
  normalizeFields,
  pickFields,
} from "./fields";
import type { PendingSaves } from "./pending-saves";
import { findRow, getRowIds } from "./record-set";
import type { PatientImage, RecordKey } from "./record-types";
import type { RecordViews } from "./record-views";
import {
  getRecordKey,
  type RecordEdit,
  type RecordWrite,
} from "./record-writes";

/** Turns writes into queue entries, synchronously. The scope of each write must be loaded. */
export interface RecordWriter {
  queueWrite(write: RecordWrite): void;
  queueUpload(image: PatientImage): void;
}

interface RecordWriterOptions {
  readonly records: RecordViews;
  readonly queue: WriteQueue;
  readonly pendingSaves: PendingSaves;
  readonly clock: Clock;
  getCursor(): string | null;
}

export function createRecordWriter({
  records,
  queue,
  pendingSaves,
  clock,
  getCursor,
}: RecordWriterOptions): RecordWriter {
  function createHeader(key: RecordKey): EntryHeader {
    return {
      ...key,
      ...queue.createIdentity(),
      updatedAt: clock.getCurrentTime().toISOString(),
      patientName: records.getPatientName(key.scope),
    };
  }

  /** An edit of a record that needs review is its correction. */
  function queuePut(entry: PutEntry): void {
    const refusedEntry = findContinuedRefusal(queue.store.getState(), entry);
    if (refusedEntry?.refusal.reason !== "invalid") {
      records.appendWrite(entry);
      return;
    }
    const { id, refusal } = refusedEntry;
    const correctedEntry = {
      ...combineEdits(refusedEntry, entry),
      id,
      refusal,
    };
    records.updateQueue([entry.scope], (lists) =>
      requeueEntry(lists, correctedEntry, queue.createIdentity),
    );
  }

  function queueEdit(edit: RecordEdit): void {
    const { key } = edit;
    const existingRow = findRow(records.getView(key.scope), key);
    const row =
      existingRow ??
      assignFields(edit.emptyRow, normalizeFields(edit.loadedValues));
    const values = normalizeFields(edit.getChanges(row));
    const displayedValues = {
      ...flattenFields(row),
      ...normalizeFields(edit.loadedValues),
    };
    const enteredValues = pickFields(
      values,
      findChangedFields(displayedValues, values),
    );
    const fields = findChangedFields(row, enteredValues);
    if (fields.length === 0) return;

    const changes = pickFields(values, fields);
    // Another device may have created and renamed the same standard list item.
    const keepsStoredRow = !existingRow && key.collection === "list-items";
    const entry: PutEntry = {
      ...createHeader(key),
      method: "put",
      row: assignFields(row, changes),
      baseValues: keepsStoredRow ? {} : pickFields(displayedValues, fields),
    };
    const upload = findUpload(queue.store.getState(), key.recordId);
    if (upload) {
      records.updateQueue([key.scope], (lists) =>
        mergeEditIntoUpload(lists, entry, upload),
      );
    } else if (existingRow || edit.createsRow) {
      queuePut(entry);
    } else {
      records.updateQueue([key.scope], (lists) =>
        refuseEntry(lists, entry, { reason: "deleted", detail: null }),
      );
    }
  }

  function queueDeletion(key: RecordKey): void {
    const view = records.getView(key.scope);
    const scopeWrites = queue.store
      .getState()
      .writes.filter(({ scope }) => scope === key.scope);
    const isQueued = scopeWrites.some(
      (entry) =>
        entry.method === "delete" &&
        entry.recordId === key.recordId &&
        entry.cachedServerUpdatedAt === undefined,
    );
    if (isQueued) return;
    const cursor = getDeletionCursor(
      records.getCachedRows(key.scope) ?? [],
      scopeWrites,
      getCursor(),
    );
    records.appendWrite({
      ...createHeader(key),
      method: "delete",
      cursor,
    });

    const deletedIds = new Set(getRowIds(view));
    for (const id of getRowIds(records.getView(key.scope)))
      deletedIds.delete(id);
    pendingSaves.cancelSaves(deletedIds);
    records.updateQueue([], ({ writes, uploads, refused }) => ({
      writes,
      uploads: uploads.filter((entry) => !deletedIds.has(entry.recordId)),
      refused: refused.filter((entry) => !deletedIds.has(entry.recordId)),
    }));
  }

  return {
    queueWrite(write) {
      if (write.type === "edit") queueEdit(write);
      else queueDeletion(write.key);
    },
    queueUpload(image) {
      const header = createHeader(getRecordKey("images", image));
      records.updateQueue([header.scope], (lists) => ({
        ...lists,
        uploads: [
          ...lists.uploads,
          { ...header, method: "upload", row: image },
        ],
      }));
    },
  };
}
