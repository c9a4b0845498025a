import { expect, type Page } from "@playwright/test";

import {
  addOfflineSession,
  openColumn,
  openNewestSession,
} from "../../playwright/open-session";
import { launchApp } from "../../playwright/launch-app";
import { scenario } from "../scenario";
import { seedCycle } from "../seed-cycle";

async function waitForThumbnails(page: Page): Promise<void> {
  await expect(page.getByRole("button", { name: "Downloading" })).toHaveCount(
    0,
  );
}

scenario(
  "complete session",
  async ({ page, launchSignedIn, captureScreen }) => {
    await launchSignedIn("demo");
    await openNewestSession(page, "Marchetti");
    await waitForThumbnails(page);
    await captureScreen("session", { fullHeight: true });

    await page.getByRole("button", { name: "More actions" }).click();
    await expect(
      page.getByRole("button", { name: "Change date" }),
    ).toBeVisible();
    await captureScreen("menu");

    await page.getByRole("button", { name: "Delete session" }).click();
    await expect(page.getByText(/^Delete session \d/)).toBeVisible();
    await captureScreen("delete");

    await page.getByRole("button", { name: "Cancel" }).click();
    await openColumn(page, "Notes");
    await captureScreen("notes", { fullHeight: true });
  },
);

scenario("new session", async ({ page, launchSignedIn, captureScreen }) => {
  await launchSignedIn("demo");
  await addOfflineSession(page, "Oliveira");
  await captureScreen("session-empty");

  await page.getByRole("switch", { name: "Scoliosis overview" }).click();
  await expect(page.getByRole("switch", { checked: true })).toBeVisible();
  await captureScreen("session-scoliosis-empty");

  await page.getByRole("button", { name: "Add the curve" }).click();
  await page.getByRole("textbox", { name: "Cobb angle" }).fill("95");
  await expect(page.getByText("Enter a value from 0 to 90.")).toBeVisible();
  await captureScreen("scoliosis-error", { fullHeight: true });
});

scenario("double curve", async ({ page, launchSignedIn, captureScreen }) => {
  await launchSignedIn("demo");
  await openNewestSession(page, "Ferrer");
  await waitForThumbnails(page);
  await captureScreen("session-scoliosis", { fullHeight: true });

  await page.getByRole("button", { name: "Double curve" }).click();
  await expect(page.getByRole("radio", { name: "Double" })).toBeVisible();
  await captureScreen("scoliosis", { fullHeight: true });
});

scenario("long texts", async ({ page, launchSignedIn, captureScreen }) => {
  await launchSignedIn("demo");
  await openNewestSession(page, "Vasconcelos");
  await captureScreen("session-long", { fullHeight: true });

  await openColumn(page, "Notes");
  await captureScreen("notes-long", { fullHeight: true });
});

scenario(
  "deleted elsewhere",
  async ({ page, secondPage, launchSignedIn, captureScreen }) => {
    const account = await launchSignedIn("empty");
    await seedCycle(account, [[]]);
    await openNewestSession(page, "Marchetti");

    await launchApp(secondPage, account);
    await openNewestSession(secondPage, "Marchetti");
    await secondPage.getByRole("button", { name: "More actions" }).click();
    await secondPage.getByRole("button", { name: "Delete session" }).click();
    await secondPage
      .getByRole("dialog", { name: "Delete session" })
      .getByRole("button", { name: "Delete session" })
      .click();

    await expect(page.getByText("This session was deleted")).toBeVisible();
    await captureScreen("session-deleted");
  },
);
