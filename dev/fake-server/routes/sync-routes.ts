import type {
  BatchRequest,
  Collection,
  WriteResult,
} from "../../../src/core/api/generated/types.gen";
import * as schemas from "../../../src/core/api/generated/zod.gen";
import { authenticateRequest } from "../accounts";
import {
  createJsonResponse,
  HttpError,
  type HttpRequest,
  type HttpResponse,
} from "../http";
import { buildChangeSet, buildSyncPage } from "../records/change-sets";
import { deleteRecord } from "../records/delete-record";
import { putRecord } from "../records/put-record";
import { createWriteContext, type WriteContext } from "../records/record-table";
import type { Account, ServerState } from "../server-state";
import { formatTimestamp } from "../timestamps";
import {
  parseInput,
  parsePathId,
  parseShape,
  readJsonBody,
} from "../validation";

function assertNotRestored(account: Account, deviceLastWriteAt: string): void {
  const restorePointAt =
    account.writeLog.findLast((entry) => entry.timestamp <= deviceLastWriteAt)
      ?.timestamp ?? null;
  if (restorePointAt === deviceLastWriteAt) return;
  const message = "X-Last-Write-At is absent from the write log";
  throw new HttpError(412, message, { message, restorePointAt });
}

export function openSyncContext(
  state: ServerState,
  request: HttpRequest,
): WriteContext {
  const account = authenticateRequest(state, request);
  const { "X-Device-Id": deviceId, "X-Last-Write-At": lastWriteAt } =
    parseInput(
      schemas.zPullChangesHeaders,
      {
        "X-Device-Id": request.headers["x-device-id"],
        "X-Last-Write-At": request.headers["x-last-write-at"],
      },
      "header",
    );
  if (lastWriteAt) assertNotRestored(account, formatTimestamp(lastWriteAt));
  return createWriteContext(state, account, deviceId ?? null);
}

export function pullChanges(
  state: ServerState,
  request: HttpRequest,
): HttpResponse {
  const { account } = openSyncContext(state, request);
  const { since } = parseInput(
    schemas.zPullChangesQuery,
    request.query,
    "query",
  );
  const cursor = since ? formatTimestamp(since) : null;
  return createJsonResponse(buildSyncPage(account, cursor, state.pageSize));
}

function applyBatchWrite(
  context: WriteContext,
  write: BatchRequest["writes"][number],
): WriteResult {
  try {
    if (write.method === "put") putRecord(context, write);
    else deleteRecord(context, write);
    return { status: 200, detail: null };
  } catch (error) {
    if (!(error instanceof HttpError)) throw error;
    return { status: error.status, detail: error.message };
  }
}

export function pushWrites(
  state: ServerState,
  request: HttpRequest,
): HttpResponse {
  const context = openSyncContext(state, request);
  const batch = parseShape(
    schemas.zBatchRequest,
    readJsonBody(request),
    "body",
  );
  return createJsonResponse({
    results: batch.writes.map((write) => applyBatchWrite(context, write)),
    changeSet: buildChangeSet(context.account, context.touchedRecords.values()),
  });
}

/** Serves PUT and DELETE on `/{collection}/{id}`. */
export function writeRecord(
  state: ServerState,
  request: HttpRequest,
  collection: Collection,
): HttpResponse {
  const context = openSyncContext(state, request);
  const write = {
    collection,
    id: parsePathId(request),
    idempotencyKey: request.headers["idempotency-key"] ?? null,
  };
  if (request.method === "PUT") {
    putRecord(context, { ...write, body: readJsonBody(request) });
  } else {
    const query = parseInput(
      schemas.zDeletePatientQuery,
      request.query,
      "query",
    );
    deleteRecord(context, { ...write, ...query });
  }
  return createJsonResponse(
    buildChangeSet(context.account, context.touchedRecords.values()),
  );
}
