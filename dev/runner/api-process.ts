import { once } from "node:events";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";

import killProcessTree from "tree-kill";

import { getLoopbackUrl, LOOPBACK_HOST } from "./ports";
import type { Environment } from "./python";
import { spawnPython } from "./python";
import { SetupError } from "./setup-error";

const UVICORN_SCRIPT_PATH = path.join(__dirname, "run_uvicorn.py");
const STARTUP_TIMEOUT_MS = 90_000;
const POLL_INTERVAL_MS = 100;

interface ApiSettings {
  readonly databaseUrl: string;
  readonly mediaDirectory: string;
  readonly smtpPort: number;
}

interface ApiProcessOptions extends ApiSettings {
  readonly port: number;
  readonly workerCount: number;
}

interface ApiProcess {
  /** Sends SIGKILL to the server and its workers. Does nothing after they have exited. */
  kill(): Promise<void>;
}

export function buildApiEnvironment(settings: ApiSettings): Environment {
  return {
    DATABASE_URL: settings.databaseUrl,
    JWT_SECRET: "development-secret-that-protects-nothing",
    MEDIA_DIRECTORY: settings.mediaDirectory,
    SMTP_HOST: LOOPBACK_HOST,
    SMTP_PORT: String(settings.smtpPort),
    SMTP_SECURITY: "none",
    SMTP_SENDER: "aplomb@example.com",
    SMTP_USERNAME: "",
  };
}

export function buildUvicornArguments(host: string, port: number): string[] {
  return [
    "app.main:create_app",
    "--factory",
    `--host=${host}`,
    `--port=${port}`,
  ];
}

/** Polls `GET /health`. Rejects when `hasExited` returns true, or at the timeout. */
export async function waitUntilHealthy(
  baseUrl: string,
  hasExited: () => boolean,
): Promise<void> {
  const signal = AbortSignal.timeout(STARTUP_TIMEOUT_MS);
  while (!hasExited() && !signal.aborted) {
    const isHealthy = await fetch(`${baseUrl}/health`, { signal }).then(
      (response) => response.ok,
      // The connection is refused until the server listens.
      () => false,
    );
    if (isHealthy) return;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new SetupError(`The API did not start at ${baseUrl}. See its output.`);
}

export async function startApiProcess(
  options: ApiProcessOptions,
): Promise<ApiProcess> {
  const child = spawnPython(
    [
      UVICORN_SCRIPT_PATH,
      ...buildUvicornArguments(LOOPBACK_HOST, options.port),
      `--workers=${options.workerCount}`,
      "--log-level=warning",
      // The default equals Node's idle timeout, so a reused connection could be reset.
      "--timeout-keep-alive=120",
    ],
    buildApiEnvironment(options),
  );
  for (const stream of [child.stdout, child.stderr]) {
    stream.on("data", (chunk: Buffer) => process.stderr.write(chunk));
  }

  function hasExited(): boolean {
    return child.exitCode !== null || child.signalCode !== null;
  }

  async function kill(): Promise<void> {
    if (child.pid === undefined || hasExited()) return;
    killProcessTree(child.pid, "SIGKILL");
    // The workers share the output pipes, so `close` follows the last one's exit.
    await once(child, "close");
  }

  try {
    await waitUntilHealthy(getLoopbackUrl(options.port), hasExited);
  } catch (error) {
    await kill();
    throw error;
  }
  return { kill };
}
