import { fireEvent, userEvent } from "@testing-library/react-native";
import { BackHandler } from "react-native";

import { applyExternalChange } from "./advance-time";

type UserEvent = ReturnType<typeof userEvent.setup>;
type TestElement = Parameters<UserEvent["press"]>[0];
type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

export interface TestUser extends UserEvent {
  /** Presses twice before the work of the first press has finished. */
  pressTwice(element: TestElement): Promise<void>;
  /** Presses the system back button, which a discard guard can intercept. */
  goBack(): Promise<void>;
}

function recordBackListeners(): ReadonlySet<BackListener> {
  const listeners = new Set<BackListener>();
  jest
    .spyOn(BackHandler, "addEventListener")
    .mockImplementation((_eventName, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
  return listeners;
}

export function createTestUser(): TestUser {
  const backListeners = recordBackListeners();

  return {
    ...userEvent.setup(),
    // userEvent.press leaves the renders of an async handler to React's scheduler,
    // whose timing depends on the machine's load. These finish inside act().
    press: (element) => applyExternalChange(() => fireEvent.press(element)),
    pressTwice: (element) =>
      applyExternalChange(() => {
        fireEvent.press(element);
        fireEvent.press(element);
      }),
    goBack: () =>
      applyExternalChange(() => {
        const event = { type: "hardwareBackPress", timeStamp: Date.now() };
        [...backListeners].reverse().some((listener) => listener(event));
      }),
  };
}
