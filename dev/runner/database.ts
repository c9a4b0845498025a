import { randomBytes } from "node:crypto";
import path from "node:path";

import { spawnPython, waitForSuccess } from "./python";
import { SetupError } from "./setup-error";

const CREATE_SCRIPT_PATH = path.join(__dirname, "create_database.py");
// `URL` rejects valid libpq addresses such as postgresql://user@/name.
const DATABASE_URL_PATTERN = /^(postgres(?:ql)?:\/\/[^/?]*\/)[^?]+/;

interface TemporaryStorage {
  readonly databaseUrl: string;
  readonly mediaDirectory: string;
  deleteStorage(): Promise<void>;
}

export function getDatabaseUrl(): string {
  const databaseUrl = process.env.DATABASE_URL || "postgresql:///aplomb_dev";
  if (!DATABASE_URL_PATTERN.test(databaseUrl)) {
    throw new SetupError(
      "DATABASE_URL must have the form postgresql://[user[:password]@][host]/database.",
    );
  }
  return databaseUrl;
}

export async function createMissingDatabase(url: string): Promise<void> {
  await waitForSuccess(
    spawnPython([CREATE_SCRIPT_PATH], { DATABASE_URL: url }),
  );
}

export async function migrateDatabase(url: string): Promise<void> {
  await waitForSuccess(
    spawnPython(["-m", "alembic", "upgrade", "head"], { DATABASE_URL: url }),
  );
}

/** The database and the directory are deleted at the latest when this process ends, for any reason. */
export async function createTemporaryStorage(): Promise<TemporaryStorage> {
  const name = `aplomb_temporary_${randomBytes(6).toString("hex")}`;
  const url = getDatabaseUrl().replace(DATABASE_URL_PATTERN, `$1${name}`);
  const child = spawnPython([CREATE_SCRIPT_PATH, "--temporary"], {
    DATABASE_URL: url,
  });
  const completion = waitForSuccess(child);
  const mediaDirectory = await new Promise<string>((resolve, reject) => {
    child.stdout.setEncoding("utf8").once("data", resolve);
    completion.catch(reject);
  });
  return {
    databaseUrl: url,
    mediaDirectory,
    async deleteStorage() {
      child.stdin.end();
      await completion;
    },
  };
}
