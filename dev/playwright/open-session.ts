import { expect, type Page } from "@playwright/test";

import { enableCondition } from "./conditions";
import { openNewestCycle } from "./open-cycle";

async function waitForSession(page: Page): Promise<void> {
  await expect(
    page.getByRole("heading", { name: /^Session \d/ }),
  ).toBeVisible();
}

/** Goes from the patient list to the newest session of the patient called `lastName`. */
export async function openNewestSession(
  page: Page,
  lastName: string,
): Promise<void> {
  await openNewestCycle(page, lastName);
  await page
    .getByRole("button", { name: /^Session \d/ })
    .first()
    .click();
  await waitForSession(page);
}

/** Goes offline first, so that the new session does not reach a shared account. */
export async function addOfflineSession(
  page: Page,
  lastName: string,
): Promise<void> {
  await openNewestCycle(page, lastName);
  await enableCondition(page, "offline");
  await page.getByRole("button", { name: "Add session" }).click();
  await waitForSession(page);
}

export async function openColumn(page: Page, title: string): Promise<void> {
  await page.getByRole("button", { name: new RegExp(`^${title}`) }).click();
  await expect(
    page.getByRole("heading", { name: title, exact: true }),
  ).toBeVisible();
}
