import { expect, type Page } from "@playwright/test";

import { buildPatient } from "../dev/fakes/row-factories";
import { registerAccount } from "../dev/playwright/accounts";
import { createApiClient } from "../dev/playwright/api-client";
import { getField, pressBack, pressButton } from "../dev/playwright/controls";
import { test } from "../dev/playwright/fixtures";
import { launchApp } from "../dev/playwright/launch-app";

/** Resolves once `page`, still editing Trauma, has received the Trauma of `secondPage`. */
async function editTraumaOnBothDevices(page: Page, secondPage: Page) {
  await getField(page, "Trauma").pressSequentially("Wrist fracture");
  await expect(getField(secondPage, "Trauma")).toHaveValue("Wrist fracture");
  await getField(secondPage, "Trauma").fill("Whiplash");
  // Edits sync in order, so this one's arrival proves that of the previous one.
  await getField(secondPage, "Medication").fill("Ibuprofen");
  await expect(getField(page, "Medication")).toHaveValue("Ibuprofen");
}

test.beforeEach(async ({ page, secondPage }) => {
  const account = await registerAccount();
  const patient = buildPatient();
  await createApiClient(account).put(`/patients/${patient.id}`, patient);
  for (const devicePage of [page, secondPage]) {
    await launchApp(devicePage, account);
    await pressButton(devicePage, /Giulia Marchetti/);
    await pressButton(devicePage, /^Medical history/);
  }
});

test("an edit appears on the other device without a refresh", async ({
  page,
  secondPage,
}) => {
  await getField(page, "Surgery").fill("Appendectomy");

  await expect(getField(secondPage, "Surgery")).toHaveValue("Appendectomy");
});

test("an edit from the other device does not replace text that is being typed", async ({
  page,
  secondPage,
}) => {
  await editTraumaOnBothDevices(page, secondPage);

  await page.keyboard.type(" in 2020");

  await expect(getField(page, "Trauma")).toHaveValue("Wrist fracture in 2020");
});

test("the version chosen on the review screen reaches the other device", async ({
  page,
  secondPage,
}) => {
  const secondTraumaField = getField(secondPage, "Trauma");
  await editTraumaOnBothDevices(page, secondPage);
  await page.keyboard.type(" in 2020");
  await expect(secondTraumaField).toHaveValue("Wrist fracture in 2020");

  await pressBack(page);
  await pressBack(page);
  await pressButton(page, "Review");
  await page.getByRole("radio", { name: "Other version Whiplash" }).click();
  await pressButton(page, "Keep this version");

  await expect(page.getByText("Nothing to review")).toBeVisible();
  await expect(secondTraumaField).toHaveValue("Whiplash");
});
