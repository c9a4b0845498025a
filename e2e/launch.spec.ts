import { expect } from "@playwright/test";

import { registerAccount } from "../dev/playwright/accounts";
import {
  disableCondition,
  enableCondition,
} from "../dev/playwright/conditions";
import { test } from "../dev/playwright/fixtures";
import { launchApp } from "../dev/playwright/launch-app";

test("an app that opens offline syncs when the connection returns", async ({
  page,
}) => {
  const offlineBanner = page.getByText("Offline – changes will sync");
  await enableCondition(page, "offline");
  await launchApp(page, await registerAccount());
  await expect(offlineBanner).toBeVisible();

  const syncResponse = page.waitForResponse("**/api/sync");
  await disableCondition(page, "offline");

  expect((await syncResponse).status()).toBe(200);
  await expect(offlineBanner).toBeHidden();
});
