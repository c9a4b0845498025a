import type { ChildProcessWithoutNullStreams } from "node:child_process";
import { spawn } from "node:child_process";
import { once } from "node:events";
import { existsSync } from "node:fs";
import path from "node:path";
import { text } from "node:stream/consumers";

import { SERVER_DIRECTORY } from "./paths";
import { SetupError } from "./setup-error";

export type Environment = Readonly<Record<string, string>>;

/** Relative to `SERVER_DIRECTORY`. */
export const PYTHON_PATH = ".venv/bin/python";

export function spawnPython(
  args: readonly string[],
  environment: Environment,
): ChildProcessWithoutNullStreams {
  const executablePath = path.join(SERVER_DIRECTORY, PYTHON_PATH);
  if (!existsSync(executablePath)) {
    throw new SetupError(
      "server/.venv is missing. Run `poetry -C server install`.",
    );
  }
  return spawn(executablePath, args, {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...environment },
  });
}

/** Rejects with the standard error of `child` unless it exits with code 0. */
export async function waitForSuccess(
  child: ChildProcessWithoutNullStreams,
): Promise<void> {
  const [errorOutput] = await Promise.all([
    text(child.stderr),
    once(child, "exit"),
  ]);
  if (child.exitCode !== 0) throw new SetupError(errorOutput.trim());
}
