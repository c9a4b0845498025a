import { getLastWriteAt, type Account, type ServerState } from "./server-state";

export type Backup = ReadonlyMap<string, Account>;

/** Records, log entries and files are immutable, so only their containers are copied. */
export function copyAccounts(accounts: Backup): Map<string, Account> {
  return new Map(
    Array.from(accounts, ([userId, account]) => [
      userId,
      {
        ...account,
        records: new Map(account.records),
        writeLog: [...account.writeLog],
        imageFiles: new Map(account.imageFiles),
      },
    ]),
  );
}

export function restoreBackup(state: ServerState, backup: Backup): void {
  for (const account of state.accounts.values()) {
    const lastWriteTimeMs = new Date(getLastWriteAt(account) ?? 0).getTime();
    state.minimumWriteTimeMs = Math.max(
      state.minimumWriteTimeMs,
      lastWriteTimeMs + 1,
    );
  }
  state.accounts = copyAccounts(backup);
}
