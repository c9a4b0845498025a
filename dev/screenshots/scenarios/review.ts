import { randomUUID } from "node:crypto";

import { expect, type Page } from "@playwright/test";
import type { AxiosInstance } from "axios";

import {
  buildCycle,
  buildListItem,
  buildPatient,
} from "../../fakes/row-factories";
import { openSettings } from "../../playwright/account-steps";
import type { Account } from "../../playwright/accounts";
import { createApiClient } from "../../playwright/api-client";
import { injectApiFault } from "../../playwright/api-faults";
import { disableCondition, enableCondition } from "../../playwright/conditions";
import { pressButton } from "../../playwright/controls";
import { createPhoto, pickImages } from "../../playwright/image-picker";
import { getApiBaseUrl } from "../../playwright/preview-url";
import { STORAGE_NAMES } from "../../preview/storage-names";
import { scenario } from "../scenario";

const patient = buildPatient({
  photoConsent: { givenOn: "2026-01-05", withdrawnOn: null },
});
const cycle = buildCycle({ patientId: patient.id });
const patientPath = `/patients/${patient.id}`;

/** Stores `patient` and `cycle`, and returns a client that acts as a second device. */
async function seedPatient(account: Account): Promise<AxiosInstance> {
  const client = createApiClient(account);
  await client.put(patientPath, patient);
  await client.put(`/cycles/${cycle.id}`, cycle);
  return client;
}

async function openReviewList(page: Page): Promise<void> {
  await page.reload();
  await pressButton(page, "Review");
}

async function openSyncStatus(page: Page): Promise<void> {
  await openSettings(page);
  await pressButton(page, /^Sync status/);
}

function waitUntilNeedsReview(page: Page): Promise<void> {
  return expect(
    page.getByText("Needs review").filter({ visible: true }),
  ).toBeVisible();
}

async function addImage(page: Page): Promise<void> {
  await pressButton(page, "Add image");
  await pickImages(page.getByRole("button", { name: /gallery/i }), [
    await createPhoto("front"),
  ]);
}

function deleteDeviceFiles(page: Page): Promise<void> {
  return page.evaluate(
    ({ fileDatabase, objectStore }) =>
      new Promise<void>((resolve) => {
        const request = indexedDB.open(fileDatabase);
        request.addEventListener("success", () => {
          const transaction = request.result.transaction(
            objectStore,
            "readwrite",
          );
          transaction.addEventListener("complete", () => resolve());
          transaction.objectStore(objectStore).clear();
        });
      }),
    STORAGE_NAMES,
  );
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
  await page
    .getByRole("radio", { name: /^Current version Works late/ })
    .click();
  await captureScreen("conflict", { fullHeight: true });

  await page.getByRole("radio", { name: /6 Dec 1982/ }).click();
  await pressButton(page, "Keep these versions");
  await expect(page.getByText("Nothing to review")).toBeVisible();
  await captureScreen("empty");
});

scenario("photo conflict", async ({ page, launchSignedIn, captureScreen }) => {
  const secondDevice = await seedPatient(await launchSignedIn("empty"));
  for (const view of ["front", "left"] as const) {
    const id = randomUUID();
    const jpeg = new Uint8Array(await createPhoto(view));
    const formData = new FormData();
    formData.append("id", id);
    formData.append("patientId", patient.id);
    formData.append("takenAt", new Date().toISOString());
    formData.append("file", new Blob([jpeg], { type: "image/jpeg" }));
    const { data } = await secondDevice.post<{ storageKey: string }>(
      "/images",
      formData,
    );
    await secondDevice.put(patientPath, {
      ...patient,
      photoKey: data.storageKey,
      baseValues: { photoKey: null },
      updatedAt: new Date().toISOString(),
    });
  }
  await pressButton(page, "Review");
  await expect(page.getByRole("radio").locator("img")).toHaveCount(2);
  await captureScreen("photo-conflict", { fullHeight: true });
});

scenario("name conflict", async ({ page, launchSignedIn, captureScreen }) => {
  const secondDevice = await seedPatient(await launchSignedIn("empty"));
  const renamedItem = buildListItem({ name: "Lumbar" });
  for (const item of [
    renamedItem,
    { ...renamedItem, name: "Low back" },
    buildListItem({ name: "Lumbar" }),
  ]) {
    await secondDevice.put(`/list-items/${item.id}`, {
      ...item,
      baseValues: { name: "Back" },
      updatedAt: new Date().toISOString(),
    });
  }
  await pressButton(page, "Review");
  await page.getByRole("radio", { name: /Other version/ }).click();
  await expect(page.getByText(/is already in this list/)).toBeVisible();
  await captureScreen("duplicate-name");
});

scenario("outdated edit", async ({ page, launchSignedIn, captureScreen }) => {
  const secondDevice = await seedPatient(await launchSignedIn("empty"));
  await page.route(getApiBaseUrl() + patientPath, async (route) => {
    const { data: changeSet } = await secondDevice.put<unknown>(patientPath, {
      ...patient,
      updatedAt: new Date().toISOString(),
    });
    await route.fulfill({
      status: 409,
      json: { detail: { message: "Injected fault", changeSet } },
    });
  });
  await pressButton(page, /Giulia Marchetti/);
  await pressButton(page, "Edit");
  await page.getByRole("textbox", { name: "Occupation" }).fill("Dentist");
  await pressButton(page, "Save");
  await waitUntilNeedsReview(page);
  await openReviewList(page);
  await expect(page.getByText("Newer version exists")).toBeVisible();
  await captureScreen("outdated-edit");
});

scenario("missing file", async ({ page, launchSignedIn, captureScreen }) => {
  await seedPatient(await launchSignedIn("empty"));
  await injectApiFault(page, "/images", "blocked");
  await pressButton(page, /Giulia Marchetti/);
  await Promise.all([
    page.waitForRequest(`${getApiBaseUrl()}/images`),
    addImage(page),
  ]);
  await page.reload();
  await openSyncStatus(page);
  await expect(
    page.getByRole("heading", { name: "Waiting to sync" }),
  ).toBeVisible();
  await captureScreen("sync-waiting");

  await deleteDeviceFiles(page);
  await injectApiFault(page, "/images/", 404);
  await openReviewList(page);
  await expect(
    page.getByRole("img", { name: "Image unavailable" }),
  ).toBeVisible();
  await captureScreen("file-missing");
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
  await waitUntilNeedsReview(page);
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
    await expect(
      page.getByRole("heading", { name: "Session 1" }),
    ).toBeVisible();
    await addImage(page);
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
  await openSyncStatus(page);
  await expect(page.getByRole("heading", { name: "Up to date" })).toBeVisible();
  await captureScreen("sync-up-to-date");

  const removeFault = await injectApiFault(page, "/sync", "blocked");
  await pressButton(page, "Sync now");
  await expect(page.getByRole("heading", { name: "Syncing" })).toBeVisible();
  await captureScreen("sync-running");
  await removeFault();
  await expect(page.getByRole("heading", { name: "Up to date" })).toBeVisible();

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
