import type { Clock } from "../../src/core/services/device-services";

export interface FakeClock extends Clock {
  /** Freezes the clock at `time`. */
  setCurrentTime(time: Date | string): void;
  /** Shifts the clock, frozen or not. A negative duration sets it back. */
  advanceTime(durationMs: number): void;
}

/** Follows `Date`, and so Jest's fake timers, until it is frozen. */
export function createFakeClock(): FakeClock {
  let frozenTimeMs: number | null = null;
  let offsetMs = 0;

  return {
    getCurrentTime: () => new Date((frozenTimeMs ?? Date.now()) + offsetMs),
    setCurrentTime(time) {
      frozenTimeMs = new Date(time).getTime();
      offsetMs = 0;
    },
    advanceTime(durationMs) {
      offsetMs += durationMs;
    },
  };
}
