import { parseArgs } from "node:util";

import { z } from "zod";

import { startTemporaryApiServer } from "../runner/api-server";
import { runRandomHistories } from "./run-history";
import {
  createFakeServerAccount,
  createRealServerAccount,
} from "./simulated-accounts";

const zOptions = z.object({
  histories: z.coerce.number().int().positive(),
  server: z.enum(["fake", "real"]),
  seed: z.coerce.number().int(),
  shrink: z.boolean(),
});

function parseOptions(): z.infer<typeof zOptions> {
  const { values } = parseArgs({
    options: {
      histories: { type: "string", default: "1000" },
      server: { type: "string", default: "fake" },
      seed: { type: "string", default: "1" },
      shrink: { type: "boolean", default: false },
    },
  });
  const result = zOptions.safeParse(values);
  if (!result.success) throw new Error(z.prettifyError(result.error));
  return result.data;
}

async function simulateSync(): Promise<void> {
  const { histories, server, seed, shrink } = parseOptions();
  const apiServer = server === "real" ? await startTemporaryApiServer() : null;
  try {
    const statistics = await runRandomHistories({
      historyCount: histories,
      seed,
      shrinksFailure: shrink,
      createAccount: () =>
        apiServer
          ? createRealServerAccount(apiServer.baseUrl)
          : createFakeServerAccount(),
    });
    console.log(
      `${histories} histories passed on the ${server} server with seed ${seed}.`,
    );
    console.table(statistics);
  } finally {
    await apiServer?.stop();
  }
}

simulateSync().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
