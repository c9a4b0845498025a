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

const consoleMessages: string[] = [];

// Throwing from the console call itself could be swallowed by the code under test.
function recordConsoleMessage(...parts: unknown[]): void {
  consoleMessages.push(format(...parts));
}

beforeEach(() => {
  jest.spyOn(console, "error").mockImplementation(recordConsoleMessage);
  jest.spyOn(console, "warn").mockImplementation(recordConsoleMessage);
});

afterEach(async () => {
  // The automatic cleanup yields first, which lets pending effects run outside act().
  await cleanupAsync();
  const messages = consoleMessages.splice(0);
  if (messages.length > 0) {
    throw new Error(
      `the test logged ${messages.length} warnings or errors, starting with:\n${messages[0]}`,
    );
  }
});
