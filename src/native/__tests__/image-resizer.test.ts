import NativeImageResizer from "@bam.tech/react-native-image-resizer";

import { createImageResizer } from "../image-resizer";
import {
  addFile,
  listFilePaths,
  moveFile,
  resetFileSystem,
} from "./mocks/file-system";
import { flushPromises, PLATFORMS, setPlatform } from "./mocks/platform";

jest.mock("@dr.pogodin/react-native-fs", () =>
  jest.requireActual("./mocks/file-system"),
);
jest.mock("@bam.tech/react-native-image-resizer", () => ({
  createResizedImage: jest.fn(),
}));

const createResizedImage = jest.mocked(NativeImageResizer.createResizedImage);
const REQUEST = {
  sourceUri: "file:///photo.jpg",
  destination: { root: "documents", path: "images/1.jpg" },
  maxEdgePx: 2048,
  qualityPercent: 80,
} as const;

async function writeResizedImage() {
  const path = "/app data/Caches/7b1f.jpg";
  addFile(path);
  return {
    path,
    uri: encodeURI(`file://${path}`),
    name: "7b1f.jpg",
    size: 7,
    width: 1536,
    height: 2048,
  };
}

describe.each(PLATFORMS)("on %s", (platform) => {
  beforeEach(() => {
    setPlatform(platform);
    resetFileSystem();
    createResizedImage.mockReset().mockImplementation(writeResizedImage);
  });

  test("requests an unrotated, never enlarged JPEG without metadata", async () => {
    await createImageResizer().resizeImage(REQUEST);

    expect(createResizedImage).toHaveBeenCalledWith(
      "file:///photo.jpg",
      2048,
      2048,
      "JPEG",
      80,
      0,
      null,
      false,
      { mode: "contain", onlyScaleDown: true },
    );
  });

  test("returns the size of the result", async () => {
    expect(await createImageResizer().resizeImage(REQUEST)).toEqual({
      width: 1536,
      height: 2048,
    });
  });

  test("leaves only the destination file", async () => {
    await createImageResizer().resizeImage(REQUEST);

    expect(listFilePaths()).toEqual([
      "/app data/Documents/aplomb/images/1.jpg",
    ]);
  });

  test("deletes the temporary file when the move fails", async () => {
    moveFile.mockRejectedValueOnce(new Error("ENOSPC"));

    await expect(createImageResizer().resizeImage(REQUEST)).rejects.toThrow(
      "ENOSPC",
    );
    expect(listFilePaths()).toEqual([]);
  });

  test("rejects a fractional quality", async () => {
    await expect(
      createImageResizer().resizeImage({ ...REQUEST, qualityPercent: 0.8 }),
    ).rejects.toThrow("qualityPercent must be an integer, got 0.8");
  });

  test("resizes one image at a time", async () => {
    const resizer = createImageResizer();
    createResizedImage.mockReturnValueOnce(new Promise(() => {}));

    void resizer.resizeImage(REQUEST);
    void resizer.resizeImage(REQUEST);
    await flushPromises();

    expect(createResizedImage).toHaveBeenCalledTimes(1);
  });

  test("continues after a corrupt image", async () => {
    const resizer = createImageResizer();
    createResizedImage.mockRejectedValueOnce(new Error("Unable to load"));

    const results = await Promise.allSettled([
      resizer.resizeImage(REQUEST),
      resizer.resizeImage(REQUEST),
    ]);

    expect(results).toMatchObject([
      { status: "rejected" },
      { status: "fulfilled" },
    ]);
  });
});
