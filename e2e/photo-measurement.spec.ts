import { expect, type Locator, type Page } from "@playwright/test";
import sharp from "sharp";

import { renderJpeg } from "../dev/demo-data/illustrations/render-jpeg";
import { getButton } from "../dev/playwright/controls";
import { test } from "../dev/playwright/fixtures";
import { launchApp } from "../dev/playwright/launch-app";
import {
  dragElement,
  getThumbnails,
  launchWithImages,
  openMeasurement,
} from "../dev/playwright/open-images";
import { openColumn, openNewestSession } from "../dev/playwright/open-session";
import { KNOWN_ANGLES, type KnownAngle } from "../dev/testing/known-angles";
import type { ImagePoint } from "../src/core/records/record-types";

const MARK_RADIUS_PX = 3;

function drawMarks({ width, height, marks }: KnownAngle) {
  const circles = Object.values(marks).map(
    ({ x, y }) => `<circle cx="${x}" cy="${y}" r="${MARK_RADIUS_PX}"/>`,
  );
  return renderJpeg(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
      <rect width="100%" height="100%" fill="white"/>${circles.join("")}
    </svg>`,
  );
}

async function readOffsetToMark(handle: Locator, mark: ImagePoint) {
  const label = (await handle.getAttribute("aria-label")) ?? "";
  const [x, y] = label.replaceAll(",", "").match(/[\d.]+/g) ?? [];
  return { x: mark.x - Number(x), y: mark.y - Number(y) };
}

async function nudgePoint(page: Page, direction: string, distancePx: number) {
  for (let index = 0; index < Math.round(Math.abs(distancePx)); index += 1) {
    await getButton(page, `Move ${direction}`).click();
  }
}

/** A mouse moves in whole screen points, so the arrows cover the last pixels. */
async function moveToMark(handle: Locator, mark: ImagePoint, scale: number) {
  const offset = await readOffsetToMark(handle, mark);
  await dragElement(handle, { x: offset.x * scale, y: offset.y * scale });

  const { x, y } = await readOffsetToMark(handle, mark);
  expect(Math.hypot(x, y) * scale).toBeLessThan(1);
  await nudgePoint(handle.page(), x < 0 ? "left" : "right", x);
  await nudgePoint(handle.page(), y < 0 ? "up" : "down", y);
}

async function readBrightnessAtCrosshair(page: Page) {
  const loupe = await page.getByRole("img", { name: "Magnified" }).screenshot();
  const { data, info } = await sharp(loupe)
    .extractChannel("green")
    .raw()
    .toBuffer({ resolveWithObject: true });
  const row = Math.floor(info.height / 2);
  return data[row * info.width + Math.floor(info.width / 2)];
}

for (const knownAngle of KNOWN_ANGLES) {
  const { orientation, width, marks, angleDeg } = knownAngle;

  test(`the marks on a ${orientation} image measure ${angleDeg}°, also on a second device`, async ({
    page,
    secondPage,
  }) => {
    const account = await launchWithImages(page, [await drawMarks(knownAngle)]);
    await getThumbnails(page).click();
    await openMeasurement(page);
    const photo = page.getByRole("img", { name: "Image of" }).first();
    await expect(photo).toBeVisible();
    const scale = ((await photo.boundingBox())?.width ?? 0) / width;

    for (const [name, mark] of Object.entries(marks)) {
      await moveToMark(page.getByRole("button", { name }), mark, scale);
      expect(await readBrightnessAtCrosshair(page)).toBeLessThan(80);
    }
    await expect(page.getByRole("status", { name: "Angle" })).toHaveText(
      `${angleDeg}°`,
    );
    await getButton(page, "Use as Pre").click();

    await secondPage.setViewportSize({ width: 820, height: 1180 });
    await launchApp(secondPage, account);
    await openNewestSession(secondPage, "Marchetti");
    await expect(
      secondPage
        .getByRole("button", { name: `${angleDeg}°` })
        .and(getThumbnails(secondPage)),
    ).toBeVisible();
    await openColumn(secondPage, "Rebalancing");
    await expect(
      secondPage.getByRole("textbox", { name: "Compensation angle" }),
    ).toHaveValue(String(angleDeg));
  });
}
