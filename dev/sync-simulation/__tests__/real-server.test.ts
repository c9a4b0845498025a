import { execFile } from "node:child_process";
import { cp, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";

import { startTemporaryApiServer } from "../../runner/api-server";
import { SHARED_PATIENT_STEPS } from "../history-steps";
import { runHistory } from "../run-history";
import { fetchServerRows } from "../server-rows";
import { createRealServerAccount } from "../simulated-accounts";

const runCommand = promisify(execFile);

let server;
let backupDirectory;

beforeAll(async () => {
  backupDirectory = await mkdtemp(path.join(tmpdir(), "aplomb-backup-"));
  server = await startTemporaryApiServer();
});

afterAll(async () => {
  await rm(backupDirectory, { recursive: true });
  await server.stop();
});

function createPostgresBackups() {
  const dumpPath = path.join(backupDirectory, "database.dump");
  const mediaBackupPath = path.join(backupDirectory, "media");
  const databaseOption = `--dbname=${server.databaseUrl}`;
  return {
    async takeBackup() {
      await runCommand("pg_dump", [
        databaseOption,
        "--format=custom",
        `--file=${dumpPath}`,
      ]);
      await cp(server.mediaDirectory, mediaBackupPath, { recursive: true });
    },
    async restoreBackup() {
      await server.kill();
      await runCommand("pg_restore", [
        databaseOption,
        "--clean",
        "--single-transaction",
        dumpPath,
      ]);
      await rm(server.mediaDirectory, { recursive: true });
      await cp(mediaBackupPath, server.mediaDirectory, { recursive: true });
      await server.restart();
    },
  };
}

/** Kills the server during the first batch request, whose response never arrives. */
function killDuringFirstBatch(transport, { waitsForCommit }) {
  let hasKilled = false;
  async function httpAdapter(config) {
    if (hasKilled || config.method !== "post" || config.url !== "/sync") {
      return transport.httpAdapter(config);
    }
    hasKilled = true;
    const request = Promise.allSettled([transport.httpAdapter(config)]);
    await (waitsForCommit ? request : new Promise(setImmediate));
    await server.kill();
    await request;
    return transport.httpAdapter(config).finally(server.restart);
  }
  return { ...transport, httpAdapter };
}

async function countRows(account, collection) {
  const rows = await fetchServerRows(account);
  return rows.filter(
    (row) => row.collection === collection && row.content !== null,
  ).length;
}

test.each([
  ["while it handles a batch", false],
  ["between a batch's commit and its response", true],
])("killing the server %s loses no edit", async (_, waitsForCommit) => {
  const account = await createRealServerAccount(server.baseUrl);
  const transport = killDuringFirstBatch(account.transport, { waitsForCommit });

  await runHistory({ ...account, transport }, [
    [0, "createPatient"],
    [0, "goOffline"],
    ...Array(50).fill([0, "createSession"]),
    ...Array(50).fill([0, "editField"]),
    [0, "goOnline"],
    [0, "syncNow"],
  ]);

  expect(await countRows(account, "sessions")).toBe(50);
  expect(await countRows(account, "conflicts")).toBe(0);
});

test("a pg_dump and pg_restore round trip loses no edit, deletion or image file", async () => {
  const account = await createRealServerAccount(server.baseUrl);
  const firstImageChoice = 3 << 4;

  await runHistory({ ...account, backups: createPostgresBackups() }, [
    ...SHARED_PATIENT_STEPS,
    [0, "importImage"],
    [0, "syncNow"],
    [0, "takeBackup"],
    [0, "deleteRecord", firstImageChoice],
    [0, "editField"],
    [0, "importImage"],
    [0, "syncNow"],
    [1, "editField"],
    [1, "createSession"],
    [1, "importImage"],
    [1, "syncNow"],
    [0, "restoreBackup"],
    [0, async () => expect(await countRows(account, "sessions")).toBe(1)],
    [2, "createListItem"],
    [2, "syncNow"],
    // Repeats the deletion before another write under the patient makes the app ask again.
    [0, "syncNow"],
    [2, "editField"],
  ]);

  expect(await countRows(account, "sessions")).toBe(2);
  expect(await countRows(account, "images")).toBe(2);
});
