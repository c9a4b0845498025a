import { expect, type Page } from "@playwright/test";
import axios, { type AxiosInstance } from "axios";

import { buildCycle, buildPatient } from "../../fakes/row-factories";
import type { Account } from "../../playwright/accounts";
import { injectApiFault } from "../../playwright/api-faults";
import { disableCondition, enableCondition } from "../../playwright/conditions";
import { createPhoto, pickImages } from "../../playwright/image-picker";
import { getApiBaseUrl } from "../../playwright/preview-url";
import { scenario } from "../scenario";

const patient = buildPatient({
  photoConsent: { givenOn: "2026-01-05", withdrawnOn: null },
});
const cycle = buildCycle({ patientId: patient.id });
const patientPath = `/patients/${patient.id}`;

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole("button", { name, exact: true }).click();
}

/** Stores `patient` and `cycle`, and returns a client that acts as a second device. */
async function seedPatient({ token }: Account): Promise<AxiosInstance> {
  const client = axios.create({
    baseURL: getApiBaseUrl(),
    headers: { Authorization: `Bearer ${token}` },
  });
  await client.put(patientPath, patient);
  await client.put(`/cycles/${cycle.id}`, cycle);
  return client;
}

async function openReviewList(page: Page): Promise<void> {
  await page.reload();
  await pressButton(page, "Review");
}

scenario("conflict", async ({ page, launchSignedIn, captureScreen }) => {
  const secondDevice = await seedPatient(await launchSignedIn("empty"));
  for (const [notes, birthDate] of [
    ["Prefers early appointments.", "1982-12-06"],
    [
      "Works late on Tuesdays. Bring the lumbar MRI to the next session.",
      "1982-06-12",
    ],
  ]) {
    await secondDevice.put(patientPath, {
      ...patient,
      notes,
      birthDate,
      baseValues: { notes: "", birthDate: null },
      updatedAt: new Date().toISOString(),
    });
  }
  await expect(page.getByText("Needs review", { exact: true })).toBeVisible();
  await captureScreen("announcement");

  await pressButton(page, "Review");
  await page.getByRole("radio", { name: /Works late/ }).click();
  await captureScreen("conflict", { fullHeight: true });

  await page.getByRole("radio", { name: /6 Dec 1982/ }).click();
  await pressButton(page, "Keep these versions");
  await expect(page.getByText("Nothing to review")).toBeVisible();
  await captureScreen("empty");
});

scenario("refused edit", async ({ page, launchSignedIn, captureScreen }) => {
  await seedPatient(await launchSignedIn("empty"));
  await injectApiFault(page, "/patients", 422);
  await pressButton(page, /Giulia Marchetti/);
  await pressButton(page, "Edit");
  await page.getByRole("textbox", { name: "Occupation" }).fill("Dentist");
  await page
    .getByRole("textbox", { name: "Notes" })
    .fill("Pain on bending, worse after a day at the chair.");
  await pressButton(page, "Save");
  await expect(
    page.getByText("Needs review").filter({ visible: true }),
  ).toBeVisible();
  await openReviewList(page);
  await expect(page.getByText("Not accepted")).toBeVisible();
  await captureScreen("refused-edit", { fullHeight: true });

  await pressButton(page, "Discard");
  await expect(page.getByRole("dialog")).toBeVisible();
  await captureScreen("discard");
});

scenario(
  "deleted elsewhere",
  async ({ page, launchSignedIn, captureScreen }) => {
    const secondDevice = await seedPatient(await launchSignedIn("empty"));
    await pressButton(page, /Giulia Marchetti/);
    await expect(page.getByText(/^Since /)).toBeVisible();
    await enableCondition(page, "offline");
    await pressButton(page, "Start session");
    await pressButton(page, "Add image");
    await pickImages(page.getByRole("button", { name: /gallery/i }), [
      await createPhoto("front"),
    ]);
    await pressButton(page, /^Retractions local exam/);
    await page.getByRole("checkbox", { name: /Flat back/ }).click();
    await page.getByRole("checkbox", { name: /Valgus knees/ }).click();

    await secondDevice.delete(patientPath);
    await disableCondition(page, "offline");
    await expect(
      page.getByRole("heading", { name: /was deleted/ }),
    ).toBeVisible();
    await openReviewList(page);
    await expect(page.getByText("Record deleted")).toHaveCount(2);
    await captureScreen("deleted-elsewhere", { fullHeight: true });
  },
);

scenario(
  "refused deletion",
  async ({ page, launchSignedIn, captureScreen }) => {
    await seedPatient(await launchSignedIn("empty"));
    await injectApiFault(page, "/patients", 409);
    await pressButton(page, /Giulia Marchetti/);
    await pressButton(page, "Edit");
    await pressButton(page, "Delete patient");
    await page
      .getByRole("dialog")
      .getByRole("button", { name: /^Delete/ })
      .click();
    await expect(page.getByText("1 change needs your review")).toBeVisible();
    await openReviewList(page);
    await expect(page.getByText("Not deleted")).toBeVisible();
    await captureScreen("refused-deletion");

    await pressButton(page, "Delete anyway");
    await expect(page.getByRole("dialog")).toBeVisible();
    await captureScreen("confirm-deletion");
  },
);

scenario("sync status", async ({ page, launchSignedIn, captureScreen }) => {
  await launchSignedIn("demo");
  await page.getByRole("tab", { name: "Settings" }).click();
  await pressButton(page, /^Sync status/);
  await expect(page.getByRole("heading", { name: "Up to date" })).toBeVisible();
  await captureScreen("sync-up-to-date");

  await injectApiFault(page, "/sync", 500);
  await pressButton(page, "Sync now");
  await expect(
    page.getByRole("heading", { name: "Couldn’t sync" }),
  ).toBeVisible();
  await captureScreen("sync-failed");

  await enableCondition(page, "offline");
  await expect(page.getByRole("heading", { name: "Offline" })).toBeVisible();
  await captureScreen("sync-offline");
});
