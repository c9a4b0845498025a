import { AppState, DeviceEventEmitter } from "react-native";

import { createAppLifecycle } from "../app-lifecycle";

function emitStatus(status: string) {
  DeviceEventEmitter.emit("change", status);
}

beforeEach(() => {
  AppState.currentState = "active";
  jest
    .mocked(AppState.addEventListener)
    .mockImplementation((type, listener) =>
      DeviceEventEmitter.addListener(type, listener),
    );
});

test.each([
  ["an iOS system prompt", ["inactive", "active"], []],
  [
    "leaving and reopening on iOS",
    ["inactive", "background", "inactive", "active"],
    ["background", "foreground"],
  ],
  [
    "leaving and reopening on Android",
    ["active", "background", "active"],
    ["background", "foreground"],
  ],
])("%s emits %j and reports %j", (_description, statuses, expected) => {
  const states: string[] = [];
  createAppLifecycle().subscribe((state) => states.push(state));

  statuses.forEach(emitStatus);

  expect(states).toEqual(expected);
});

test("reports the return to a listener that subscribed in the background", () => {
  const listener = jest.fn();
  AppState.currentState = "background";
  createAppLifecycle().subscribe(listener);

  emitStatus("active");

  expect(listener.mock.calls).toEqual([["foreground"]]);
});

test("reports nothing after unsubscribing", () => {
  const listener = jest.fn();
  const unsubscribe = createAppLifecycle().subscribe(listener);

  unsubscribe();
  emitStatus("background");

  expect(listener).not.toHaveBeenCalled();
});
