import { execFileSync } from "node:child_process";

import type { ApiTransport } from "../../../../src/core/services/network-services";
import { createFakeServer } from "../../../fake-server/fake-server";
import { startTemporaryApiServer } from "../../../runner/api-server";
import { createNodeTransport } from "../../../runner/node-transport";

export interface Target {
  readonly transport: ApiTransport;
  getResetCodes(email: string): string[];
  /** Returns the function that restores the backup. */
  takeBackup(): () => void;
  stop(): Promise<void>;
}

export async function startFakeTarget(): Promise<Target> {
  const server = createFakeServer();
  return {
    transport: server.createTransport(),
    getResetCodes: (email) =>
      server.sentEmails
        .filter(({ recipient }) => recipient === email)
        .map(({ code }) => code),
    takeBackup() {
      const backup = server.takeBackup();
      return () => server.restoreBackup(backup);
    },
    stop: () => Promise.resolve(),
  };
}

export async function startRealTarget(): Promise<Target> {
  const server = await startTemporaryApiServer();
  const databaseOption = `--dbname=${server.databaseUrl}`;
  return {
    transport: createNodeTransport(server.baseUrl),
    getResetCodes: (email) =>
      server.receivedEmails
        .filter(({ recipient }) => recipient === email)
        .flatMap(({ text }) => text.match(/\b\d{8}\b/) ?? []),
    takeBackup() {
      const dump = execFileSync("pg_dump", [databaseOption, "--format=custom"]);
      return () =>
        execFileSync(
          "pg_restore",
          [databaseOption, "--clean", "--single-transaction"],
          { input: dump },
        );
    },
    stop: server.stop,
  };
}
