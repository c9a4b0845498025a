import { expect } from "@playwright/test";
import { strFromU8, unzipSync } from "fflate";

import { encodeGreyJpeg } from "../dev/fake-server/jpeg";
import { buildImage, buildPatient } from "../dev/fakes/row-factories";
import {
  getField,
  openSettings,
  pressButton,
  submitSignIn,
} from "../dev/playwright/account-steps";
import { registerAccount, registerDemoCopy } from "../dev/playwright/accounts";
import { downloadAttachment } from "../dev/playwright/documents";
import { waitForEmailText } from "../dev/playwright/emails";
import { test } from "../dev/playwright/fixtures";
import { launchApp } from "../dev/playwright/launch-app";
import { getApiBaseUrl } from "../dev/playwright/preview-url";

const NEW_PASSWORD = "a brand new password";
const SIGN_IN_REFUSAL = "The email or the password is wrong.";

async function sendRequest(request, account, path, options = {}) {
  return request.fetch(getApiBaseUrl() + path, {
    ...options,
    headers: { Authorization: `Bearer ${account.token}` },
    failOnStatusCode: true,
  });
}

async function registerAccountWithImage(request, lastName) {
  const account = await registerAccount();
  const patient = buildPatient({ lastName });
  const { id, takenAt } = buildImage({ patientId: patient.id });
  const buffer = Buffer.from(encodeGreyJpeg({ width: 8, height: 8 }));
  const file = { name: "photo.jpg", mimeType: "image/jpeg", buffer };
  await sendRequest(request, account, `/patients/${patient.id}`, {
    method: "PUT",
    data: patient,
  });
  await sendRequest(request, account, "/images", {
    method: "POST",
    multipart: { id, patientId: patient.id, takenAt, file },
  });
}

function getRowsById(rows) {
  return new Map(rows.map((row) => [row.id, row]));
}

test("the emailed code sets a new password and signs in", async ({
  page,
  secondPage,
}) => {
  const { email } = await registerAccount();
  await launchApp(page);
  await getField(page, "Email").fill(email);
  await pressButton(page, "Forgot password?");
  await pressButton(page, "Send code");

  const [code] = (await waitForEmailText(email)).match(/\b\d{4} ?\d{4}\b/);
  await getField(page, "8-digit code").fill(` ${code} `);
  await getField(page, "New password").fill(NEW_PASSWORD);
  await pressButton(page, "Save and sign in");

  await expect(page.getByText("No patients yet")).toBeVisible();
  await launchApp(secondPage);
  await submitSignIn(secondPage, { email, password: NEW_PASSWORD });
  await expect(secondPage.getByText("No patients yet")).toBeVisible();
});

test("a password change signs the other device out", async ({
  page,
  secondPage,
}) => {
  const account = await registerAccount();
  await launchApp(secondPage);
  await submitSignIn(secondPage, account);
  await expect(secondPage.getByText("No patients yet")).toBeVisible();
  await launchApp(page, account);

  await openSettings(page);
  await pressButton(page, "Change password");
  await getField(page, "Current password").fill(account.password);
  await getField(page, "New password").fill(NEW_PASSWORD);
  await pressButton(page, "Change password");

  await expect(page.getByText("Password changed.")).toBeVisible();
  await expect(secondPage.getByText("Please sign in again.")).toBeVisible();
  await submitSignIn(secondPage, account);
  await expect(secondPage.getByRole("alert")).toHaveText(SIGN_IN_REFUSAL);
  await expect(page.getByRole("heading", { name: "Settings" })).toBeVisible();
});

test("an export holds every row and image of its account, and nothing of another", async ({
  page,
  request,
}) => {
  const account = await registerDemoCopy();
  await registerAccountWithImage(request, "Otherpractice");
  await launchApp(page, account);

  await openSettings(page);
  await pressButton(page, /^Export my data/);
  await pressButton(page, "Export");
  const files = unzipSync(
    await downloadAttachment(page.getByRole("dialog", { name: "Share" })),
  );

  const { changes, hasMore } = await (
    await sendRequest(request, account, "/sync")
  ).json();
  const records = JSON.parse(strFromU8(files["records.json"]));
  expect(hasMore).toBe(false);
  expect(changes.patients).toHaveLength(12);
  for (const [collection, rows] of Object.entries(changes)) {
    expect(getRowsById(records[collection]), collection).toEqual(
      getRowsById(rows),
    );
  }

  const textPaths = ["records.json", "patients.csv", "session-results.csv"];
  const imagePaths = changes.images.map(({ id }) => `images/${id}.jpg`);
  expect(imagePaths).not.toEqual([]);
  expect(Object.keys(files).sort()).toEqual(
    [...textPaths, ...imagePaths].sort(),
  );
  for (const { id } of changes.images) {
    const bytes = await (
      await sendRequest(request, account, `/images/${id}`)
    ).body();
    expect(bytes.equals(files[`images/${id}.jpg`]), id).toBe(true);
  }
  for (const path of textPaths) {
    expect(strFromU8(files[path])).toContain("Marchetti");
    expect(strFromU8(files[path])).not.toContain("Otherpractice");
  }
});

test("a deleted account can no longer sign in", async ({ page }) => {
  const account = await registerAccount();
  await launchApp(page, account);

  await openSettings(page);
  await pressButton(page, "Delete account");
  await getField(page, "Password").fill(account.password);
  await pressButton(page, "Delete my account");
  await pressButton(page, "Delete everything");

  await submitSignIn(page, account);
  await expect(page.getByRole("alert")).toHaveText(SIGN_IN_REFUSAL);
});
