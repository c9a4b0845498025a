import { expect, type Page } from "@playwright/test";

import { getButton } from "./controls";

/** Goes from a patient's screen to the options of their report. */
export async function openCustomiseReport(page: Page): Promise<void> {
  await page.getByRole("button", { name: "Customise report" }).click();
  await expect(getButton(page, "Share report")).toBeVisible();
}
