import type { Locator, Page } from "@playwright/test";

import type { LoginRequest } from "../../src/core/api/generated";

export function getField(page: Page, label: string): Locator {
  return page.getByRole("textbox", { name: label, exact: true });
}

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole("button", { name, exact: true }).click();
}

export function openSettings(page: Page): Promise<void> {
  return page.getByRole("tab", { name: "Settings" }).click();
}

export async function submitSignIn(
  page: Page,
  { email, password }: LoginRequest,
): Promise<void> {
  await getField(page, "Email").fill(email);
  await getField(page, "Password").fill(password);
  await pressButton(page, "Sign in");
}
