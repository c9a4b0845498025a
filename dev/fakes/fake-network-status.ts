import type { NetworkStatus } from "../../src/core/services/network-services";

export interface FakeNetworkStatus extends NetworkStatus {
  setOnline(isOnline: boolean): void;
}

export function createFakeNetworkStatus(): FakeNetworkStatus {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isCurrentlyOnline = true;

  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isCurrentlyOnline);
      return () => listeners.delete(listener);
    },
    setOnline(isOnline) {
      if (isOnline === isCurrentlyOnline) return;
      isCurrentlyOnline = isOnline;
      listeners.forEach((listener) => listener(isOnline));
    },
  };
}
