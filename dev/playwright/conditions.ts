import type { Page } from "@playwright/test";

import type { DeviceCondition } from "../preview/device-conditions";
import { ENABLED_VALUE } from "../preview/device-conditions";
import { getPreviewUrl } from "./preview-url";

/** Works before the app is launched too, and survives a reload. */
export async function enableCondition(
  page: Page,
  condition: DeviceCondition,
): Promise<void> {
  const cookie = {
    name: condition,
    value: ENABLED_VALUE,
    url: getPreviewUrl(),
  };
  await page.context().addCookies([cookie]);
}

export async function disableCondition(
  page: Page,
  condition: DeviceCondition,
): Promise<void> {
  // `clearCookies` deletes and restores the other cookies, which the app would see as changes.
  const cookie = { name: condition, value: "off", url: getPreviewUrl() };
  await page.context().addCookies([cookie]);
}
