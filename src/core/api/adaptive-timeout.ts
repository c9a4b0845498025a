import type { Clock } from "../services/device-services";
import { REQUEST_TIMEOUT_MS, type SendRequest } from "./http-client";

const MAX_TIMEOUT_MS = 120_000;

/**
 * Allows each request twice the duration of the previous one, and at least the
 * default timeout. With a fixed timeout, a large batch or page on a slow
 * connection would fail at every retry and block the sync.
 */
export function addAdaptiveTimeout(
  sendRequest: SendRequest,
  clock: Clock,
): SendRequest {
  let timeoutMs = REQUEST_TIMEOUT_MS;
  return async (config) => {
    if (config.timeout !== undefined) return sendRequest(config);
    const startTimeMs = clock.getCurrentTime().getTime();
    try {
      return await sendRequest({ ...config, timeout: timeoutMs });
    } finally {
      const durationMs = clock.getCurrentTime().getTime() - startTimeMs;
      timeoutMs = Math.min(
        Math.max(2 * durationMs, REQUEST_TIMEOUT_MS),
        MAX_TIMEOUT_MS,
      );
    }
  };
}
