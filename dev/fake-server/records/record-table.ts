import { HttpError } from "../http";
import {
  getLastWriteAt,
  notifyAccountChange,
  type Account,
  type Fields,
  type RecordKey,
  type Row,
  type ServerState,
  type StoredRecord,
} from "../server-state";
import { formatTimestamp } from "../timestamps";
import { createFieldError } from "../validation";
import { getParentReference, getPatientId } from "./collections";

/** The account and device behind a request, and the records that its response must carry. */
export interface WriteContext {
  readonly state: ServerState;
  readonly account: Account;
  readonly deviceId: string | null;
  readonly touchedRecords: Map<string, StoredRecord>;
}

export function createWriteContext(
  state: ServerState,
  account: Account,
  deviceId: string | null,
): WriteContext {
  return { state, account, deviceId, touchedRecords: new Map() };
}

function formatKey({ collection, id }: RecordKey): string {
  return `${collection}/${id}`;
}

export function findRecord(
  account: Account,
  key: RecordKey,
): StoredRecord | undefined {
  return account.records.get(formatKey(key));
}

/** Returns undefined for an unknown `key`, and refuses a deleted one. */
export function findWritableRow(
  account: Account,
  key: RecordKey,
): Row | undefined {
  const row = findRecord(account, key)?.row;
  if (row === null) throw new HttpError(410, `${formatKey(key)} was deleted`);
  return row;
}

export function assertValidParent(
  account: Account,
  key: RecordKey,
  row: Fields,
): void {
  const parent = getParentReference(key.collection, row);
  if (parent === null) return;
  const patientId = getPatientId(key, row);
  if (patientId !== null) {
    findWritableRow(account, { collection: "patients", id: patientId });
  }
  const parentRow = findWritableRow(account, parent);
  if (!parentRow) {
    throw createFieldError(["body", parent.field], "must name a stored row");
  }
  if (getPatientId(parent, parentRow) !== patientId) {
    throw createFieldError(["body", "patientId"], "must equal the parent's");
  }
}

export function touchRecord(context: WriteContext, key: RecordKey): void {
  const record = findRecord(context.account, key);
  if (record) context.touchedRecords.set(formatKey(key), record);
}

export function storeRecord(context: WriteContext, record: StoredRecord): void {
  // Deleting first moves the record to the end, which keeps the map in timestamp order.
  context.account.records.delete(formatKey(record));
  context.account.records.set(formatKey(record), record);
  touchRecord(context, record);
}

export function storeRow(
  context: WriteContext,
  key: RecordKey,
  row: Row,
  serverUpdatedAt: string,
): void {
  const { collection, id } = key;
  storeRecord(context, {
    collection,
    id,
    patientId: getPatientId(key, row),
    serverUpdatedAt,
    row: { ...row, id, ownerId: context.account.user.id, serverUpdatedAt },
  });
}

export function isKnownWrite(
  account: Account,
  idempotencyKey: string | null,
): boolean {
  return (
    idempotencyKey !== null &&
    account.writeLog.some((entry) => entry.idempotencyKey === idempotencyKey)
  );
}

function getNextTimestamp({ state, account }: WriteContext): string {
  const lastWriteTimeMs = new Date(getLastWriteAt(account) ?? 0).getTime();
  return formatTimestamp(
    Math.max(state.getTimeMs(), lastWriteTimeMs + 1, state.minimumWriteTimeMs),
  );
}

/** Returns the write's timestamp. There is no rollback, so call it after the last check. */
export function logWrite(
  context: WriteContext,
  patientId: string | null,
  idempotencyKey: string | null = null,
): string {
  const { state, account, deviceId } = context;
  const timestamp = getNextTimestamp(context);
  account.writeLog.push({ timestamp, idempotencyKey, deviceId, patientId });
  notifyAccountChange(state, account);
  return timestamp;
}
