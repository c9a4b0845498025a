import { createTokenStorage } from "../token-storage";
import { databases } from "./mocks/async-storage";
import { items, resetKeychain } from "./mocks/keychain";
import { PLATFORMS, setPlatform } from "./mocks/platform";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("./mocks/async-storage"),
);
jest.mock("react-native-keychain", () =>
  jest.requireActual("./mocks/keychain").loadKeychainLibrary(),
);

beforeEach(() => {
  databases.clear();
  resetKeychain();
});

describe.each(PLATFORMS)("on %s", (platform) => {
  beforeEach(() => setPlatform(platform));

  test("reads null before the first write", async () => {
    expect(await createTokenStorage().readToken()).toBeNull();
  });

  test("reads the token after a restart", async () => {
    await createTokenStorage().writeToken("jwt");

    expect(await createTokenStorage().readToken()).toBe("jwt");
  });

  test("reads null after the token is cleared", async () => {
    const storage = createTokenStorage();
    await storage.writeToken("jwt");

    await storage.clearToken();

    expect(await storage.readToken()).toBeNull();
  });
});

describe("on ios only", () => {
  beforeEach(() => setPlatform("ios"));

  test("keeps the token out of backups", async () => {
    await createTokenStorage().writeToken("jwt");

    expect([...items.values()]).toMatchObject([
      { accessible: "AccessibleAfterFirstUnlockThisDeviceOnly" },
    ]);
  });

  test("discards the token that survived a reinstall", async () => {
    await createTokenStorage().writeToken("jwt");
    databases.clear();

    expect(await createTokenStorage().readToken()).toBeNull();
    expect(items.size).toBe(0);
  });
});
