import { execFile } from "node:child_process";
import { existsSync, writeFileSync } from "node:fs";
import path from "node:path";
import { promisify } from "node:util";

import { waitUntil } from "../../testing/wait-until";
import { createTemporaryStorage } from "../database";

const CRASHING_SCRIPT = `
  require("../database").createTemporaryStorage().then(({ mediaDirectory }) => {
    process.stdout.write(mediaDirectory, () => process.kill(process.pid, "SIGKILL"));
  });
`;

test("deleteStorage deletes a media directory that holds files", async () => {
  const { mediaDirectory, deleteStorage } = await createTemporaryStorage();
  writeFileSync(path.join(mediaDirectory, "photo.jpg"), "");

  await deleteStorage();

  expect(existsSync(mediaDirectory)).toBe(false);
});

test("the media directory is deleted after its process crashes", async () => {
  const { signal, stdout: mediaDirectory } = await promisify(execFile)(
    process.execPath,
    ["--require=tsx/cjs", "--eval", CRASHING_SCRIPT],
    { cwd: __dirname },
  ).catch((error) => error);

  expect(signal).toBe("SIGKILL");
  expect(mediaDirectory).toContain("aplomb-media-");
  await waitUntil(() => !existsSync(mediaDirectory));
});
