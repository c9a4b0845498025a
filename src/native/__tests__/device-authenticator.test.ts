import { createDeviceAuthenticator } from "../device-authenticator";
import { device, items, resetKeychain, showPrompt } from "./mocks/keychain";
import { buildNativeError, PLATFORMS, setPlatform } from "./mocks/platform";

jest.mock("react-native-keychain", () =>
  jest.requireActual("./mocks/keychain").loadKeychainLibrary(),
);

const PROMPT = { title: "Unlock Aplomb", cancelLabel: "Cancel" };
const authenticator = createDeviceAuthenticator();

beforeEach(resetKeychain);

describe.each(PLATFORMS)("on %s", (platform) => {
  beforeEach(() => setPlatform(platform));

  test("enables authentication after one prompt", async () => {
    expect(await authenticator.enableAuthentication(PROMPT)).toBe("enabled");
    expect(showPrompt.mock.calls).toEqual([
      [{ title: "Unlock Aplomb", cancel: "Cancel" }],
    ]);
  });

  test("keeps no item when the user cancels enabling", async () => {
    showPrompt.mockRejectedValue(buildNativeError("E_AUTH_CANCELED"));

    expect(await authenticator.enableAuthentication(PROMPT)).toBe("cancelled");
    expect(items.size).toBe(0);
  });

  test("is unavailable without a screen lock", async () => {
    device.hasScreenLock = false;

    expect(await authenticator.enableAuthentication(PROMPT)).toBe(
      "unavailable",
    );
    expect(items.size).toBe(0);
  });

  test("authenticates the owner", async () => {
    await authenticator.enableAuthentication(PROMPT);

    expect(await authenticator.authenticateOwner(PROMPT)).toBe("authenticated");
  });

  test.each([
    ["E_AUTH_CANCELED", "cancelled"],
    ["E_AUTH_ERROR", "failed"],
    ["E_BIOMETRIC_LOCKOUT", "failed"],
  ])("maps %s to %s", async (code, expected) => {
    await authenticator.enableAuthentication(PROMPT);
    showPrompt.mockRejectedValue(buildNativeError(code));

    expect(await authenticator.authenticateOwner(PROMPT)).toBe(expected);
  });

  test("fails when the item is missing", async () => {
    expect(await authenticator.authenticateOwner(PROMPT)).toBe("failed");
  });

  test("deletes the item when disabled", async () => {
    await authenticator.enableAuthentication(PROMPT);

    await authenticator.disableAuthentication();

    expect(items.size).toBe(0);
  });
});

test.each([
  [29, "BiometryAny"],
  [30, "BiometryAnyOrDevicePasscode"],
])("on Android API level %i uses %s", async (apiLevel, accessControl) => {
  setPlatform("android", apiLevel);

  await authenticator.enableAuthentication(PROMPT);

  expect([...items.values()]).toMatchObject([{ accessControl }]);
});
