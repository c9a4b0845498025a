import {
  AxiosError,
  CanceledError,
  type InternalAxiosRequestConfig,
} from "axios";

import { createNetworkError } from "./axios-messages";

/**
 * Resolves after `delayMs`, which may be infinite. Rejects sooner when the
 * request times out, its caller aborts it, or `resetSignal` aborts.
 */
export function delayRequest(
  config: InternalAxiosRequestConfig,
  delayMs: number,
  resetSignal?: AbortSignal,
): Promise<void> {
  // axios uses 0 for "no timeout".
  const timeoutMs = config.timeout || Infinity;
  return new Promise((resolve, reject) => {
    function finishDelay(): void {
      if (delayMs < timeoutMs) return resolve();
      const message = `timeout of ${timeoutMs}ms exceeded`;
      reject(new AxiosError(message, AxiosError.ECONNABORTED, config));
    }

    function failRequest(error: Error): void {
      clearTimeout(timer);
      reject(error);
    }

    const durationMs = Math.min(delayMs, timeoutMs);
    const timer = Number.isFinite(durationMs)
      ? setTimeout(finishDelay, durationMs)
      : undefined;
    config.signal?.addEventListener?.("abort", () =>
      failRequest(new CanceledError()),
    );
    resetSignal?.addEventListener("abort", () =>
      failRequest(createNetworkError(config)),
    );
  });
}
