import "@shopify/flash-list/jestSetup";
import "react-native-gesture-handler/jestSetup";

import { format } from "node:util";

import { cleanupAsync } from "@testing-library/react-native/pure";

jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

// Metro bundles the `react-native` entry of these packages. Jest would load
// `main`, a precompiled build whose gesture callbacks do not become worklets.
jest.mock("react-native-draggable-flatlist", () =>
  jest.requireActual("react-native-draggable-flatlist/src"),
);
jest.mock("react-native-gesture-handler/ReanimatedSwipeable", () =>
  jest.requireActual(
    "react-native-gesture-handler/src/components/ReanimatedSwipeable",
  ),
);

/** react-native-draggable-flatlist triggers these notices however it is used. */
const LIBRARY_NOTICES = [
  "InteractionManager has been deprecated",
  "[Reanimated] Dependencies should only be used on the web",
];

const consoleMessages: string[] = [];

// Throwing from the console call itself could be swallowed by the code under test.
function recordConsoleMessage(...parts: unknown[]): void {
  const message = format(...parts);
  if (LIBRARY_NOTICES.some((notice) => message.startsWith(notice))) return;
  consoleMessages.push(message);
}

beforeEach(() => {
  jest.spyOn(console, "error").mockImplementation(recordConsoleMessage);
  jest.spyOn(console, "warn").mockImplementation(recordConsoleMessage);
});

afterEach(async () => {
  // The automatic cleanup yields first, which lets pending effects run outside act().
  await cleanupAsync();
  const messages = [...new Set(consoleMessages.splice(0))];
  if (messages.length > 0) {
    throw new Error(`the test logged to the console:\n${messages.join("\n")}`);
  }
});
