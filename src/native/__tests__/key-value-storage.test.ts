import { createKeyValueStorage } from "../key-value-storage";
import { databases } from "./mocks/async-storage";
import { directoriesWithoutBackup, resetFileSystem } from "./mocks/file-system";
import { PLATFORMS, setPlatform } from "./mocks/platform";

jest.mock("@dr.pogodin/react-native-fs", () =>
  jest.requireActual("./mocks/file-system"),
);
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("./mocks/async-storage"),
);

function buildEntries(count: number) {
  return Object.fromEntries(
    Array.from({ length: count }, (_, index) => [`key-${index}`, `${index}`]),
  );
}

beforeEach(() => {
  databases.clear();
  resetFileSystem();
});

describe.each(PLATFORMS)("on %s", (platform) => {
  beforeEach(() => setPlatform(platform));

  test("maps an absent key to null", async () => {
    expect(await createKeyValueStorage().getMany(["a"])).toEqual({ a: null });
  });

  test("applies unawaited calls in order", async () => {
    const storage = createKeyValueStorage();

    await Promise.all([
      storage.setMany({ a: "1", b: "2" }),
      storage.removeMany(["a"]),
    ]);

    expect(await storage.getAllKeys()).toEqual(["b"]);
  });

  test("reads more keys than one query allows", async () => {
    const storage = createKeyValueStorage();
    const entries = buildEntries(2500);
    await storage.setMany(entries);

    expect(await storage.getMany(Object.keys(entries))).toEqual(entries);
  });

  test("removes more keys than one query allows", async () => {
    const storage = createKeyValueStorage();
    await storage.setMany(buildEntries(2500));

    await storage.removeMany(await storage.getAllKeys());

    expect(await storage.getAllKeys()).toEqual([]);
  });
});

test("excludes the database from iOS backups", async () => {
  setPlatform("ios");

  await createKeyValueStorage().setMany({ a: "1" });

  expect([...directoriesWithoutBackup]).toEqual([
    "/app data/Library/Application Support",
  ]);
});
