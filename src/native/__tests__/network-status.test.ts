import { DeviceEventEmitter } from "react-native";

import { createNetworkStatus } from "../network-status";
import { flushPromises, PLATFORMS, setPlatform } from "./mocks/platform";

// Only the native module is replaced, so the library's own reachability check runs.
jest.mock("@react-native-community/netinfo", () => {
  jest.requireActual("react-native").NativeModules.RNCNetInfo = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    configure: jest.fn(),
    getCurrentState: async () => ({ type: "wifi", isConnected: true }),
  };
  return jest.requireActual("@react-native-community/netinfo");
});

const fetchSpy = jest
  .spyOn(globalThis, "fetch")
  .mockResolvedValue(new Response());

function emitState(isConnected: boolean | null) {
  DeviceEventEmitter.emit("netInfo.networkStatusDidChange", { isConnected });
}

async function subscribeToStatus() {
  const states: boolean[] = [];
  const unsubscribe = createNetworkStatus().subscribe((isOnline) =>
    states.push(isOnline),
  );
  await flushPromises();
  return { states, unsubscribe };
}

describe.each(PLATFORMS)("on %s", (platform) => {
  beforeEach(() => setPlatform(platform));

  test("contacts no reachability host", async () => {
    await subscribeToStatus();

    expect(fetchSpy).not.toHaveBeenCalled();
  });

  test("reports the current state, then each change once", async () => {
    const { states } = await subscribeToStatus();

    [true, false, false, true].forEach(emitState);

    expect(states).toEqual([true, false, true]);
  });

  test("counts an unknown state as online", async () => {
    const { states } = await subscribeToStatus();

    [false, null].forEach(emitState);

    expect(states).toEqual([true, false, true]);
  });

  test("reports nothing after unsubscribing", async () => {
    const { states, unsubscribe } = await subscribeToStatus();

    unsubscribe();
    emitState(false);

    expect(states).toEqual([true]);
  });
});
