import { expect } from "@playwright/test";

import { enableCondition } from "../../playwright/conditions";
import { launchApp } from "../../playwright/launch-app";
import { scenario } from "../scenario";

scenario("launch", async ({ page, captureScreen }) => {
  await enableCondition(page, "storage-read-blocked");
  await launchApp(page);
  await captureScreen("launch");
});

scenario("unreadable storage", async ({ page, captureScreen }) => {
  await enableCondition(page, "storage-read-failure");
  await launchApp(page);
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await captureScreen("launch-error");
});

scenario("offline banner", async ({ page, launchSignedIn, captureScreen }) => {
  await launchSignedIn("demo");
  await expect(page.getByRole("button", { name: "Marchetti" })).toBeVisible();
  await enableCondition(page, "offline");
  await expect(page.getByText("Offline – changes will sync")).toBeVisible();
  await captureScreen("offline");
});
