import { AppState } from "react-native";

import type { AppLifecycle } from "../core/services/device-services";

export function createAppLifecycle(): AppLifecycle {
  return {
    subscribe(listener) {
      let isInBackground = AppState.currentState === "background";
      // iOS is "inactive" under a Face ID or permission prompt, which is not a change of state.
      const subscription = AppState.addEventListener("change", (status) => {
        if (status === "background" && !isInBackground) {
          isInBackground = true;
          listener("background");
        } else if (status === "active" && isInBackground) {
          isInBackground = false;
          listener("foreground");
        }
      });
      return () => subscription.remove();
    },
  };
}
