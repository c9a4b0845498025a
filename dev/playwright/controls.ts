import type { Locator, Page } from "@playwright/test";

export function getField(page: Page, label: string): Locator {
  return page.getByRole("textbox", { name: label, exact: true });
}

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole("button", { name, exact: true });
}

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return getButton(page, name).click();
}

/** In a browser, React Navigation renders the header's back button as a link. */
export function pressBack(page: Page): Promise<void> {
  return page.getByRole("link", { name: /back$/ }).click();
}
