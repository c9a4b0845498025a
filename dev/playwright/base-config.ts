import path from "node:path";

import { defineConfig } from "@playwright/test";

import { getChromiumLaunchOptions } from "../runner/chromium";
import { ARTIFACTS_DIRECTORY } from "../runner/paths";

// A run empties its output directory, so concurrent runs need one each.
// The workers load this file too, and inherit the value.
process.env.PLAYWRIGHT_RUN_ID ??= String(process.pid);

export const baseConfig = defineConfig({
  globalSetup: path.join(__dirname, "global-setup.ts"),
  outputDir: path.join(
    ARTIFACTS_DIRECTORY,
    "playwright",
    process.env.PLAYWRIGHT_RUN_ID,
  ),
  preserveOutput: "failures-only",
  reporter: "list",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: getChromiumLaunchOptions(),
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    isMobile: true,
    locale: "en-GB",
    screenshot: "only-on-failure",
  },
});
