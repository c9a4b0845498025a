import NetInfo from "@react-native-community/netinfo";

import type { NetworkStatus } from "../core/services/network-services";

export function createNetworkStatus(): NetworkStatus {
  // The default reachability check polls a Google host. `configure` also
  // removes all listeners, so it must run before the first subscription.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe(listener) {
      let wasOnline: boolean | undefined;
      // NetInfo also emits when only a detail, such as the signal strength, changes.
      return NetInfo.addEventListener(({ isConnected }) => {
        const isOnline = isConnected !== false;
        if (isOnline === wasOnline) return;
        wasOnline = isOnline;
        listener(isOnline);
      });
    },
  };
}
