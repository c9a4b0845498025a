import type { LaunchOptions } from "@playwright/test";
import which from "which";

import { SetupError } from "./setup-error";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

function findChromium(): string {
  const configuredPath = process.env.CHROMIUM_PATH;
  for (const name of configuredPath ? [configuredPath] : EXECUTABLE_NAMES) {
    const executablePath = which.sync(name, { nothrow: true });
    if (executablePath !== null) return executablePath;
  }
  throw new SetupError(
    "Chromium was not found. Add it to PATH, or set CHROMIUM_PATH to its executable.",
  );
}

export function getChromiumLaunchOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    // Playwright turns off background networking, yet Chromium still looks up its vendor's hosts.
    args: [
      "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost",
      "--no-proxy-server",
      "--disable-quic",
      "--disable-gpu",
    ],
  };
}
