import { expect } from "@playwright/test";

import { openSettings } from "../../playwright/account-steps";
import { getField, pressButton } from "../../playwright/controls";
import { injectApiFault } from "../../playwright/api-faults";
import { disableCondition, enableCondition } from "../../playwright/conditions";
import { scenario } from "../scenario";

scenario("app lock", async ({ page, launchSignedIn, captureScreen }) => {
  await launchSignedIn("demo");
  await expect(page.getByText("Protect your patients’ records")).toBeVisible();
  await captureScreen("lock-offer");

  await pressButton(page, "Turn on lock");
  await pressButton(page, "Accept");
  await expect(page.getByText("Aplomb now locks")).toBeVisible();
  await page.reload();
  await pressButton(page, "Cancel");
  await captureScreen("locked");

  await pressButton(page, "Unlock");
  await pressButton(page, "Reject");
  await expect(page.getByRole("alert")).toBeVisible();
  await captureScreen("locked-failed");

  await pressButton(page, "Sign in with password");
  await expect(page.getByRole("dialog")).toBeVisible();
  await captureScreen("locked-sign-in");

  await pressButton(page, "Cancel");
  await pressButton(page, "Unlock");
  await pressButton(page, "Accept");
  await openSettings(page);
  await page.getByRole("switch", { name: "App lock" }).click();
  await pressButton(page, "Reject");
  await expect(getField(page, "Password")).toBeVisible();
  await captureScreen("lock-disable-password");
});

scenario("export", async ({ page, launchSignedIn, captureScreen }) => {
  await launchSignedIn("demo");
  await openSettings(page);
  await pressButton(page, /^Export my data/);
  await expect(page.getByRole("dialog")).toBeVisible();
  await captureScreen("export");

  await enableCondition(page, "offline");
  await expect(page.getByText("You’re offline.")).toBeVisible();
  await captureScreen("export-offline");
  await disableCondition(page, "offline");

  const removeFailure = await injectApiFault(page, "/account/export", 500);
  await pressButton(page, "Export");
  await expect(page.getByRole("alert")).toBeVisible();
  await captureScreen("export-failed");
  await removeFailure();

  const unblock = await injectApiFault(page, "/account/export", "blocked");
  await pressButton(page, "Retry");
  await expect(page.getByText("Downloading your data…")).toBeVisible();
  await captureScreen("export-progress");

  await enableCondition(page, "share-failure");
  await unblock();
  await expect(page.getByText("sharing didn’t open")).toBeVisible();
  await captureScreen("export-share-failed");
});

scenario(
  "incomplete export",
  async ({ page, launchSignedIn, captureScreen }) => {
    await launchSignedIn("empty");
    await openSettings(page);
    await injectApiFault(page, "/sync", 500);
    await injectApiFault(page, "/profiles", 500);
    await pressButton(page, /Add your name/);
    await getField(page, "Name").fill("Ana Costa");
    await pressButton(page, "Save");
    await pressButton(page, /^Export my data/);
    await pressButton(page, "Export");
    await expect(page.getByText("1 unsent edit")).toBeVisible();
    await captureScreen("export-incomplete");
  },
);
