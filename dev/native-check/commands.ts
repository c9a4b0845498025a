import { spawnSync } from "node:child_process";

import { ROOT_DIRECTORY } from "../runner/paths";

export const PLATFORMS = ["android", "ios"] as const;

export type PlatformName = (typeof PLATFORMS)[number];

/** Returns the standard output. When the command fails, the error holds all of its output. */
export function runCommand(
  command: string,
  commandArguments: readonly string[],
  environment: Readonly<Record<string, string>> = {},
): string {
  const { error, status, stdout, stderr } = spawnSync(
    command,
    commandArguments,
    {
      cwd: ROOT_DIRECTORY,
      env: { ...process.env, ...environment },
      encoding: "utf8",
      maxBuffer: Infinity,
    },
  );
  if (error) throw error;
  if (status !== 0) {
    throw new Error(
      `${command} exited with status ${status}\n${stdout}${stderr}`,
    );
  }
  return stdout;
}
