import { expect, type Page } from "@playwright/test";

import { injectApiFault } from "../../playwright/api-faults";
import { disableCondition, enableCondition } from "../../playwright/conditions";
import { getButton } from "../../playwright/controls";
import { createPhoto, pickImages } from "../../playwright/image-picker";
import { openNewestCycle } from "../../playwright/open-cycle";
import { getThumbnails, launchWithImages } from "../../playwright/open-images";
import { createImageClient } from "../../playwright/server-images";
import { scenario } from "../scenario";

async function openImageSection(page: Page, lastName: string): Promise<void> {
  await page.getByLabel("Search by name").fill(lastName);
  await page.getByRole("button", { name: lastName }).click();
  await expect(getButton(page, "Add image")).toBeVisible();
}

async function waitForDownloads(page: Page): Promise<void> {
  await expect(getThumbnails(page).first()).toBeVisible();
  await expect(page.getByRole("button", { name: "Downloading" })).toHaveCount(
    0,
  );
}

scenario(
  "gallery and viewer",
  async ({ page, launchSignedIn, captureScreen }) => {
    await launchSignedIn("demo");
    await openImageSection(page, "Marchetti");
    await waitForDownloads(page);
    await captureScreen("patient-section", { fullHeight: true });

    await page.getByRole("button", { name: "See all" }).click();
    await expect(getButton(page, "Before and after")).toBeVisible();
    await waitForDownloads(page);
    await captureScreen("gallery");

    await getThumbnails(page).first().click();
    await expect(page.getByAltText(/^Image of/)).toBeVisible();
    await captureScreen("viewer");

    await getButton(page, "Zoom in").click();
    await captureScreen("viewer-zoomed");

    await getButton(page, "Zoom out").click();
    await getButton(page, "Tags").click();
    await expect(getButton(page, "Done")).toBeVisible();
    await captureScreen("viewer-tags");

    await getButton(page, "Done").click();
    await getButton(page, "Delete image").click();
    await expect(page.getByText("Delete this image?")).toBeVisible();
    await captureScreen("viewer-delete");
  },
);

scenario("cycle grid", async ({ page, launchSignedIn, captureScreen }) => {
  await launchSignedIn("demo");
  await openNewestCycle(page, "Marchetti");
  await waitForDownloads(page);
  await captureScreen("cycle-grid", { fullHeight: true });
});

scenario("downloads", async ({ page, launchSignedIn, captureScreen }) => {
  await launchSignedIn("demo");
  await expect(page.getByRole("button", { name: "Marchetti" })).toBeVisible();
  const removeFault = await injectApiFault(page, "/images", "blocked");
  await openImageSection(page, "Marchetti");
  await page.getByRole("button", { name: "See all" }).click();
  await expect(getButton(page, "Before and after")).toBeVisible();
  await captureScreen("gallery-downloading");

  await enableCondition(page, "offline");
  await removeFault();
  await waitForDownloads(page);
  await captureScreen("gallery-offline");

  await page
    .getByRole("button", { name: "Not on this device" })
    .first()
    .click();
  await expect(getButton(page, "Retry")).toBeVisible();
  await captureScreen("viewer-offline");
});

scenario("adding", async ({ page, launchSignedIn, captureScreen }) => {
  const photo = await createPhoto("front");
  await launchSignedIn("demo");
  await openImageSection(page, "Oliveira");
  await captureScreen("patient-section-empty", { fullHeight: true });

  await injectApiFault(page, "/images", 500);
  await enableCondition(page, "storage-write-blocked");
  await getButton(page, "Add image").click();
  await expect(getButton(page, "Take photo")).toBeVisible();
  await captureScreen("source");

  await pickImages(getButton(page, "Choose from gallery"), [
    photo,
    Buffer.from("x"),
    photo,
  ]);
  await expect(getThumbnails(page)).toHaveCount(1);
  await captureScreen("adding", { fullHeight: true });

  await disableCondition(page, "storage-write-blocked");
  await expect(page.getByText("1 of 3 images wasn’t added")).toBeVisible();
  await captureScreen("not-added");

  await getButton(page, "OK").click();
  await expect(getThumbnails(page).first()).toHaveAccessibleName(/failed/);
  await captureScreen("upload-failed", { fullHeight: true });

  await enableCondition(page, "permission-denied");
  await getButton(page, "Add image").click();
  await getButton(page, "Choose from gallery").click();
  await expect(getButton(page, "Open settings")).toBeVisible();
  await captureScreen("permission-denied");
});

scenario("photo field", async ({ page, launchSignedIn, captureScreen }) => {
  await launchSignedIn("demo");
  await getButton(page, "Add patient").click();
  await getButton(page, "Add photo").click();
  await pickImages(getButton(page, "Take photo"), [Buffer.from("x")]);
  await expect(page.getByText("That file can’t be opened")).toBeVisible();
  await captureScreen("photo-field-corrupt");

  await getButton(page, "Add photo").click();
  await pickImages(getButton(page, "Take photo"), [await createPhoto("front")]);
  await expect(getButton(page, "Remove photo")).toBeVisible();
  await captureScreen("photo-field");
});

scenario(
  "withdrawn consent",
  async ({ page, launchSignedIn, captureScreen }) => {
    await launchSignedIn("demo");
    await openImageSection(page, "Rinaldi");
    await expect(
      page.getByText("Consent to photos was withdrawn"),
    ).toBeVisible();
    await captureScreen("consent-withdrawn", { fullHeight: true });
  },
);

scenario("deleted elsewhere", async ({ page, captureScreen }) => {
  const photo = await createPhoto("front");
  const client = createImageClient(
    await launchWithImages(page, [photo, photo]),
  );
  await expect.poll(client.fetchIds).toHaveLength(2);
  const [firstId = "", secondId = ""] = await client.fetchIds();
  await page.getByRole("button", { name: "See all" }).click();
  await getButton(page, "Before and after").click();
  await client.deleteImage(firstId);
  await expect(page.getByText("Two images are needed")).toBeVisible();
  await captureScreen("before-after-empty");

  await getButton(page, "Go back").click();
  await getThumbnails(page).click();
  await client.deleteImage(secondId);
  await expect(page.getByText("This image was deleted")).toBeVisible();
  await captureScreen("viewer-deleted");

  await getButton(page, "Go back").click();
  await expect(page.getByText("No images yet")).toBeVisible();
  await captureScreen("gallery-empty");
});
