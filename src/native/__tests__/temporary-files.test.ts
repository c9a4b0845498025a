import { deleteStaleTemporaryFiles } from "../temporary-files";
import {
  addFile,
  listFilePaths,
  resetFileSystem,
  unlink,
} from "./mocks/file-system";

jest.mock("@dr.pogodin/react-native-fs", () =>
  jest.requireActual("./mocks/file-system"),
);

beforeEach(resetFileSystem);

test.each([
  ["an iOS picked photo", "tmp/7B1F.png"],
  ["an iOS resized photo", "Caches/7B1F.jpg"],
  ["an iOS report", "tmp/7B1F.pdf"],
  ["an iOS partial download", "tmp/CFNetworkDownload_7B1F.tmp"],
  ["an Android picked photo", "Caches/rn_image_picker_lib_temp_7b1f.heic"],
  ["an Android resized photo", "Caches/7b1f.JPEG"],
  ["an Android report", "Caches/PDF_7b1f.pdf"],
  ["an Android partial download", "Caches/7b1f.download"],
])("deletes %s", async (_description, path) => {
  addFile(`/app data/${path}`);

  await deleteStaleTemporaryFiles();

  expect(listFilePaths()).toEqual([]);
});

test.each(["Caches/aplomb/1.jpg", "Caches/records.sqlite.lck"])(
  "keeps %s",
  async (path) => {
    addFile(`/app data/${path}`);

    await deleteStaleTemporaryFiles();

    expect(listFilePaths()).toEqual([`/app data/${path}`]);
  },
);

test("resolves when a deletion fails", async () => {
  addFile("/app data/tmp/7B1F.jpg");
  unlink.mockRejectedValueOnce(new Error("EPERM"));

  await expect(deleteStaleTemporaryFiles()).resolves.toBeUndefined();
});
