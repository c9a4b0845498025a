import type { BrowserContext, Page } from "@playwright/test";
import { test as baseTest, expect } from "@playwright/test";

interface Fixtures {
  prepareContext: (context: BrowserContext) => Promise<void>;
  /** A second device: a page in its own browser profile. */
  secondPage: Page;
}

export const test = baseTest.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  async prepareContext({}, provide, testInfo) {
    const pageErrors: string[] = [];
    const consoleErrors = new Set<string>();

    await provide(async (context) => {
      context.on("weberror", (webError) => {
        pageErrors.push(webError.error().stack || webError.error().message);
      });
      context.on("console", (message) => {
        if (message.type() === "error") consoleErrors.add(message.text());
      });
    });

    // An error that an error boundary caught appears only in the console.
    if (testInfo.status !== testInfo.expectedStatus) {
      consoleErrors.forEach((text) => console.error(`[browser] ${text}`));
    }
    expect(pageErrors, "uncaught errors in the page").toEqual([]);
  },

  async context({ context, prepareContext }, provide) {
    await prepareContext(context);
    await provide(context);
  },

  async secondPage({ browser, prepareContext }, provide) {
    const context = await browser.newContext();
    await prepareContext(context);
    await provide(await context.newPage());
    await context.close();
  },
});
