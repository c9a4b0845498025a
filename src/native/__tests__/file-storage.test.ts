import { createFileStorage } from "../file-storage";
import {
  addFile,
  listFilePaths,
  resetFileSystem,
  unlink,
} from "./mocks/file-system";
import { PLATFORMS, setPlatform } from "./mocks/platform";

jest.mock("@dr.pogodin/react-native-fs", () =>
  jest.requireActual("./mocks/file-system"),
);

const DIRECTORY = { root: "documents", path: "images" } as const;
const IMAGE = { root: "documents", path: "images/1.jpg" } as const;
const MISSING = { root: "cache", path: "images/1.jpg" } as const;
const IMAGE_URI = "file:///app%20data/Documents/aplomb/images/1.jpg";
const PART = { fieldName: "file", location: IMAGE, mimeType: "image/jpeg" };
const storage = createFileStorage();

describe.each(PLATFORMS)("on %s", (platform) => {
  beforeEach(() => {
    setPlatform(platform);
    resetFileSystem();
    addFile("/app data/Documents/aplomb/images/1.jpg", "jpeg");
  });

  test("finds a file under its own root only", async () => {
    expect(await storage.hasFile(IMAGE)).toBe(true);
    expect(await storage.hasFile(MISSING)).toBe(false);
  });

  test("percent-encodes the URI", async () => {
    expect(await storage.getFileUri(IMAGE)).toBe(IMAGE_URI);
  });

  test("returns the size in bytes", async () => {
    expect(await storage.getFileSizeBytes(IMAGE)).toBe(4);
  });

  test("reads a file as base64", async () => {
    expect(await storage.readBase64(IMAGE)).toBe("anBlZw==");
  });

  test("lists the names in a directory", async () => {
    expect(await storage.listFileNames(DIRECTORY)).toEqual(["1.jpg"]);
  });

  test("lists nothing for a missing directory", async () => {
    expect(await storage.listFileNames(MISSING)).toEqual([]);
  });

  test("deletes a directory with its content", async () => {
    await storage.deletePath(DIRECTORY);

    expect(listFilePaths()).toEqual([]);
  });

  test("ignores the deletion of a missing file", async () => {
    await expect(storage.deletePath(MISSING)).resolves.toBeUndefined();
  });

  test("rejects when an existing file cannot be deleted", async () => {
    unlink.mockRejectedValueOnce(new Error("EPERM"));

    await expect(storage.deletePath(IMAGE)).rejects.toThrow("EPERM");
  });

  test("appends a file part in React Native's format", async () => {
    const formData = new FormData();
    const append = jest.spyOn(formData, "append");

    await storage.appendFilePart(formData, PART);

    expect(append).toHaveBeenCalledWith("file", {
      uri: IMAGE_URI,
      name: "1.jpg",
      type: "image/jpeg",
    });
  });

  test("rejects a part whose file is missing", async () => {
    await expect(
      storage.appendFilePart(new FormData(), { ...PART, location: MISSING }),
    ).rejects.toThrow('File of part "file" does not exist');
  });
});
