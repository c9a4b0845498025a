const FIRST_DELAY_MS = 1_000;
const MAX_DELAY_MS = 5 * 60_000;

/** A timer whose delay doubles with each use. */
interface RetryTimer {
  isScheduled(): boolean;
  /** Does nothing when a retry is already scheduled. */
  scheduleRetry(): void;
  /** Cancels the scheduled retry and returns to the first delay. */
  resetBackoff(): void;
}

export function createRetryTimer(retry: () => void): RetryTimer {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let delayMs = FIRST_DELAY_MS;

  return {
    isScheduled: () => timer !== undefined,
    scheduleRetry() {
      if (timer !== undefined) return;
      timer = setTimeout(() => {
        timer = undefined;
        retry();
      }, delayMs);
      delayMs = Math.min(delayMs * 2, MAX_DELAY_MS);
    },
    resetBackoff() {
      clearTimeout(timer);
      timer = undefined;
      delayMs = FIRST_DELAY_MS;
    },
  };
}
