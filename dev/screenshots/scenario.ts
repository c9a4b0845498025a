import path from "node:path";

import type { Page } from "@playwright/test";

import type { Account } from "../playwright/accounts";
import {
  registerAccount,
  registerDemoCopy,
  signInToDemoAccount,
} from "../playwright/accounts";
import { test } from "../playwright/fixtures";
import { launchApp } from "../playwright/launch-app";
import { getApiBaseUrl } from "../playwright/preview-url";
import { ARTIFACTS_DIRECTORY } from "../runner/paths";
import { enlargeViewportToContent, waitUntilSettled } from "./page-layout";
import { applyVariant, DEFAULT_VARIANT, getSelectedVariants } from "./variants";

const OUTPUT_DIRECTORY = path.join(ARTIFACTS_DIRECTORY, "screenshots");

/** All scenarios share `demo`, so it is read-only. `demo-copy` takes longer to set up. */
type AccountKind = "empty" | "demo" | "demo-copy";

interface ScenarioFixtures {
  /** Launches the app signed in. `launchApp(page)` launches it signed out. */
  launchSignedIn: (kind: AccountKind) => Promise<Account>;
  /** Writes one image of the current screen for each selected variant. */
  captureScreen: (
    name: string,
    options?: { fullHeight?: boolean },
  ) => Promise<void>;
}

interface WorkerFixtures {
  getDemoAccount: () => Promise<Account>;
}

async function forbidWrites(page: Page): Promise<void> {
  await page.context().route(`${getApiBaseUrl()}/**`, async (route) => {
    const request = route.request();
    if (request.method() === "GET") return route.fallback();
    await route.abort();
    throw new Error(
      `The "demo" account is read-only, got ${request.method()} ${request.url()}. Use "demo-copy".`,
    );
  });
}

export const scenario = test.extend<ScenarioFixtures, WorkerFixtures>({
  getDemoAccount: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, provide) => {
      let account: Account | undefined;
      await provide(async () => (account ??= await signInToDemoAccount()));
    },
    { scope: "worker" },
  ],

  async launchSignedIn({ page, getDemoAccount }, provide) {
    const accountFactories = {
      empty: registerAccount,
      demo: getDemoAccount,
      "demo-copy": registerDemoCopy,
    };
    await provide(async (kind) => {
      const account = await accountFactories[kind]();
      if (kind === "demo") await forbidWrites(page);
      await launchApp(page, account);
      return account;
    });
  },

  async captureScreen({ page, context }, provide, testInfo) {
    const variants = getSelectedVariants();
    const feature = path.parse(testInfo.file).name;
    const cdpSession = await context.newCDPSession(page);
    await applyVariant(page, cdpSession, DEFAULT_VARIANT);

    await provide(async (name, { fullHeight = false } = {}) => {
      for (const variant of variants) {
        await applyVariant(page, cdpSession, variant);
        await waitUntilSettled(page);
        if (fullHeight) await enlargeViewportToContent(page, variant.viewport);
        const fileName = `${name}.${variant.name}.png`;
        await page.screenshot({
          path: path.join(OUTPUT_DIRECTORY, variant.locale, feature, fileName),
        });
      }
      await applyVariant(page, cdpSession, DEFAULT_VARIANT);
    });
  },
});
