import type { Page } from "@playwright/test";

const QUIET_PERIOD_MS = 250;
const SETTLE_TIMEOUT_MS = 3000;
const MAX_VIEWPORT_HEIGHT = 6000;
// A virtualised list renders more rows each time that the viewport grows.
const MAX_RESIZE_COUNT = 4;

/** Waits until the DOM stops changing, or for the timeout on a screen that animates forever. */
export async function waitUntilSettled(page: Page): Promise<void> {
  await page.evaluate(
    async ({ quietPeriodMs, timeoutMs }) => {
      let hasChanged = true;
      const observer = new MutationObserver(() => (hasChanged = true));
      observer.observe(document.body, {
        subtree: true,
        childList: true,
        attributes: true,
        characterData: true,
      });
      const deadline = performance.now() + timeoutMs;
      while (hasChanged && performance.now() < deadline) {
        hasChanged = Array.from(document.images).some(
          (image) => !image.complete,
        );
        await new Promise((resolve) => setTimeout(resolve, quietPeriodMs));
        await new Promise(requestAnimationFrame);
      }
      observer.disconnect();
    },
    { quietPeriodMs: QUIET_PERIOD_MS, timeoutMs: SETTLE_TIMEOUT_MS },
  );
}

function measureOverflowHeight(page: Page): Promise<number> {
  return page.evaluate(() => {
    const overflowHeights = Array.from(document.querySelectorAll("div"))
      .filter((element) =>
        /auto|scroll/.test(getComputedStyle(element).overflowY),
      )
      // An inactive tab stays mounted behind the visible one.
      .filter((element) => element.closest('[aria-hidden="true"]') === null)
      .map((element) => element.scrollHeight - element.clientHeight);
    return Math.max(0, ...overflowHeights);
  });
}

/** Screens scroll inside the page, so Playwright's `fullPage` would not show their content. */
export async function enlargeViewportToContent(
  page: Page,
  viewport: { readonly width: number; readonly height: number },
): Promise<void> {
  let height = viewport.height;
  for (let resizeCount = 0; resizeCount < MAX_RESIZE_COUNT; resizeCount++) {
    const overflowHeight = await measureOverflowHeight(page);
    if (overflowHeight === 0 || height === MAX_VIEWPORT_HEIGHT) return;
    height = Math.min(height + overflowHeight, MAX_VIEWPORT_HEIGHT);
    await page.setViewportSize({ width: viewport.width, height });
    await waitUntilSettled(page);
  }
}
