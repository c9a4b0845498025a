import { downloadFile } from "../file-download";
import {
  addFile,
  directoriesWithoutBackup,
  downloadFile as startDownload,
  files,
  listFilePaths,
  resetFileSystem,
} from "./mocks/file-system";
import { PLATFORMS, setPlatform } from "./mocks/platform";

jest.mock("@dr.pogodin/react-native-fs", () =>
  jest.requireActual("./mocks/file-system"),
);

const DESTINATION_PATH = "/app data/Documents/aplomb/images/1.jpg";
const REQUEST = {
  url: "https://api.example.com/images/1",
  headers: { Authorization: "Bearer jwt" },
  destination: { root: "documents", path: "images/1.jpg" },
  timeoutMs: 15_000,
} as const;

function mockResponse(statusCode: number) {
  startDownload.mockImplementation(({ toFile }) => {
    if (statusCode < 300) addFile(toFile, "downloaded");
    return { jobId: 1, promise: Promise.resolve({ statusCode }) };
  });
}

beforeEach(() => {
  resetFileSystem();
  mockResponse(200);
});

describe.each(PLATFORMS)("on %s", (platform) => {
  beforeEach(() => setPlatform(platform));

  test("replaces the destination for status 200", async () => {
    addFile(DESTINATION_PATH, "stale");

    expect(await downloadFile(REQUEST)).toBe(200);
    expect([...files]).toEqual([[DESTINATION_PATH, "downloaded"]]);
  });

  test("passes the headers and timeout, and bypasses the HTTP cache", async () => {
    await downloadFile(REQUEST);

    expect(startDownload.mock.lastCall[0]).toMatchObject({
      fromUrl: "https://api.example.com/images/1",
      headers: { Authorization: "Bearer jwt" },
      cacheable: false,
      connectionTimeout: 15_000,
      readTimeout: 15_000,
    });
  });

  test.each([206, 401, 404])("writes no file for status %i", async (status) => {
    mockResponse(status);

    expect(await downloadFile(REQUEST)).toBe(status);
    expect(listFilePaths()).toEqual([]);
  });
});

test("deletes the partial file of a failed Android download", async () => {
  setPlatform("android");
  startDownload.mockImplementation(({ toFile }) => {
    addFile(toFile, "partial");
    return { jobId: 1, promise: Promise.reject(new Error("timeout")) };
  });

  await expect(downloadFile(REQUEST)).rejects.toThrow("timeout");
  expect(listFilePaths()).toEqual([]);
});

test("rejects when iOS offers to resume instead of settling", async () => {
  setPlatform("ios");
  startDownload.mockImplementation(({ resumable }) => {
    setTimeout(() => resumable({ jobId: 1 }), 0);
    return { jobId: 1, promise: new Promise(() => {}) };
  });

  await expect(downloadFile(REQUEST)).rejects.toThrow(
    "Download was interrupted",
  );
});

test("excludes the destination directory from iOS backups", async () => {
  setPlatform("ios");

  await downloadFile(REQUEST);

  expect([...directoriesWithoutBackup]).toEqual([
    "/app data/Documents/aplomb/images",
  ]);
});
