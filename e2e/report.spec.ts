import { expect, type Page } from "@playwright/test";

import { putRows } from "../dev/demo-data/put-rows";
import {
  buildCycle,
  buildMedicalHistory,
  buildPatient,
  buildRebalancingRecord,
  buildSession,
} from "../dev/fakes/row-factories";
import { registerAccount } from "../dev/playwright/accounts";
import { createApiClient } from "../dev/playwright/api-client";
import { enableCondition } from "../dev/playwright/conditions";
import { getButton } from "../dev/playwright/controls";
import { downloadAttachment, readPdf } from "../dev/playwright/documents";
import { test } from "../dev/playwright/fixtures";
import { createPhoto } from "../dev/playwright/image-picker";
import { launchApp } from "../dev/playwright/launch-app";
import { addImages } from "../dev/playwright/open-images";
import { openCustomiseReport } from "../dev/playwright/open-report";

/** Opens Giulia Marchetti, who has one session with pain 8 in Pre and 4 in Post. */
async function openSeededPatient(page: Page, sessionNotes = "Slept well") {
  const account = await registerAccount();
  const patient = buildPatient({
    birthDate: "1984-03-01",
    email: "giulia@example.com",
    history: buildMedicalHistory({ surgery: "Appendectomy" }),
  });
  const patientId = patient.id;
  const cycle = buildCycle({ patientId });
  const session = buildSession({
    patientId,
    cycleId: cycle.id,
    date: "2026-01-01",
    notes: sessionNotes,
  });
  const parentIds = { patientId, sessionId: session.id };
  await putRows(createApiClient(account), [
    { collection: "patients", row: patient },
    { collection: "cycles", row: cycle },
    { collection: "sessions", row: session },
    {
      collection: "rebalancing-records",
      row: buildRebalancingRecord({ ...parentIds, phase: "pre", nrs: 8 }),
    },
    {
      collection: "rebalancing-records",
      row: buildRebalancingRecord({ ...parentIds, phase: "post", nrs: 4 }),
    },
  ]);
  await launchApp(page, account);
  await page.getByRole("button", { name: "Giulia Marchetti" }).click();
}

function getComposer(page: Page) {
  return page.getByRole("dialog", { name: "New message" });
}

async function emailReport(page: Page) {
  await getButton(page, "Email report").click();
  return readPdf(await downloadAttachment(getComposer(page)));
}

test("a report emailed offline has the record's text and three new photos", async ({
  page,
}) => {
  await openSeededPatient(page);
  await enableCondition(page, "offline");
  await addImages(page, [
    await createPhoto("front"),
    await createPhoto("back"),
    await createPhoto("left"),
  ]);
  await expect(page.getByText("3 images added")).toBeVisible();

  const { text, images } = await emailReport(page);

  await expect(
    getComposer(page).getByRole("textbox", { name: "To", exact: true }),
  ).toHaveValue("giulia@example.com");
  expect(text).toContain("Giulia Marchetti");
  expect(text).toContain("Surgery Appendectomy");
  expect(text).toContain("8 to 4 in 1 session");
  expect(text).toContain("Pain (NRS) 8 4 ↑ 50.0% Improved");
  expect(text).toContain("Notes Slept well");
  expect(images).toEqual(Array(3).fill({ width: 600, height: 800 }));
});

test("sections that are left out are absent from the shared PDF", async ({
  page,
}) => {
  await openSeededPatient(page);
  await openCustomiseReport(page);

  for (const name of ["Medical history", "Notes", "Progress charts"]) {
    await page.getByRole("switch", { name, exact: true }).click();
  }
  await getButton(page, "Share report").click();

  const shareSheet = page.getByRole("dialog", { name: "Share", exact: true });
  const { text } = await readPdf(await downloadAttachment(shareSheet));
  expect(text).toContain("Pain (NRS) 8 4 ↑ 50.0% Improved");
  expect(text).not.toMatch(
    /Medical history|Appendectomy|Notes|Slept well|8 to 4/,
  );
});

test("a note with markup and line breaks is printed as typed", async ({
  page,
}) => {
  await openSeededPatient(page, "pain <left side> & hip\nworse on stairs");

  const { text } = await emailReport(page);

  expect(text).toContain("pain <left side> & hip\nworse on stairs");
});

test("a note of one 20,000-character word is printed whole", async ({
  page,
}) => {
  await openSeededPatient(page, "Z".repeat(20_000));

  const { text } = await emailReport(page);

  expect(text.match(/Z/g)?.length).toBe(20_000);
});

for (const timezoneId of ["America/Sao_Paulo", "Pacific/Auckland"]) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test("the PDF keeps calendar dates", async ({ page }) => {
      await openSeededPatient(page);

      const { text } = await emailReport(page);

      expect(text).toContain("Date of birth\n1 Mar 1984");
      expect(text).toContain("Session 1 1 Jan 2026");
    });
  });
}
