import { readFileSync, statSync } from "node:fs";
import path from "node:path";

import { ROOT_DIRECTORY } from "../runner/paths";
import { runCommand, type PlatformName } from "./commands";

// The bundles are never run, so the address uses a reserved domain.
const API_URL = "https://api.aplomb.invalid";
const DEVELOPMENT_DIRECTORIES = ["dev", "e2e"];

// The compiler that React Native's Gradle and Xcode builds run. Its package has no `bin` entry.
const HERMESC_PATH = path.join(
  ROOT_DIRECTORY,
  "node_modules/hermes-compiler/hermesc",
  process.platform === "darwin" ? "osx-bin" : "linux64-bin",
  "hermesc",
);

export function findDevelopmentSources(
  sourcePaths: readonly string[],
): string[] {
  return sourcePaths
    .map((sourcePath) => path.relative(ROOT_DIRECTORY, sourcePath))
    .filter((relativePath) =>
      DEVELOPMENT_DIRECTORIES.some((directory) =>
        relativePath.startsWith(directory + path.sep),
      ),
    );
}

function createBundle(platform: PlatformName, bundlePath: string): void {
  runCommand(
    "react-native",
    [
      "bundle",
      `--platform=${platform}`,
      "--entry-file=index.js",
      "--dev=false",
      // Gradle and Xcode leave minification to Hermes too.
      "--minify=false",
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ],
    { API_URL },
  );
}

function checkBundleContent(bundlePath: string): void {
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(`${bundlePath}.map`, "utf8"),
  );
  const developmentSources = findDevelopmentSources(sources);
  if (developmentSources.length > 0) {
    throw new Error(
      `${bundlePath} holds development code: ${developmentSources.join(", ")}`,
    );
  }
  if (!readFileSync(bundlePath, "utf8").includes(API_URL)) {
    throw new Error(`${bundlePath} does not hold API_URL ${API_URL}`);
  }
}

/** Returns the size of the Hermes bytecode in bytes. */
export function checkReleaseBundle(
  platform: PlatformName,
  outputDirectory: string,
): number {
  const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
  const bytecodePath = path.join(outputDirectory, `${platform}.hbc`);
  createBundle(platform, bundlePath);
  checkBundleContent(bundlePath);
  runCommand(HERMESC_PATH, [
    "-emit-binary",
    "-O",
    "-w",
    "-out",
    bytecodePath,
    bundlePath,
  ]);
  return statSync(bytecodePath).size;
}
