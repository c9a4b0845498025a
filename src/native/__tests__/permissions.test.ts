import { openSettings, request } from "react-native-permissions";

import { createPermissions } from "../permissions";
import { PLATFORMS, setPlatform } from "./mocks/platform";

jest.mock("react-native-permissions", () =>
  jest.requireActual("react-native-permissions/mock"),
);

const permissions = createPermissions();

beforeEach(() => jest.clearAllMocks());

test.each([
  ["ios", "camera", "ios.permission.CAMERA"],
  ["ios", "gallery", "ios.permission.PHOTO_LIBRARY"],
  ["android", "camera", "android.permission.CAMERA"],
] as const)("on %s the %s requests %s", async (platform, source, expected) => {
  setPlatform(platform);

  expect(await permissions.requestAccess(source)).toBe("granted");
  expect(request).toHaveBeenCalledWith(expected);
});

test("the Android gallery needs no permission", async () => {
  setPlatform("android");

  expect(await permissions.requestAccess("gallery")).toBe("granted");
  expect(request).not.toHaveBeenCalled();
});

test("limited access to the iOS photo library counts as granted", async () => {
  setPlatform("ios");
  jest.mocked(request).mockResolvedValueOnce("limited");

  expect(await permissions.requestAccess("gallery")).toBe("granted");
});

describe.each(PLATFORMS)("on %s", (platform) => {
  beforeEach(() => setPlatform(platform));

  test.each(["denied", "blocked", "unavailable"] as const)(
    "maps the status %s to denied",
    async (status) => {
      jest.mocked(request).mockResolvedValueOnce(status);

      expect(await permissions.requestAccess("camera")).toBe("denied");
    },
  );

  test("opens the app's page of the system settings", async () => {
    await permissions.openSystemSettings();

    expect(openSettings).toHaveBeenCalledWith("application");
  });
});
