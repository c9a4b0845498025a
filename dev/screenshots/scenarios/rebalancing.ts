import { expect, type Page } from "@playwright/test";

import { openNewestCycle } from "../../playwright/open-cycle";
import {
  addOfflineSession,
  openColumn,
  openNewestSession,
} from "../../playwright/open-session";
import { scenario } from "../scenario";
import { seedCycle } from "../seed-cycle";

async function openRebalancing(page: Page, lastName: string): Promise<void> {
  await openNewestSession(page, lastName);
  await openColumn(page, "Rebalancing");
}

async function selectTab(page: Page, name: string): Promise<void> {
  await page.getByRole("tab", { name }).click();
  await expect(page.getByRole("tab", { name, selected: true })).toBeVisible();
}

scenario(
  "complete session",
  async ({ page, launchSignedIn, captureScreen }) => {
    await launchSignedIn("demo");
    await openRebalancing(page, "Marchetti");
    await captureScreen("compare", { fullHeight: true });
    await selectTab(page, "Pre");
    await captureScreen("pre");
    await page.getByRole("button", { name: /^Joint/ }).click();
    await expect(page.getByRole("dialog")).toBeVisible();
    await captureScreen("joint");
    await page.getByRole("button", { name: "Done" }).click();
    await selectTab(page, "Post");
    await page
      .getByRole("checkbox", { name: "Rounded shoulders" })
      .first()
      .scrollIntoViewIfNeeded();
    await captureScreen("post-postures");
  },
);

scenario("follow-up", async ({ page, launchSignedIn, captureScreen }) => {
  await launchSignedIn("demo");
  await addOfflineSession(page, "Oliveira");
  await openColumn(page, "Rebalancing");
  await expect(page.getByRole("button", { name: "Same joint" })).toBeVisible();
  await page.getByRole("slider").click();
  await expect(page.getByRole("radio", { name: "Pain 5 of 10" })).toBeChecked();
  await page.getByRole("button", { name: "Clear pain" }).click();
  await captureScreen("follow-up");

  await page.getByRole("button", { name: "Same joint" }).click();
  await page.getByRole("radio", { name: "Pain 0 of 10" }).click();
  const angleInput = page.getByRole("textbox", { name: "Compensation angle" });
  await angleInput.fill("181");
  await expect(page.getByRole("alert")).toBeVisible();
  await captureScreen("invalid-angle", { fullHeight: true });

  await page.getByRole("button", { name: "Continue to Post" }).click();
  await expect(page.getByRole("dialog")).toBeVisible();
  await captureScreen("invalid-angle-discard");
  await page.getByRole("button", { name: "Keep editing" }).click();

  await angleInput.fill("140.5");
  await selectTab(page, "Post");
  await page.getByRole("radio", { name: "Pain 2 of 10" }).click();
  await page.getByRole("button", { name: /^Joint/ }).click();
  await page.getByRole("radio", { name: "Knee flexion" }).click();
  await page.getByRole("button", { name: "Done" }).click();
  await angleInput.fill("140.5");
  await captureScreen("post-other-joint");
  await selectTab(page, "Compare");
  await captureScreen("compare-not-available", { fullHeight: true });
});

scenario(
  "long joint label",
  async ({ page, launchSignedIn, captureScreen }) => {
    await launchSignedIn("demo");
    await addOfflineSession(page, "Vasconcelos");
    await openColumn(page, "Rebalancing");
    await page.getByRole("button", { name: "Same joint" }).click();
    await captureScreen("long-joint-label", { fullHeight: true });
  },
);

scenario("worsened", async ({ page, launchSignedIn, captureScreen }) => {
  await launchSignedIn("demo");
  await openRebalancing(page, "Ávila");
  await captureScreen("compare-worsened", { fullHeight: true });
});

scenario(
  "archived posture",
  async ({ page, launchSignedIn, captureScreen }) => {
    await launchSignedIn("demo");
    await openNewestCycle(page, "Sow");
    await page
      .getByRole("button", { name: /^Session \d/ })
      .last()
      .click();
    await openColumn(page, "Rebalancing");
    await selectTab(page, "Pre");
    await page
      .getByRole("checkbox", { name: "Archived" })
      .first()
      .scrollIntoViewIfNeeded();
    await captureScreen("archived-posture");
  },
);

scenario("empty lists", async ({ page, launchSignedIn, captureScreen }) => {
  await seedCycle(await launchSignedIn("empty"), [[]]);
  await openRebalancing(page, "Marchetti");
  await captureScreen("empty-lists", { fullHeight: true });
});
