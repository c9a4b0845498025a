import { execFile } from "node:child_process";
import { existsSync } from "node:fs";
import { promisify } from "node:util";

import { waitUntil } from "../../testing/wait-until";
import { isPortInUse } from "../ports";

const CRASHING_SCRIPT = `
  require("../api-server").startTemporaryApiServer().then((server) => {
    process.stdout.write(JSON.stringify(server), () => process.kill(process.pid, "SIGKILL"));
  });
`;

describe("after the process that started a temporary server crashes", () => {
  let server;

  beforeAll(async () => {
    const crash = await promisify(execFile)(
      process.execPath,
      ["--require=tsx/cjs", "--eval", CRASHING_SCRIPT],
      { cwd: __dirname },
    ).catch((error) => error);
    if (crash.signal !== "SIGKILL") throw crash;
    server = JSON.parse(crash.stdout);
  }, 180_000);

  test("the media directory is deleted", async () => {
    await expect(
      waitUntil(() => !existsSync(server.mediaDirectory)),
    ).resolves.toBeUndefined();
  });

  test("the server stops listening", async () => {
    const port = Number(new URL(server.baseUrl).port);

    await expect(
      waitUntil(async () => !(await isPortInUse(port))),
    ).resolves.toBeUndefined();
  });
});
