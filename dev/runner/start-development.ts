import { mkdir } from "node:fs/promises";
import path from "node:path";
import { parseArgs } from "node:util";

import concurrently from "concurrently";

import { DEMO_CREDENTIALS } from "../demo-data/demo-credentials";
import { seedDemoAccount } from "../demo-data/seed-demo-account";
import { startPreviewServer } from "../preview/server/preview-server";
import {
  buildApiEnvironment,
  buildUvicornArguments,
  waitUntilHealthy,
} from "./api-process";
import type { CleanupStack } from "./cleanup-stack";
import { createCleanupStack } from "./cleanup-stack";
import {
  createMissingDatabase,
  getDatabaseUrl,
  migrateDatabase,
} from "./database";
import type { ReceivedEmail } from "./mail-sink";
import { startMailSink } from "./mail-sink";
import { ARTIFACTS_DIRECTORY, SERVER_DIRECTORY } from "./paths";
import { getLoopbackUrl, isPortInUse, LOOPBACK_HOST } from "./ports";
import type { Environment } from "./python";
import { PYTHON_PATH } from "./python";
import { SetupError } from "./setup-error";

const { values: options } = parseArgs({
  options: {
    // The interface of the API and Metro. A phone on the local network needs 0.0.0.0.
    host: { type: "string", default: LOOPBACK_HOST },
    // Only a phone or an emulator needs Metro.
    "no-metro": { type: "boolean", default: false },
  },
});

const PORTS = { preview: 8080, api: 8000, metro: 8081 };
const API_BASE_URL = getLoopbackUrl(PORTS.api);
const MEDIA_DIRECTORY = path.join(ARTIFACTS_DIRECTORY, "media");

function isServerEnabled(name: string): boolean {
  return name !== "metro" || !options["no-metro"];
}

function listEnabledPorts(): [name: string, port: number][] {
  return Object.entries(PORTS).filter(([name]) => isServerEnabled(name));
}

async function assertPortsAreFree(): Promise<void> {
  for (const [name, port] of listEnabledPorts()) {
    if (await isPortInUse(port)) {
      throw new SetupError(
        `Port ${port} (${name}) is in use. Stop the program that listens on it.`,
      );
    }
  }
}

function printEmail({ recipient, subject, text }: ReceivedEmail): void {
  const message = `To: ${recipient}\nSubject: ${subject}\n\n${text.trim()}`;
  console.log(message.replace(/^/gm, "[mail] "));
}

function printAddresses(): void {
  const addresses = listEnabledPorts().map(
    ([name, port]) => `  ${name.padEnd(12)}${getLoopbackUrl(port)}`,
  );
  console.log(`
Aplomb is running. Ctrl-C stops it.

${addresses.join("\n")}
  demo login  ${DEMO_CREDENTIALS.email} / ${DEMO_CREDENTIALS.password}

Password reset emails are printed here.
`);
}

function startApiAndMetro(
  apiEnvironment: Environment,
): ReturnType<typeof concurrently> {
  const uvicornArguments = buildUvicornArguments(options.host, PORTS.api).join(
    " ",
  );
  return concurrently(
    [
      {
        name: "api",
        command: `${PYTHON_PATH} -m uvicorn ${uvicornArguments} --reload --reload-dir=app --log-level=warning`,
        cwd: SERVER_DIRECTORY,
        env: apiEnvironment,
      },
      {
        name: "metro",
        command: `react-native start --host=${options.host} --port=${PORTS.metro} --no-interactive`,
      },
    ].filter(({ name }) => isServerEnabled(name)),
    { killOthersOn: ["success", "failure"], prefixColors: "auto" },
  );
}

async function runServers({ addCleanup }: CleanupStack): Promise<void> {
  await assertPortsAreFree();
  const databaseUrl = getDatabaseUrl();
  await createMissingDatabase(databaseUrl);
  await migrateDatabase(databaseUrl);
  await mkdir(MEDIA_DIRECTORY, { recursive: true });

  const receivedEmails: ReceivedEmail[] = [];
  const mailSink = await startMailSink((email) => {
    receivedEmails.push(email);
    printEmail(email);
  });
  addCleanup(mailSink.stop);

  const { commands, result } = startApiAndMetro(
    buildApiEnvironment({
      databaseUrl,
      mediaDirectory: MEDIA_DIRECTORY,
      smtpPort: mailSink.port,
    }),
  );
  // concurrently has already printed which command failed.
  const completion = result.catch(() => {
    process.exitCode = 1;
  });
  addCleanup(() => {
    commands.forEach((command) => command.kill());
    return completion;
  });

  function hasExited(): boolean {
    return commands.some((command) => command.state !== "started");
  }

  await waitUntilHealthy(API_BASE_URL, hasExited);
  await seedDemoAccount({ baseUrl: API_BASE_URL });

  const preview = await startPreviewServer({
    port: PORTS.preview,
    apiBaseUrl: API_BASE_URL,
    receivedEmails,
  });
  addCleanup(preview.stop);

  if (!hasExited()) printAddresses();
  await completion;
}

const cleanupStack = createCleanupStack();
void runServers(cleanupStack)
  .catch((error: unknown) => {
    console.error(error instanceof SetupError ? error.message : error);
    process.exitCode = 1;
  })
  .finally(cleanupStack.runCleanups);
