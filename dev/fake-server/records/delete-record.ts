import { HttpError } from "../http";
import type { RecordKey, StoredRecord } from "../server-state";
import { formatTimestamp } from "../timestamps";
import { createFieldError } from "../validation";
import { COLLECTIONS, getParentReference } from "./collections";
import {
  findRecord,
  isKnownWrite,
  logWrite,
  storeRecord,
  touchRecord,
  type WriteContext,
} from "./record-table";

interface DeleteWrite extends RecordKey {
  readonly idempotencyKey: string | null;
  readonly since?: string | null;
}

function hasUnseenChanges(
  { account, deviceId }: WriteContext,
  patientId: string | null,
  since: string,
): boolean {
  const hasOtherDeviceWrite = account.writeLog.some(
    (entry) =>
      entry.patientId === patientId &&
      entry.timestamp > since &&
      (deviceId === null || entry.deviceId !== deviceId),
  );
  const hasNewConflict = [...account.records.values()].some(
    (record) =>
      record.collection === "conflicts" &&
      record.row !== null &&
      record.patientId === patientId &&
      record.serverUpdatedAt > since,
  );
  return hasOtherDeviceWrite || hasNewConflict;
}

function listSubtreeKeys(
  records: readonly StoredRecord[],
  root: RecordKey,
): RecordKey[] {
  const children = records.filter(({ collection, row }) => {
    const parent = row && getParentReference(collection, row);
    return parent?.collection === root.collection && parent.id === root.id;
  });
  return [
    root,
    ...children.flatMap((child) => listSubtreeKeys(records, child)),
  ];
}

export function deleteRecord(context: WriteContext, write: DeleteWrite): void {
  const { account } = context;
  const { deletion } = COLLECTIONS[write.collection];
  if (deletion === "unsupported") {
    throw createFieldError(["body", "collection"], "does not support delete");
  }
  touchRecord(context, write);
  if (isKnownWrite(account, write.idempotencyKey)) return;

  const record = findRecord(account, write);
  if (record?.row === null) return;
  const patientId = record?.patientId ?? null;
  if (
    deletion === "conditional" &&
    record &&
    write.since &&
    hasUnseenChanges(context, patientId, formatTimestamp(write.since))
  ) {
    throw new HttpError(409, "the patient's records changed after since");
  }

  const serverUpdatedAt = logWrite(context, patientId, write.idempotencyKey);
  const keys = listSubtreeKeys([...account.records.values()], write);
  for (const { collection, id } of keys) {
    storeRecord(context, {
      collection,
      id,
      patientId,
      serverUpdatedAt,
      row: null,
    });
    if (collection === "images") account.imageFiles.delete(id);
  }
}
