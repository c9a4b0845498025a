import type { AppLifecycle } from "../../../src/core/services/device-services";
import { subscribeToCondition } from "../device-conditions";

/** A hidden browser tab is an app in the background. */
export function createAppLifecycle(): AppLifecycle {
  return {
    subscribe(listener) {
      function reportState(isInBackground: boolean): void {
        listener(isInBackground ? "background" : "foreground");
      }
      function reportVisibility(): void {
        reportState(document.hidden);
      }
      document.addEventListener("visibilitychange", reportVisibility);
      const unsubscribe = subscribeToCondition("background", reportState);
      return () => {
        document.removeEventListener("visibilitychange", reportVisibility);
        unsubscribe();
      };
    },
  };
}
