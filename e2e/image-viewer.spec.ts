import { expect, type Page } from "@playwright/test";

import { test } from "../dev/playwright/fixtures";
import { createPhoto } from "../dev/playwright/image-picker";
import {
  dragElement,
  getThumbnails,
  launchWithImages,
} from "../dev/playwright/open-images";

function getPhoto(page: Page) {
  return page.getByRole("img", { name: "Image of" }).first();
}

async function readPhotoWidth(page: Page) {
  return (await getPhoto(page).boundingBox())?.width;
}

async function spreadFingers(page: Page) {
  // Chromium would otherwise zoom the whole page, which shrinks the distances that the app receives.
  await page.addStyleTag({ content: "html { touch-action: none }" });
  const cdpSession = await page.context().newCDPSession(page);
  for (const distance of [20, 50, 80, 110, 140]) {
    await cdpSession.send("Input.dispatchTouchEvent", {
      type: distance === 20 ? "touchStart" : "touchMove",
      touchPoints: [
        { x: 195 - distance, y: 400 },
        { x: 195 + distance, y: 400 },
      ],
    });
  }
  await cdpSession.send("Input.dispatchTouchEvent", {
    type: "touchEnd",
    touchPoints: [],
  });
}

test.beforeEach(async ({ page }) => {
  const photos = [await createPhoto("front"), await createPhoto("back")];
  await launchWithImages(page, photos);
  await getThumbnails(page).first().click();
  await expect.poll(() => readPhotoWidth(page)).toBe(390);
});

test("a swipe shows the next image", async ({ page }) => {
  await dragElement(getPhoto(page), { x: -180, y: 0 });

  await expect(page.getByText("2 of 2")).toBeVisible();
  await expect(
    page.getByRole("img", { name: "Image of" }).last(),
  ).toBeInViewport({ ratio: 0.99 });
});

test("a double tap doubles the image's size", async ({ page }) => {
  await getPhoto(page).dblclick();

  await expect.poll(() => readPhotoWidth(page)).toBe(780);
});

test("a pinch enlarges the image", async ({ page }) => {
  await spreadFingers(page);

  await expect.poll(() => readPhotoWidth(page)).toBeCloseTo(741, 0);
});
