const LOCK_TIMEOUT_MS = 60_000;

/** A negative duration means that the clock was set back, so the real one is unknown. */
export function exceedsLockTimeout(backgroundDurationMs: number): boolean {
  return backgroundDurationMs < 0 || backgroundDurationMs >= LOCK_TIMEOUT_MS;
}
