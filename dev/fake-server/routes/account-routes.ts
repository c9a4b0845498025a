import { strToU8, zipSync } from "fflate";

import * as schemas from "../../../src/core/api/generated/zod.gen";
import {
  authenticateRequest,
  findAccountByCredentials,
  issueToken,
  replacePassword,
} from "../accounts";
import {
  createJsonResponse,
  HttpError,
  NO_CONTENT_RESPONSE,
  type HttpRequest,
  type HttpResponse,
} from "../http";
import { buildChangeSet } from "../records/change-sets";
import {
  notifyAccountChange,
  type Account,
  type ServerState,
} from "../server-state";
import { parseInput, readJsonBody } from "../validation";

function assertCurrentPassword(
  state: ServerState,
  { user }: Account,
  password: string,
): void {
  if (!findAccountByCredentials(state, { email: user.email, password })) {
    throw new HttpError(403, "currentPassword is incorrect");
  }
}

export function changePassword(
  state: ServerState,
  request: HttpRequest,
): HttpResponse {
  const account = authenticateRequest(state, request);
  const body = parseInput(
    schemas.zChangePasswordRequest,
    readJsonBody(request),
    "body",
  );
  assertCurrentPassword(state, account, body.currentPassword);
  replacePassword(state, account, body.newPassword);
  return createJsonResponse(issueToken(state, account));
}

export function deleteAccount(
  state: ServerState,
  request: HttpRequest,
): HttpResponse {
  const account = authenticateRequest(state, request);
  const body = parseInput(
    schemas.zDeleteAccountRequest,
    readJsonBody(request),
    "body",
  );
  assertCurrentPassword(state, account, body.currentPassword);
  state.accounts.delete(account.user.id);
  notifyAccountChange(state, account);
  return NO_CONTENT_RESPONSE;
}

/** The app never opens the archive, so the CSV views of `records.json` are left out. */
export function exportAccount(
  state: ServerState,
  request: HttpRequest,
): HttpResponse {
  const account = authenticateRequest(state, request);
  parseInput(schemas.zExportAccountQuery, request.query, "query");
  const { changes } = buildChangeSet(account, account.records.values());
  const files: Record<string, Uint8Array> = {
    "records.json": strToU8(JSON.stringify({ user: account.user, ...changes })),
  };
  for (const [id, bytes] of account.imageFiles) {
    files[`images/${id}.jpg`] = bytes;
  }
  const body = Buffer.from(zipSync(files));
  return { status: 200, contentType: "application/zip", body };
}
