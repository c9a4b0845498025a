import { expect, type Page } from "@playwright/test";

import { enableCondition } from "../../playwright/conditions";
import { openNewestCycle } from "../../playwright/open-cycle";
import { scenario } from "../scenario";
import { seedCycle } from "../seed-cycle";

async function openRebalancing(
  page: Page,
  lastName: string,
  sessionIndex = 0,
): Promise<void> {
  await openNewestCycle(page, lastName);
  await page
    .getByRole("button", { name: /^Session \d/ })
    .nth(sessionIndex)
    .click();
  await page.getByRole("button", { name: /^Rebalancing/ }).click();
  await expect(page.getByRole("tab", { name: "Compare" })).toBeVisible();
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
  await openNewestCycle(page, "Oliveira");
  await enableCondition(page, "offline");
  await page.getByRole("button", { name: "Add session" }).click();
  await page.getByRole("button", { name: /^Rebalancing/ }).click();
  await expect(page.getByRole("button", { name: "Same joint" })).toBeVisible();
  await captureScreen("follow-up");

  await page.getByRole("button", { name: "Same joint" }).click();
  await page.getByRole("radio", { name: "Pain 0 of 10" }).click();
  const angleInput = page.getByRole("textbox", { name: "Compensation angle" });
  await angleInput.fill("181");
  await expect(page.getByRole("alert")).toBeVisible();
  await captureScreen("invalid-angle");

  await angleInput.fill("140.5");
  await selectTab(page, "Post");
  await page.getByRole("radio", { name: "Pain 2 of 10" }).click();
  await page.getByRole("button", { name: /^Joint/ }).click();
  await page.getByRole("radio", { name: "Knee flexion" }).click();
  await page.getByRole("button", { name: "Done" }).click();
  await angleInput.fill("140.5");
  await captureScreen("post-other-joint");
  await selectTab(page, "Compare");
  await captureScreen("compare-not-available");
});

scenario("worsened", async ({ page, launchSignedIn, captureScreen }) => {
  await launchSignedIn("demo");
  await openRebalancing(page, "Ávila");
  await captureScreen("compare-worsened", { fullHeight: true });
});

scenario(
  "archived posture",
  async ({ page, launchSignedIn, captureScreen }) => {
    await launchSignedIn("demo");
    await openRebalancing(page, "Sow", -1);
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
