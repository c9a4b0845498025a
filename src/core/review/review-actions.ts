import type { ImageFiles } from "../images/image-files";
import { removeEntries, type RefusedEntry } from "../queue/queue-entry";
import { requeueEntry } from "../queue/refusals";
import type { WriteQueue } from "../queue/write-queue";
import type { RecordActions } from "../records/record-actions";
import type { RecordViews } from "../records/record-views";
import { ACCOUNT_SCOPE, type FieldValues } from "../records/record-types";
import type { Clock } from "../services/device-services";
import type { SaveResult } from "../storage/persisted-store";
import {
  getSubjectKey,
  type ConflictField,
  type ConflictItem,
  type RefusedDeletionItem,
  type RefusedEditItem,
  type RefusedItem,
  type RefusedUploadItem,
} from "./review-items";

export interface ReviewActions {
  /** Queues the item again, followed by the items that were refused under its record. */
  retryItem(item: RefusedEditItem | RefusedUploadItem): Promise<SaveResult>;
  /** Drops the edit or photo. For a refused deletion, keeps the record. */
  discardItem(item: RefusedItem): Promise<SaveResult>;
  confirmDeletion(item: RefusedDeletionItem): Promise<SaveResult>;
  /** Saves the discarded value of each of `restoredFields`. Other fields keep their current value. */
  resolveConflict(
    item: ConflictItem,
    restoredFields: readonly string[],
  ): Promise<SaveResult>;
}

interface ReviewActionsOptions {
  readonly records: RecordViews;
  readonly queue: WriteQueue;
  readonly clock: Clock;
  readonly saveRecords: RecordActions["saveRecords"];
  readonly imageFiles: ImageFiles;
}

function collectValues(
  fields: readonly ConflictField[],
  side: "currentValue" | "discardedValue",
): FieldValues {
  return Object.fromEntries(fields.map((entry) => [entry.field, entry[side]]));
}

export function createReviewActions({
  records,
  queue,
  clock,
  saveRecords,
  imageFiles,
}: ReviewActionsOptions): ReviewActions {
  function findEntry(item: RefusedItem): RefusedEntry | undefined {
    return queue.store.getState().refused.find(({ id }) => id === item.id);
  }

  function removeItem(item: RefusedItem): void {
    records.updateQueue([getSubjectKey(item).scope], (lists) =>
      removeEntries(lists, ({ id }) => id === item.id),
    );
  }

  return {
    retryItem(item) {
      const entry = findEntry(item);
      if (entry !== undefined) {
        const updatedAt = clock.getCurrentTime().toISOString();
        records.updateQueue([entry.scope], (lists) =>
          requeueEntry(lists, { ...entry, updatedAt }, queue.createIdentity),
        );
      }
      return queue.saveState();
    },
    async discardItem(item) {
      try {
        // First, so that an interruption leaves no photo that the app has forgotten.
        if (item.type === "refused-upload")
          await imageFiles.deleteFiles(item.image);
      } catch {
        // The item stays in the list. The caller reports the result.
        return "failed";
      }
      removeItem(item);
      return queue.saveState();
    },
    confirmDeletion(item) {
      removeItem(item);
      return saveRecords([{ type: "deletion", key: getSubjectKey(item) }]);
    },
    resolveConflict(item, restoredFields) {
      const fields = item.fields.filter(({ field }) =>
        restoredFields.includes(field),
      );
      return saveRecords([
        {
          type: "edit",
          key: getSubjectKey(item),
          emptyRow: item.record ?? { id: item.recordId },
          createsRow: false,
          loadedValues: collectValues(fields, "currentValue"),
          getChanges: () => collectValues(fields, "discardedValue"),
        },
        {
          type: "deletion",
          key: {
            scope: ACCOUNT_SCOPE,
            collection: "conflicts",
            recordId: item.id,
          },
        },
      ]);
    },
  };
}
