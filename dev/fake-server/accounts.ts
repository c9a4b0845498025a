import type {
  AuthResponse,
  LoginRequest,
  RegisterRequest,
} from "../../src/core/api/generated/types.gen";
import { HttpError, type HttpRequest } from "./http";
import { clearRateLimit, consumeRateLimit } from "./rate-limits";
import {
  notifyAccountChange,
  type Account,
  type ServerState,
} from "./server-state";
import { formatTimestamp, MINUTE_MS } from "./timestamps";

const TOKEN_LIFETIME_MS = 30 * 24 * 60 * MINUTE_MS;

export function findAccountByEmail(
  state: ServerState,
  email: string,
): Account | undefined {
  return [...state.accounts.values()].find(({ user }) => user.email === email);
}

/** Every route that takes a password shares one rate limit. */
export function findAccountByCredentials(
  state: ServerState,
  { email, password }: LoginRequest,
): Account | undefined {
  consumeRateLimit(state, "password", email);
  const account = findAccountByEmail(state, email);
  if (account?.password !== password) return undefined;
  clearRateLimit(state, "password", email);
  return account;
}

export function findAccountByToken(
  state: ServerState,
  token: string,
): Account | undefined {
  const claims = state.tokens.get(token);
  if (!claims || claims.expiresAtMs <= state.getTimeMs()) return undefined;
  const account = state.accounts.get(claims.userId);
  return account?.tokenVersion === claims.tokenVersion ? account : undefined;
}

export function authenticateRequest(
  state: ServerState,
  request: HttpRequest,
): Account {
  const token = request.headers.authorization?.match(/^Bearer (.+)$/)?.[1];
  const account = findAccountByToken(state, token ?? "");
  if (!account) throw new HttpError(401, "token is missing or invalid");
  return account;
}

export function insertAccount(
  state: ServerState,
  { email, password }: RegisterRequest,
): Account {
  if (findAccountByEmail(state, email)) {
    throw new HttpError(409, "email is already registered");
  }
  const account: Account = {
    user: {
      id: state.generateId(),
      email,
      createdAt: formatTimestamp(state.getTimeMs()),
    },
    password,
    tokenVersion: 0,
    resetCode: null,
    records: new Map(),
    writeLog: [],
    imageFiles: new Map(),
  };
  state.accounts.set(account.user.id, account);
  return account;
}

export function issueToken(state: ServerState, account: Account): AuthResponse {
  const token = `token-${state.generateId()}`;
  state.tokens.set(token, {
    userId: account.user.id,
    tokenVersion: account.tokenVersion,
    expiresAtMs: state.getTimeMs() + TOKEN_LIFETIME_MS,
  });
  return { token, user: account.user };
}

/** Also revokes the account's tokens and its reset code. */
export function replacePassword(
  state: ServerState,
  account: Account,
  password: string,
): void {
  account.password = password;
  account.tokenVersion += 1;
  account.resetCode = null;
  notifyAccountChange(state, account);
}
