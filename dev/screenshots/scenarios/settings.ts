import { expect } from "@playwright/test";

import { openSettings } from "../../playwright/account-steps";
import { pressButton } from "../../playwright/controls";
import { scenario } from "../scenario";

scenario("settings", async ({ page, launchSignedIn, captureScreen }) => {
  await launchSignedIn("demo");
  await expect(page.getByText("Giulia Marchetti")).toBeVisible();
  await openSettings(page);
  await expect(page.getByRole("switch", { name: "App lock" })).toBeVisible();
  await captureScreen("settings", { fullHeight: true });

  await pressButton(page, /^Language/);
  await expect(page.getByRole("radiogroup")).toBeVisible();
  await captureScreen("language");
});

scenario("new account", async ({ page, launchSignedIn, captureScreen }) => {
  await launchSignedIn("empty");
  await expect(page.getByText("No patients yet")).toBeVisible();
  await openSettings(page);
  await expect(page.getByText("Add your name")).toBeVisible();
  await captureScreen("settings-empty");
});
