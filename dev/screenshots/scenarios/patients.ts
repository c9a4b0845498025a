import { expect, type Page } from "@playwright/test";

import { injectApiFault } from "../../playwright/api-faults";
import { disableCondition, enableCondition } from "../../playwright/conditions";
import { scenario } from "../scenario";

async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole("button", { name, exact: true }).last().click();
}

async function waitForHeading(page: Page, name: string): Promise<void> {
  await expect(page.getByRole("heading", { name }).first()).toBeVisible();
}

scenario("patient list", async ({ page, launchSignedIn, captureScreen }) => {
  await launchSignedIn("demo");
  await pressButton(page, "Not now");
  await captureScreen("list");

  await page.getByRole("radio", { name: "Archived" }).click();
  await captureScreen("list-archived");

  await page.getByRole("radio", { name: "All" }).click();
  await page.getByRole("searchbox").fill("mar");
  await captureScreen("list-search");

  await page.getByRole("searchbox").fill("vasseur");
  await captureScreen("list-match-in-other-filter");

  await page.getByRole("searchbox").fill("Rossi");
  await captureScreen("list-no-match");
});

scenario("first sync", async ({ page, launchSignedIn, captureScreen }) => {
  await injectApiFault(page, "/sync", "blocked");
  await launchSignedIn("empty");
  await expect(page.getByText("Downloading your records")).toBeVisible();
  await captureScreen("list-first-sync");
});

scenario("first patient", async ({ page, launchSignedIn, captureScreen }) => {
  const { token } = await launchSignedIn("empty");
  await waitForHeading(page, "No patients yet");
  await captureScreen("list-empty");

  await pressButton(page, "Add patient");
  await waitForHeading(page, "New patient");
  await captureScreen("card-new");

  await page.getByLabel("First name").fill("Ana");
  await page.getByLabel("Date of birth").pressSequentially("31021990");
  await pressButton(page, "Save");
  await expect(page.getByText("This date doesn’t exist")).toBeVisible();
  await captureScreen("card-errors");

  await page.getByLabel("Last name").fill("Silva");
  await page.getByLabel("Date of birth").fill("28/2/1990");
  await pressButton(page, "Add photo");
  const fileChooser = page.waitForEvent("filechooser");
  await pressButton(page, "Take photo");
  await fileChooser;
  await page.reload();
  await expect(page.getByText("Unsaved patient card")).toBeVisible();
  await captureScreen("list-draft");

  await pressButton(page, "Continue editing");
  const upload = page.waitForResponse(/\/patients\//);
  await pressButton(page, "Save");
  await waitForHeading(page, "Ana Silva");
  await captureScreen("detail-new");

  await page.request.delete((await upload).url(), {
    headers: { Authorization: `Bearer ${token}` },
  });
  await waitForHeading(page, "This patient was deleted");
  await captureScreen("detail-deleted");
});

scenario("empty filters", async ({ page, launchSignedIn, captureScreen }) => {
  await launchSignedIn("empty");
  await pressButton(page, "Add patient");
  await page.getByLabel("First name").fill("Ana");
  await page.getByLabel("Last name").fill("Silva");
  await pressButton(page, "Save");
  await waitForHeading(page, "Ana Silva");
  await page.reload();

  await page.getByRole("radio", { name: "In treatment" }).click();
  await waitForHeading(page, "Nobody is in treatment");
  await captureScreen("list-none-in-treatment");

  await page.getByRole("radio", { name: "Archived" }).click();
  await waitForHeading(page, "No archived patients");
  await captureScreen("list-none-archived");
});

scenario("patient detail", async ({ page, launchSignedIn, captureScreen }) => {
  await launchSignedIn("demo");
  await pressButton(page, /Giulia Marchetti/);
  await waitForHeading(page, "Cycles");
  await captureScreen("detail", { fullHeight: true });

  await pressButton(page, /Medical history/);
  await waitForHeading(page, "Medical history");
  await captureScreen("medical-history");
});

scenario("long texts", async ({ page, launchSignedIn, captureScreen }) => {
  await launchSignedIn("demo");
  await page.getByRole("searchbox").fill("Vasconcelos");
  await pressButton(page, /Vasconcelos/);
  await waitForHeading(page, "Cycles");
  await captureScreen("detail-long-texts", { fullHeight: true });
});

scenario("edit a patient", async ({ page, launchSignedIn, captureScreen }) => {
  await launchSignedIn("demo");
  await pressButton(page, /Giulia Marchetti/);
  await pressButton(page, "Edit");
  await waitForHeading(page, "Edit patient");
  await captureScreen("card-edit", { fullHeight: true });

  await pressButton(page, "Delete patient");
  await waitForHeading(page, "Delete Giulia Marchetti?");
  await captureScreen("card-delete");

  await enableCondition(page, "offline");
  await pressButton(page, "Archive instead");
  await expect(page.getByText("This patient is archived.")).toBeVisible();
  await captureScreen("detail-archived-offline");
});

scenario("duplicate", async ({ page, launchSignedIn, captureScreen }) => {
  await launchSignedIn("demo");
  await expect(page.getByText("Inês Carvalho")).toBeVisible();
  await pressButton(page, "Add patient");
  await page.getByLabel("First name").fill("ines");
  await page.getByLabel("Last name").fill("carvalho");
  await pressButton(page, "Save");
  await waitForHeading(page, "This patient may already exist");
  await captureScreen("card-duplicate");

  await pressButton(page, "Keep editing");
  await page.getByLabel(/back$/i).click();
  await waitForHeading(page, "Discard changes?");
  await captureScreen("card-discard");
});

scenario("unread records", async ({ page, launchSignedIn, captureScreen }) => {
  await launchSignedIn("demo");
  await expect(page.getByText("Inês Carvalho")).toBeVisible();
  await page.reload();
  await expect(page.getByText("Inês Carvalho")).toBeVisible();
  await enableCondition(page, "storage-read-blocked");
  await pressButton(page, /Paula Ferrer/);
  await expect(page.getByRole("progressbar")).toBeVisible();
  await captureScreen("detail-loading");

  await enableCondition(page, "storage-read-failure");
  await disableCondition(page, "storage-read-blocked");
  await waitForHeading(page, "Couldn’t open your records");
  await captureScreen("detail-error");
});
