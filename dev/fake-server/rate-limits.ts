import type { ServerState } from "./server-state";
import { MINUTE_MS } from "./timestamps";

const RATE_LIMITS = {
  "sign-in": { maxCount: 10, windowMs: 15 * MINUTE_MS },
  "reset-email": { maxCount: 3, windowMs: 60 * MINUTE_MS },
};

type LimitedAction = keyof typeof RATE_LIMITS;

/** Counts one attempt. Returns false, without counting, when the limit is reached. */
export function consumeRateLimit(
  state: ServerState,
  action: LimitedAction,
  email: string,
): boolean {
  const { maxCount, windowMs } = RATE_LIMITS[action];
  const key = `${action}:${email}`;
  const nowMs = state.getTimeMs();
  const recentTimesMs = (state.rateLimitEvents.get(key) ?? []).filter(
    (timeMs) => timeMs > nowMs - windowMs,
  );
  if (recentTimesMs.length >= maxCount) return false;
  state.rateLimitEvents.set(key, [...recentTimesMs, nowMs]);
  return true;
}

export function clearRateLimit(
  state: ServerState,
  action: LimitedAction,
  email: string,
): void {
  state.rateLimitEvents.delete(`${action}:${email}`);
}
