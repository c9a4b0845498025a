import type {
  AppLifecycle,
  LifecycleState,
} from "../../src/core/services/device-services";

export interface FakeAppLifecycle extends AppLifecycle {
  setState(state: LifecycleState): void;
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const listeners = new Set<(state: LifecycleState) => void>();
  let currentState: LifecycleState = "foreground";

  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setState(state) {
      if (state === currentState) return;
      currentState = state;
      listeners.forEach((listener) => listener(state));
    },
  };
}
