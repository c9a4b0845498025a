import { expect, type Locator, type Page } from "@playwright/test";

import { seedCycle } from "../screenshots/seed-cycle";
import { type Account, registerAccount } from "./accounts";
import { getButton } from "./controls";
import { pickImages } from "./image-picker";
import { launchApp } from "./launch-app";
import { openNewestSession } from "./open-session";

export function getThumbnails(page: Page): Locator {
  return page.getByRole("button", { name: /^Image of/ });
}

/** Adds `jpegs` from the gallery, on a screen that has an "Add image" button. */
export async function addImages(
  page: Page,
  jpegs: readonly Uint8Array[],
): Promise<void> {
  await getButton(page, "Add image").click();
  await pickImages(getButton(page, "Choose from gallery"), jpegs);
}

/** Launches a new account, and adds `jpegs` to the only session of Giulia Marchetti. */
export async function launchWithImages(
  page: Page,
  jpegs: readonly Uint8Array[],
): Promise<Account> {
  const account = await registerAccount();
  await seedCycle(account, [[]]);
  await launchApp(page, account);
  await openNewestSession(page, "Marchetti");
  await addImages(page, jpegs);
  await expect(getThumbnails(page)).toHaveCount(jpegs.length);
  return account;
}

/** Goes from the viewer to the measuring tools. */
export async function openMeasurement(page: Page): Promise<void> {
  await getButton(page, "Measure").click();
  await expect(page.getByRole("button", { name: /^Point A/ })).toBeVisible();
}

/** Presses the centre of `element`, moves by `offset` in screen points, and releases. */
export async function dragElement(
  element: Locator,
  offset: { x: number; y: number },
): Promise<void> {
  await element.hover();
  const box = await element.boundingBox();
  if (box === null) throw new Error(`${element} has no bounding box`);
  const { mouse } = element.page();
  const x = Math.round(box.x + box.width / 2);
  const y = Math.round(box.y + box.height / 2);
  await mouse.move(x, y);
  await mouse.down();
  await mouse.move(Math.round(x + offset.x), Math.round(y + offset.y), {
    steps: 5,
  });
  await mouse.up();
}
