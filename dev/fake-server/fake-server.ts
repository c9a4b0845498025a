import type { LoginRequest } from "../../src/core/api/generated/types.gen";
import type { Clock } from "../../src/core/services/device-services";
import type { ApiTransport } from "../../src/core/services/network-services";
import { findAccountByEmail, insertAccount } from "./accounts";
import { copyAccounts, restoreBackup, type Backup } from "./backups";
import { createFakeAccount, type FakeAccount } from "./fake-account";
import { createServerState, type ResetEmail } from "./server-state";
import { injectFaults, type FaultControls } from "./transport/fault-injector";
import { createInProcessTransport } from "./transport/in-process-transport";

const DEFAULT_CREDENTIALS: LoginRequest = {
  email: "therapist@example.com",
  password: "correct-password",
};

interface FakeServerOptions {
  readonly clock?: Clock;
  /** The number of rows in a page of `GET /sync`. */
  readonly pageSize?: number;
}

/** The API, in memory. `dev/contract` runs the same tests against it and against the real server. */
export interface FakeServer extends FaultControls {
  readonly sentEmails: readonly ResetEmail[];
  createTransport(): ApiTransport;
  createAccount(credentials?: Partial<LoginRequest>): FakeAccount;
  /** Throws when no account has `email`. */
  getAccount(email: string): FakeAccount;
  hasAccount(email: string): boolean;
  /** Invalidates every token issued so far. */
  expireTokens(): void;
  takeBackup(): Backup;
  restoreBackup(backup: Backup): void;
}

export function createFakeServer({
  clock = { getCurrentTime: () => new Date() },
  pageSize = 1000,
}: FakeServerOptions = {}): FakeServer {
  const state = createServerState(clock, pageSize);
  const { requests, setFault, ...transport } = injectFaults(
    createInProcessTransport(state),
  );

  return {
    requests,
    setFault,
    sentEmails: state.sentEmails,
    createTransport: () => transport,
    createAccount: (credentials) =>
      createFakeAccount(
        state,
        insertAccount(state, { ...DEFAULT_CREDENTIALS, ...credentials }),
      ),
    getAccount(email) {
      const account = findAccountByEmail(state, email);
      if (!account) throw new Error(`no account has email ${email}`);
      return createFakeAccount(state, account);
    },
    hasAccount: (email) => findAccountByEmail(state, email) !== undefined,
    expireTokens: () => state.tokens.clear(),
    takeBackup: () => copyAccounts(state.accounts),
    restoreBackup: (backup) => restoreBackup(state, backup),
  };
}
