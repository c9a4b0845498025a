import { expect, type Page } from "@playwright/test";

/** Goes from the patient list to the newest cycle of the patient called `lastName`. */
export async function openNewestCycle(
  page: Page,
  lastName: string,
): Promise<void> {
  await page.getByLabel("Search by name").fill(lastName);
  await page.getByRole("button", { name: lastName }).click();
  await page
    .getByRole("button", { name: /(Since|From) .*session/ })
    .first()
    .click();
  await expect(page.getByRole("button", { name: "Add session" })).toBeVisible();
}
