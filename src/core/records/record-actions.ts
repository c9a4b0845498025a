import type { WriteQueue } from "../queue/write-queue";
import type { SaveResult } from "../storage/persisted-store";
import type { EditableCollection } from "./empty-values";
import { findPatientsUsingItem } from "./list-item-usage";
import type { PendingSaves } from "./pending-saves";
import { getPatientRecords } from "./record-set";
import type { RecordStore } from "./record-store";
import { ACCOUNT_SCOPE, type PatientRecords } from "./record-types";
import type { RecordWriter } from "./record-writer";
import {
  buildCreation,
  buildDeletion,
  buildFormUpdate,
  buildUpdate,
  type CreatableCollection,
  type DeletableCollection,
  type FormSubmission,
  type NewRecord,
  type RecordTarget,
  type RecordUpdate,
  type RecordWrite,
} from "./record-writes";

/**
 * A write shows at once if its patient is loaded, and resolves when it is
 * durable. After a failed storage write it stays in memory for a retry.
 */
export interface RecordActions {
  createRecord<Name extends CreatableCollection>(
    collection: Name,
    values: NoInfer<NewRecord<Name>>,
  ): Promise<SaveResult>;
  updateRecord<Name extends EditableCollection>(
    target: RecordTarget<Name>,
    update: NoInfer<RecordUpdate<Name>>,
  ): Promise<SaveResult>;
  saveForm<Name extends EditableCollection>(
    target: RecordTarget<Name>,
    submission: NoInfer<FormSubmission<Name>>,
  ): Promise<SaveResult>;
  deleteRecord<Name extends DeletableCollection>(
    target: RecordTarget<Name>,
  ): Promise<SaveResult>;
  /** Saves `writes` in order, in one storage transaction. */
  saveRecords(writes: readonly RecordWrite[]): Promise<SaveResult>;
  /** Saves the text that is being typed, and repeats a failed storage write. */
  flushPendingSaves(): Promise<SaveResult>;
  /** Includes the text being typed. Resolves null for a deleted patient; rejects on a read error. */
  readPatientRecords(patientId: string): Promise<PatientRecords | null>;
  /** Scans every patient. Rejects on a read error. */
  isListItemInUse(itemId: string): Promise<boolean>;
}

interface RecordActionsOptions {
  readonly records: RecordStore;
  readonly queue: WriteQueue;
  readonly writer: RecordWriter;
  readonly pendingSaves: PendingSaves;
  onRecordsDeleted(patientId: string): Promise<void>;
}

export function createRecordActions({
  records,
  queue,
  writer,
  pendingSaves,
  onRecordsDeleted,
}: RecordActionsOptions): RecordActions {
  /** A new patient has nothing stored, so it can show without waiting for a read. */
  function addNewPatientScope(write: RecordWrite): void {
    const { scope, collection } = write.key;
    const isNewPatient =
      collection === "patients" &&
      write.type === "edit" &&
      write.createsRow &&
      !records.getCachedRows(scope) &&
      !records.indexStore.getState().some(({ id }) => id === scope);
    if (isNewPatient) records.addScopes(new Map([[scope, []]]));
  }

  async function saveRecords(
    writes: readonly RecordWrite[],
  ): Promise<SaveResult> {
    if (!records.getCachedRows(ACCOUNT_SCOPE)) return "failed";
    writes.forEach(addNewPatientScope);
    const scopes = writes.map(({ key }) => key.scope);
    if (scopes.some((scope) => !records.getCachedRows(scope))) {
      try {
        await records.loadScopes(scopes);
      } catch {
        // Nothing was changed. The caller reports the result.
        return "failed";
      }
    }
    writes.forEach(writer.queueWrite);
    queue.saveStatusStore.setState("saving");
    const result = await queue.saveState();
    for (const { type, key } of writes) {
      if (result === "saved" && type === "deletion")
        await onRecordsDeleted(key.scope);
    }
    return result;
  }

  return {
    createRecord: (collection, values) =>
      saveRecords([buildCreation(collection, values)]),
    updateRecord: (target, update) =>
      saveRecords([buildUpdate(target, update)]),
    saveForm: (target, submission) =>
      saveRecords([buildFormUpdate(target, submission)]),
    deleteRecord: (target) => saveRecords([buildDeletion(target)]),
    saveRecords,
    flushPendingSaves() {
      pendingSaves.flushSaves();
      return queue.saveState();
    },
    async readPatientRecords(patientId) {
      await records.loadScopes([patientId]);
      pendingSaves.flushSaves();
      return getPatientRecords(records.getView(patientId));
    },
    async isListItemInUse(itemId) {
      const patientIds = await findPatientsUsingItem(records, queue, itemId);
      return patientIds.length > 0;
    },
  };
}
