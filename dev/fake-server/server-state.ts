import type { Collection, User } from "../../src/core/api/generated/types.gen";
import type { Clock } from "../../src/core/services/device-services";
import { createIdSequence } from "./id-sequence";

export type Fields = Readonly<Record<string, unknown>>;
export type Row = Fields & { readonly updatedAt: string };

export interface RecordKey {
  readonly collection: Collection;
  readonly id: string;
}

export interface StoredRecord extends RecordKey {
  readonly patientId: string | null;
  readonly serverUpdatedAt: string;
  /** Null for a tombstone. */
  readonly row: Row | null;
}

export interface WriteLogEntry {
  readonly timestamp: string;
  readonly idempotencyKey: string | null;
  readonly deviceId: string | null;
  readonly patientId: string | null;
}

export interface ResetCode {
  readonly code: string;
  readonly expiresAtMs: number;
  readonly failureCount: number;
}

export interface Account {
  readonly user: User;
  password: string;
  tokenVersion: number;
  resetCode: ResetCode | null;
  /** Iterates in `serverUpdatedAt` order. */
  readonly records: Map<string, StoredRecord>;
  readonly writeLog: WriteLogEntry[];
  readonly imageFiles: Map<string, Buffer>;
}

export interface TokenClaims {
  readonly userId: string;
  readonly tokenVersion: number;
  readonly expiresAtMs: number;
}

export interface ResetEmail {
  readonly recipient: string;
  readonly language: string;
  readonly code: string;
}

export interface ServerState {
  /** Keyed by user id. A backup holds this map and nothing else. */
  accounts: Map<string, Account>;
  /** Keeps a frozen clock from issuing again the timestamps that a restore erased. */
  minimumWriteTimeMs: number;
  readonly pageSize: number;
  readonly tokens: Map<string, TokenClaims>;
  readonly rateLimitEvents: Map<string, number[]>;
  readonly sentEmails: ResetEmail[];
  readonly accountListeners: Set<(userId: string) => void>;
  getTimeMs(): number;
  generateId(): string;
}

export function createServerState(clock: Clock, pageSize: number): ServerState {
  return {
    accounts: new Map(),
    minimumWriteTimeMs: 0,
    pageSize,
    tokens: new Map(),
    rateLimitEvents: new Map(),
    sentEmails: [],
    accountListeners: new Set(),
    getTimeMs: () => clock.getCurrentTime().getTime(),
    generateId: createIdSequence("5e000000"),
  };
}

export function getLastWriteAt(account: Account): string | null {
  return account.writeLog.at(-1)?.timestamp ?? null;
}

/** Tells live sockets that the account was written to, or that its tokens were revoked. */
export function notifyAccountChange(
  state: ServerState,
  account: Account,
): void {
  state.accountListeners.forEach((listener) => listener(account.user.id));
}
