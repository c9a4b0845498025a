import { HttpError } from "../http";
import type { Fields, RecordKey, Row } from "../server-state";
import { capTimestamp } from "../timestamps";
import { createFieldError } from "../validation";
import { buildChangeSet } from "./change-sets";
import { getPatientId, PARENT_FIELDS } from "./collections";
import { mergeRow } from "./merge-row";
import {
  assertValidParent,
  findWritableRow,
  isKnownWrite,
  logWrite,
  storeRow,
  touchRecord,
  type WriteContext,
} from "./record-table";
import { parseWriteBody } from "./write-body";

interface PutWrite extends RecordKey {
  readonly idempotencyKey: string | null;
  readonly body: unknown;
}

function assertInsertable(
  { account }: WriteContext,
  key: RecordKey,
  fields: Fields,
): void {
  if (key.collection === "images") {
    throw createFieldError(["path", "id"], "must name an uploaded image");
  }
  if (key.collection === "profiles" && key.id !== account.user.id) {
    throw createFieldError(["path", "id"], "must equal the user's id");
  }
  assertValidParent(account, key, fields);
}

function assertSameParents(storedRow: Row, fields: Fields): void {
  for (const { field } of PARENT_FIELDS) {
    if (field in fields && fields[field] !== storedRow[field]) {
      throw createFieldError(["body", field], "must not change");
    }
  }
}

function createStaleWriteError(context: WriteContext): HttpError {
  const message = "the stored row has a newer updatedAt";
  return new HttpError(409, message, {
    message,
    changeSet: buildChangeSet(context.account, context.touchedRecords.values()),
  });
}

export function putRecord(context: WriteContext, write: PutWrite): void {
  touchRecord(context, write);
  if (isKnownWrite(context.account, write.idempotencyKey)) return;

  const incoming = parseWriteBody(write, write.body);
  const storedRow = findWritableRow(context.account, write);
  // A conflict is immutable. A device sends one only to put it back after a restore.
  if (storedRow && write.collection === "conflicts") return;
  if (storedRow) assertSameParents(storedRow, incoming.fields);
  else assertInsertable(context, write, incoming.fields);

  const result = mergeRow(storedRow, {
    ...incoming,
    updatedAt: capTimestamp(incoming.updatedAt, context.state.getTimeMs()),
  });
  if (result.status === "stale") throw createStaleWriteError(context);

  const { row, discardedValues } = result;
  const patientId = getPatientId(write, row);
  const timestamp = logWrite(context, patientId, write.idempotencyKey);
  storeRow(context, write, row, timestamp);
  if (Object.keys(discardedValues).length === 0) return;
  storeRow(
    context,
    { collection: "conflicts", id: context.state.generateId() },
    {
      collection: write.collection,
      recordId: write.id,
      patientId,
      discardedValues,
      updatedAt: timestamp,
    },
    timestamp,
  );
}
