import { setTimeout as sleep } from "node:timers/promises";

const POLL_INTERVAL_MS = 10;
const MAX_POLL_COUNT = 2000;

/** Polls on real timers, for a `condition` that another process fulfils. */
export async function waitUntil(
  condition: () => boolean | Promise<boolean>,
): Promise<void> {
  for (let pollCount = 0; !(await condition()); pollCount += 1) {
    if (pollCount === MAX_POLL_COUNT) {
      throw new Error(`condition is still false: ${condition}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}
