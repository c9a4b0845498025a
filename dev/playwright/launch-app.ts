import type { Page } from "@playwright/test";

import { createAppRuntime } from "../../src/core/app-runtime";
import type { ApiTransport } from "../../src/core/services/network-services";
import { createFakeServices } from "../fakes/fake-services";
import { STORAGE_NAMES } from "../preview/storage-names";
import { createNodeTransport } from "../runner/node-transport";
import type { Account } from "./accounts";
import { getApiBaseUrl, getPreviewUrl } from "./preview-url";

/** With this parameter, saving a source file does not reload the page during a test. */
const APP_PATH = "/?webpack-dev-server-live-reload=false";
/** Gives access to the preview's storage without starting the app. */
const STATIC_FILE_PATH = "/page.css";

/** Returns what the app stores at sign-in. The login response is replayed, which saves a bcrypt hash. */
async function buildSignedInEntries(
  account: Account,
): Promise<[string, string][]> {
  const transport: ApiTransport = {
    ...createNodeTransport(getApiBaseUrl()),
    httpAdapter: async (config) => ({
      status: 200,
      statusText: "OK",
      headers: {},
      config,
      data: { token: account.token, user: account.user },
    }),
  };
  const services = createFakeServices({
    server: { createTransport: () => transport },
  });
  const result = await createAppRuntime(services).authActions.signIn(account);
  if (result.status === "failed") {
    throw new Error(`signIn failed with reason ${result.reason}`);
  }
  return [...services.keyValueStorage.values];
}

async function storeSignedInState(page: Page, account: Account): Promise<void> {
  await page.goto(getPreviewUrl(STATIC_FILE_PATH));
  await page.evaluate(
    async ({ names, token, entries }) => {
      localStorage.setItem(names.tokenKey, token);
      const request = indexedDB.open(names.valueDatabase);
      request.onupgradeneeded = () =>
        request.result.createObjectStore(names.objectStore);
      await new Promise((resolve) => (request.onsuccess = resolve));
      const transaction = request.result.transaction(
        names.objectStore,
        "readwrite",
      );
      for (const [key, value] of entries) {
        transaction.objectStore(names.objectStore).put(value, key);
      }
      await new Promise((resolve) => (transaction.oncomplete = resolve));
    },
    {
      names: STORAGE_NAMES,
      token: account.token,
      entries: await buildSignedInEntries(account),
    },
  );
}

/** Opens the app, signed in if `account` is given. `page.reload()` restarts it. */
export async function launchApp(page: Page, account?: Account): Promise<void> {
  if (account !== undefined) await storeSignedInState(page, account);
  await page.goto(getPreviewUrl(APP_PATH));
  await page.locator("#root:not(:empty)").waitFor();
}
