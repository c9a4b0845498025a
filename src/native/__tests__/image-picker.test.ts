import { launchCamera, launchImageLibrary } from "react-native-image-picker";

import { createImagePicker } from "../image-picker";
import { addFile, listFilePaths, resetFileSystem } from "./mocks/file-system";
import { PLATFORMS, setPlatform } from "./mocks/platform";

jest.mock("@dr.pogodin/react-native-fs", () =>
  jest.requireActual("./mocks/file-system"),
);
jest.mock("react-native-image-picker", () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const CAMERA = { source: "camera", allowsMultiple: false } as const;
const GALLERY = { source: "gallery", allowsMultiple: true } as const;
const ASSET = { uri: "file:///app%20data/tmp/1.jpg", fileSize: 2048 };

beforeEach(() => {
  resetFileSystem();
  jest.mocked(launchCamera).mockResolvedValue({ assets: [ASSET] });
  jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [ASSET] });
});

describe.each(PLATFORMS)("on %s", (platform) => {
  beforeEach(() => setPlatform(platform));

  test("returns the camera's photo", async () => {
    expect(await createImagePicker().pickImages(CAMERA)).toEqual({
      status: "picked",
      uris: ["file:///app%20data/tmp/1.jpg"],
      unavailableCount: 0,
    });
  });

  test("neither re-encodes the photo nor saves it to the gallery", async () => {
    await createImagePicker().pickImages(CAMERA);

    expect(launchCamera).toHaveBeenLastCalledWith({
      mediaType: "photo",
      presentationStyle: "fullScreen",
    });
  });

  test.each([
    [true, 0],
    [false, 1],
  ])(
    "maps allowsMultiple %s to selectionLimit %i",
    async (allowsMultiple, selectionLimit) => {
      await createImagePicker().pickImages({ ...GALLERY, allowsMultiple });

      expect(launchImageLibrary).toHaveBeenLastCalledWith(
        expect.objectContaining({ selectionLimit }),
      );
    },
  );

  test.each([
    [{ didCancel: true }, "cancelled"],
    [{ errorCode: "permission" }, "denied"],
    [{ errorCode: "camera_unavailable" }, "failed"],
    [{ errorCode: "others" }, "failed"],
  ] as const)("maps %j to %s", async (response, status) => {
    jest.mocked(launchCamera).mockResolvedValue(response);

    expect(await createImagePicker().pickImages(CAMERA)).toEqual({ status });
  });

  test("cancels a request whose callback a second request replaces", async () => {
    const picker = createImagePicker();
    jest.mocked(launchCamera).mockReturnValueOnce(new Promise(() => {}));

    const results = await Promise.all([
      picker.pickImages(CAMERA),
      picker.pickImages(CAMERA),
    ]);

    expect(results).toMatchObject([
      { status: "cancelled" },
      { status: "picked" },
    ]);
  });

  test("deletes the temporary copies", async () => {
    addFile("/app data/tmp/1.jpg");

    await createImagePicker().deleteTemporaryImages([ASSET.uri]);

    expect(listFilePaths()).toEqual([]);
  });
});

test.each([
  ["ios", { uri: "file:///missing.jpg" }],
  ["android", { uri: "file:///empty.jpg", fileSize: 0 }],
] as const)(
  "on %s counts a cloud photo that did not load",
  async (platform, asset) => {
    setPlatform(platform);
    jest
      .mocked(launchImageLibrary)
      .mockResolvedValue({ assets: [asset, ASSET] });

    expect(await createImagePicker().pickImages(GALLERY)).toEqual({
      status: "picked",
      uris: [ASSET.uri],
      unavailableCount: 1,
    });
  },
);
