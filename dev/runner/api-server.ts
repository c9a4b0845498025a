import { startApiProcess } from "./api-process";
import { startWithRollback } from "./cleanup-stack";
import { createTemporaryStorage, migrateDatabase } from "./database";
import type { ReceivedEmail } from "./mail-sink";
import { startMailSink } from "./mail-sink";
import { findFreePort, getLoopbackUrl } from "./ports";

export interface TemporaryApiServer {
  readonly baseUrl: string;
  readonly databaseUrl: string;
  readonly mediaDirectory: string;
  /** Grows as emails arrive, which can be after the response that caused them. */
  readonly receivedEmails: readonly ReceivedEmail[];
  /** Ends the server as a crash would. Its database and files stay. */
  kill(): Promise<void>;
  /** Starts the server again at `baseUrl`, after killing it if it still runs. */
  restart(): Promise<void>;
  /** Ends the server and deletes its database and files. */
  stop(): Promise<void>;
}

/** Starts the real server on a free port, with an empty, migrated database. */
export function startTemporaryApiServer({
  workerCount = 1,
} = {}): Promise<TemporaryApiServer> {
  return startWithRollback(async ({ addCleanup, runCleanups }) => {
    const { databaseUrl, mediaDirectory, deleteStorage } =
      await createTemporaryStorage();
    addCleanup(deleteStorage);
    await migrateDatabase(databaseUrl);

    const receivedEmails: ReceivedEmail[] = [];
    const mailSink = await startMailSink((email) => receivedEmails.push(email));
    addCleanup(mailSink.stop);

    const options = {
      databaseUrl,
      mediaDirectory,
      smtpPort: mailSink.port,
      port: await findFreePort(),
      workerCount,
    };
    let apiProcess = await startApiProcess(options);
    addCleanup(() => apiProcess.kill());

    return {
      baseUrl: getLoopbackUrl(options.port),
      databaseUrl,
      mediaDirectory,
      receivedEmails,
      kill: () => apiProcess.kill(),
      async restart() {
        await apiProcess.kill();
        apiProcess = await startApiProcess(options);
      },
      stop: runCleanups,
    };
  });
}
