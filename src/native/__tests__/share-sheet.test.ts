import { createShareSheet } from "../share-sheet";
import { setPlatform } from "./mocks/platform";
import { resetShareModule, shareModule } from "./mocks/share";

jest.mock("@dr.pogodin/react-native-fs", () =>
  jest.requireActual("./mocks/file-system"),
);
jest.mock("react-native-share", () =>
  jest.requireActual("./mocks/share").loadShareLibrary(),
);

const EXPORT_URI = "file:///app%20data/Caches/aplomb/export.zip";
const EXPORT_FILE = {
  location: { root: "cache", path: "export.zip" },
  mimeType: "application/zip",
} as const;

describe.each([
  ["ios", { urls: [EXPORT_URI] }],
  ["android", { url: EXPORT_URI }],
] as const)("on %s", (platform, expectedUrlOption) => {
  beforeEach(() => {
    setPlatform(platform);
    resetShareModule();
  });

  test("shares the file with its own MIME type and no text", async () => {
    await createShareSheet().shareFile(EXPORT_FILE);

    expect(shareModule.open).toHaveBeenCalledWith({
      ...expectedUrlOption,
      type: "application/zip",
      failOnCancel: false,
    });
  });

  test("resolves when the user cancels", async () => {
    shareModule.open.mockResolvedValue({ success: false });

    await expect(
      createShareSheet().shareFile(EXPORT_FILE),
    ).resolves.toBeUndefined();
  });

  test("rejects a file outside the cache", async () => {
    const location = { root: "documents", path: "export.zip" } as const;

    await expect(
      createShareSheet().shareFile({ ...EXPORT_FILE, location }),
    ).rejects.toThrow('location.root must be "cache", got "documents"');
  });
});
