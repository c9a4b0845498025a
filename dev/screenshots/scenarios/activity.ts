import { expect } from "@playwright/test";

import { scenario } from "../scenario";

scenario("activity", async ({ page, launchSignedIn, captureScreen }) => {
  await launchSignedIn("demo");
  await page.getByRole("tab", { name: "Activity" }).click();
  await expect(page.getByText("Today’s sessions")).toBeVisible();
  await captureScreen("activity", { fullHeight: true });
});

scenario("no activity", async ({ page, launchSignedIn, captureScreen }) => {
  await launchSignedIn("empty");
  await page.getByRole("tab", { name: "Activity" }).click();
  await expect(page.getByText("No activity yet")).toBeVisible();
  await captureScreen("no-patients");

  await page.getByRole("button", { name: "Add patient" }).click();
  await page.getByLabel("First name").fill("Ana");
  await page.getByLabel("Last name").fill("Silva");
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByRole("heading", { name: "Ana Silva" })).toBeVisible();
  await page.reload();
  await page.getByRole("tab", { name: "Activity" }).click();
  await expect(page.getByText("No sessions yet today")).toBeVisible();
  await captureScreen("empty-sections");
});
