import type { Page } from "@playwright/test";

import type { LoginRequest } from "../../src/core/api/generated";
import { getField, pressButton } from "./controls";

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
