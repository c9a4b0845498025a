import { mkdirSync, rmSync } from "node:fs";
import path from "node:path";

import { ARTIFACTS_DIRECTORY } from "../runner/paths";
import { checkAutolinking } from "./autolinking";
import { PLATFORMS, runCommand } from "./commands";
import { checkReleaseBundle } from "./release-bundle";

const OUTPUT_DIRECTORY = path.join(ARTIFACTS_DIRECTORY, "native");
const BYTES_PER_MEGABYTE = 1_000_000;

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

const packageCount = checkAutolinking();
console.log(`autolinking: ${packageCount} native packages on both platforms`);

runCommand("react-native", [
  "codegen",
  `--outputPath=${path.join(OUTPUT_DIRECTORY, "codegen")}`,
]);
console.log("codegen: generated for both platforms");

for (const platform of PLATFORMS) {
  const sizeMegabytes =
    checkReleaseBundle(platform, OUTPUT_DIRECTORY) / BYTES_PER_MEGABYTE;
  console.log(
    `${platform}: ${sizeMegabytes.toFixed(1)} MB of Hermes bytecode, without development code`,
  );
}
