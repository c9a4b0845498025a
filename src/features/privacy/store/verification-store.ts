import { createStore, type StoreApi } from "zustand/vanilla";

import type {
  Clock,
  LifecycleState,
} from "../../../core/services/device-services";
import { exceedsLockTimeout } from "../domain/lock-timeout";

/** Tracked whether or not the app lock is enabled. */
export interface Verification {
  /** The user authenticated, and the app has not exceeded the lock timeout since. */
  readonly isVerified: boolean;
  /** Null in the foreground. */
  readonly backgroundStartMs: number | null;
  readonly markVerified: () => void;
  readonly applyLifecycleState: (state: LifecycleState) => void;
}

export function createVerificationStore(clock: Clock): StoreApi<Verification> {
  function getTimeMs(): number {
    return clock.getCurrentTime().getTime();
  }

  return createStore((setState, getState) => ({
    isVerified: false,
    backgroundStartMs: null,
    markVerified() {
      // Android's passcode screen puts the app in the background. That time does not count.
      const isInBackground = getState().backgroundStartMs !== null;
      setState({
        isVerified: true,
        backgroundStartMs: isInBackground ? getTimeMs() : null,
      });
    },
    applyLifecycleState(state) {
      const { isVerified, backgroundStartMs } = getState();
      if (state === "background") {
        setState({ backgroundStartMs: getTimeMs() });
      } else if (backgroundStartMs !== null) {
        const hasExpired = exceedsLockTimeout(getTimeMs() - backgroundStartMs);
        setState({
          isVerified: isVerified && !hasExpired,
          backgroundStartMs: null,
        });
      }
    },
  }));
}
