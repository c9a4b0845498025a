import { expect, type Page } from "@playwright/test";

import { injectApiFault } from "../../playwright/api-faults";
import { enableCondition } from "../../playwright/conditions";
import { getButton } from "../../playwright/controls";
import { openCustomiseReport } from "../../playwright/open-report";
import { getApiBaseUrl } from "../../playwright/preview-url";
import { scenario } from "../scenario";

async function openPatient(page: Page, lastName: string): Promise<void> {
  await page.getByLabel("Search by name").fill(lastName);
  await page.getByRole("button", { name: lastName }).click();
}

async function waitForSheet(page: Page, text: string): Promise<void> {
  await expect(page.getByRole("dialog").getByText(text)).toBeVisible();
}

for (const [name, lastName] of [
  ["customise", "Marchetti"],
  ["customise-without-cycles", "Tanaka"],
  ["customise-long-text", "Vasconcelos"],
] as const) {
  scenario(name, async ({ page, launchSignedIn, captureScreen }) => {
    await launchSignedIn("demo");
    await openPatient(page, lastName);
    await openCustomiseReport(page);
    await expect(
      page.getByRole("checkbox", { name: "Downloading" }),
    ).toHaveCount(0);
    await captureScreen(name);
  });
}

scenario("image selection", async ({ page, launchSignedIn, captureScreen }) => {
  await launchSignedIn("demo");
  await openPatient(page, "Ferrer");
  await openCustomiseReport(page);
  await page.getByRole("checkbox", { name: "Patient’s photo" }).click();
  await page
    .getByRole("checkbox", { name: /^Image of/ })
    .first()
    .click();
  await expect(page.getByRole("checkbox", { name: "Downloading" })).toHaveCount(
    0,
  );
  await captureScreen("image-selection");
});

for (const [condition, text] of [
  ["pdf-blocked", "Laying out the pages"],
  ["pdf-oversized", "The report is over 20 MB"],
  ["pdf-timeout", "The report took too long"],
  ["pdf-failure", "Couldn’t create the report"],
  ["no-mail-account", "No mail account"],
] as const) {
  scenario(condition, async ({ page, launchSignedIn, captureScreen }) => {
    await launchSignedIn("demo");
    await openPatient(page, "Santoro");
    await enableCondition(page, condition);
    await getButton(page, "Email report").click();
    await waitForSheet(page, text);
    await captureScreen(condition);
  });
}

for (const [name, fault, text] of [
  ["downloading-images", "blocked", "Continue without images"],
  ["missing-images", "unreachable", "14 images are missing"],
] as const) {
  scenario(name, async ({ page, launchSignedIn, captureScreen }) => {
    await launchSignedIn("demo");
    await injectApiFault(page, "/images", fault);
    await openPatient(page, "Marchetti");
    await getButton(page, "Email report").click();
    await waitForSheet(page, text);
    await captureScreen(name);
  });
}

scenario("share-failure", async ({ page, launchSignedIn, captureScreen }) => {
  await launchSignedIn("demo");
  await openPatient(page, "Tanaka");
  await openCustomiseReport(page);
  await enableCondition(page, "share-failure");
  await getButton(page, "Share report").click();
  await waitForSheet(page, "Couldn’t share the report");
  await captureScreen("share-failure");
});

scenario("first-sync", async ({ page, launchSignedIn, captureScreen }) => {
  // The demo account fits on one page, so this announces a second one that never arrives.
  await page.route(`${getApiBaseUrl()}/sync`, async (route) => {
    const syncPage = await (await route.fetch()).json();
    await route.fulfill({
      json: { ...syncPage, hasMore: true, totalRowCount: 2_400 },
    });
  });
  await injectApiFault(page, "/sync?since", "blocked");
  await launchSignedIn("demo");
  await openPatient(page, "Santoro");
  await getButton(page, "Email report").click();
  await waitForSheet(page, "Downloading your records");
  await captureScreen("first-sync");
});
