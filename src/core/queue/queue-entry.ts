import type { PatientIndexEntry, PatientName } from "../records/patient-index";
import type {
  FieldValues,
  PatientImage,
  RecordKey,
  Row,
} from "../records/record-types";

export interface EntryIdentity {
  /** The idempotency key of the entry's request, and its storage key. */
  readonly id: string;
  /** Entries are sent in ascending order of this number. */
  readonly sequence: number;
}

export interface EntryHeader extends EntryIdentity, RecordKey {
  readonly updatedAt: string;
  /** Lets the review list name a patient who was deleted meanwhile. */
  readonly patientName: PatientName | null;
  /** The patient's index entry after this write, so that start-up need not load the patient. */
  readonly indexEntry?: PatientIndexEntry | null;
  /** Set when the entry repeats a write that the server lost in a restore. */
  readonly cachedServerUpdatedAt?: string;
}

export interface PutEntry extends EntryHeader {
  readonly method: "put";
  readonly row: Row;
  /** Maps each changed field to the value that the user saw before the change. */
  readonly baseValues: FieldValues;
}

export interface DeleteEntry extends EntryHeader {
  readonly method: "delete";
  /** The cursor up to which the user had seen the records when confirming the deletion. */
  readonly cursor: string | null;
}

export interface UploadEntry extends EntryHeader {
  readonly method: "upload";
  /** Includes the edits made while the upload is pending. */
  readonly row: PatientImage;
}

export type WriteEntry = PutEntry | DeleteEntry;
export type QueueEntry = WriteEntry | UploadEntry;

export interface Refusal {
  /**
   * - `invalid`: the server refused the content. The record stays visible.
   * - `deleted`: the record or an ancestor was deleted on another device.
   * - `outdated`: the server holds a newer version of the record.
   * - `file-missing`: the image file is not on this device.
   */
  readonly reason: "invalid" | "deleted" | "outdated" | "file-missing";
  /** The server's explanation, in technical English. */
  readonly detail: string | null;
}

export type RefusedEntry = QueueEntry & { readonly refusal: Refusal };

export interface QueueLists {
  readonly writes: readonly WriteEntry[];
  readonly uploads: readonly UploadEntry[];
  readonly refused: readonly RefusedEntry[];
}

export function sortBySequence<Entry extends EntryIdentity>(
  entries: Iterable<Entry>,
): Entry[] {
  return [...entries].sort((first, second) => first.sequence - second.sequence);
}

export function removeEntries(
  lists: QueueLists,
  isRemoved: (entry: QueueEntry) => boolean,
): QueueLists {
  return {
    writes: lists.writes.filter((entry) => !isRemoved(entry)),
    uploads: lists.uploads.filter((entry) => !isRemoved(entry)),
    refused: lists.refused.filter((entry) => !isRemoved(entry)),
  };
}
