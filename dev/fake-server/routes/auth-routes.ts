import { randomInt } from "node:crypto";

import * as schemas from "../../../src/core/api/generated/zod.gen";
import {
  findAccountByCredentials,
  findAccountByEmail,
  insertAccount,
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
import { clearRateLimit, consumeRateLimit } from "../rate-limits";
import type { Account, ServerState } from "../server-state";
import { MINUTE_MS } from "../timestamps";
import { parseAuthBody } from "../validation";

const RESET_CODE_LIFETIME_MS = 30 * MINUTE_MS;
const MAX_RESET_CODE_FAILURES = 5;

export function registerUser(
  state: ServerState,
  request: HttpRequest,
): HttpResponse {
  const credentials = parseAuthBody(schemas.zRegisterRequest, request);
  const account = insertAccount(state, credentials);
  return createJsonResponse(issueToken(state, account));
}

export function logInUser(
  state: ServerState,
  request: HttpRequest,
): HttpResponse {
  const body = parseAuthBody(schemas.zLoginRequest, request);
  const account = findAccountByCredentials(state, body);
  if (!account) throw new HttpError(401, "email or password is incorrect");
  return createJsonResponse(issueToken(state, account));
}

export function requestPasswordReset(
  state: ServerState,
  request: HttpRequest,
): HttpResponse {
  const body = parseAuthBody(schemas.zResetRequest, request);
  const { email, language = "en" } = body;
  const account = findAccountByEmail(state, email);
  consumeRateLimit(state, "reset-email", email);
  if (account) {
    const code = String(randomInt(10 ** 8)).padStart(8, "0");
    const expiresAtMs = state.getTimeMs() + RESET_CODE_LIFETIME_MS;
    account.resetCode = { code, expiresAtMs, failureCount: 0 };
    state.sentEmails.push({ recipient: email, language, code });
  }
  return NO_CONTENT_RESPONSE;
}

/** A wrong `code` counts as a failure. */
function verifyResetCode(
  account: Account,
  code: string,
  nowMs: number,
): boolean {
  const { resetCode } = account;
  if (!resetCode || resetCode.expiresAtMs <= nowMs) return false;
  if (resetCode.code === code) return true;
  const failureCount = resetCode.failureCount + 1;
  account.resetCode =
    failureCount < MAX_RESET_CODE_FAILURES
      ? { ...resetCode, failureCount }
      : null;
  return false;
}

export function confirmPasswordReset(
  state: ServerState,
  request: HttpRequest,
): HttpResponse {
  const body = parseAuthBody(schemas.zResetConfirmRequest, request);
  const account = findAccountByEmail(state, body.email);
  if (!account || !verifyResetCode(account, body.code, state.getTimeMs())) {
    throw new HttpError(400, "code is incorrect or expired");
  }
  replacePassword(state, account, body.password);
  clearRateLimit(state, "password", body.email);
  return NO_CONTENT_RESPONSE;
}
