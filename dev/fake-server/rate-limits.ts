import { HttpError } from "./http";
import type { ServerState } from "./server-state";
import { MINUTE_MS } from "./timestamps";

const RATE_LIMITS = {
  password: { maxCount: 10, windowMs: 15 * MINUTE_MS },
  "reset-email": { maxCount: 3, windowMs: 60 * MINUTE_MS },
};

type LimitedAction = keyof typeof RATE_LIMITS;

/** Counts one attempt, whether or not `email` has an account, or refuses it with 429. */
export function consumeRateLimit(
  state: ServerState,
  action: LimitedAction,
  email: string,
): void {
  const { maxCount, windowMs } = RATE_LIMITS[action];
  const key = `${action}:${email}`;
  const nowMs = state.getTimeMs();
  const recentTimesMs = (state.rateLimitEvents.get(key) ?? []).filter(
    (timeMs) => timeMs > nowMs - windowMs,
  );
  if (recentTimesMs.length >= maxCount) {
    throw new HttpError(429, `more than ${maxCount} ${action} attempts`);
  }
  state.rateLimitEvents.set(key, [...recentTimesMs, nowMs]);
}

export function clearRateLimit(
  state: ServerState,
  action: LimitedAction,
  email: string,
): void {
  state.rateLimitEvents.delete(`${action}:${email}`);
}
