import type { Page, Route } from "@playwright/test";

import { getApiBaseUrl } from "./preview-url";

/** A number is the HTTP status to answer with. A blocked request waits until the fault is removed. */
type ApiFault = number | "unreachable" | "blocked";

/** Applies `fault` to requests whose API path starts with `pathPrefix`. Returns a function that removes it. */
export async function injectApiFault(
  page: Page,
  pathPrefix: string,
  fault: ApiFault,
): Promise<() => Promise<void>> {
  const blockedRoutes: Route[] = [];
  let isActive = true;

  await page.route(
    (url) => url.href.startsWith(getApiBaseUrl() + pathPrefix),
    async (route) => {
      if (!isActive) await route.fallback();
      else if (fault === "blocked") blockedRoutes.push(route);
      else if (fault === "unreachable") await route.abort();
      else
        await route.fulfill({
          status: fault,
          json: { detail: "Injected fault" },
        });
    },
  );

  return async () => {
    isActive = false;
    await Promise.all(blockedRoutes.splice(0).map((route) => route.fallback()));
  };
}
