import { readdirSync } from "node:fs";
import path from "node:path";

import { dependencies } from "../../package.json";
import { ROOT_DIRECTORY } from "../runner/paths";
import { PLATFORMS, runCommand, type PlatformName } from "./commands";

/** The part of the output of `react-native config` that Gradle and CocoaPods link from. */
interface AutolinkingConfig {
  readonly dependencies: Readonly<
    Record<string, { platforms: Record<PlatformName, object | null> }>
  >;
}

function hasNativeCode(packageName: string): boolean {
  return readdirSync(
    path.join(ROOT_DIRECTORY, "node_modules", packageName),
  ).some(
    (entryName) => entryName === "android" || entryName.endsWith(".podspec"),
  );
}

export function findUnlinkedPackages(
  packageNames: readonly string[],
  config: AutolinkingConfig,
): string[] {
  return packageNames.flatMap((packageName) =>
    PLATFORMS.filter(
      (platform) => !config.dependencies[packageName]?.platforms[platform],
    ).map((platform) => `${packageName} (${platform})`),
  );
}

/** Returns the number of native packages. */
export function checkAutolinking(): number {
  const nativePackageNames = Object.keys(dependencies).filter(
    (packageName) =>
      packageName !== "react-native" && hasNativeCode(packageName),
  );
  const config: AutolinkingConfig = JSON.parse(
    runCommand("react-native", ["config"]),
  );
  const unlinkedPackages = findUnlinkedPackages(nativePackageNames, config);
  if (unlinkedPackages.length > 0) {
    throw new Error(
      `Packages are not autolinked: ${unlinkedPackages.join(", ")}`,
    );
  }
  return nativePackageNames.length;
}
