import { createFakeKeyValueStorage } from "../../../../dev/fakes/fake-key-value-storage";
import { createValueStorage } from "../value-storage";

const LARGE_TEXT = "€😀".repeat(500_000);

function createStorage() {
  const keyValueStorage = createFakeKeyValueStorage();
  const storage = createValueStorage(keyValueStorage, "test/");
  const writeValue = (value: unknown) =>
    storage.writeValues(new Map([["key", value]]));
  return { keyValueStorage, storage, writeValue };
}

test("reads back a value of several megabytes after a UTF-8 round trip", async () => {
  const { keyValueStorage, storage, writeValue } = createStorage();
  await writeValue(LARGE_TEXT);
  for (const [key, text] of keyValueStorage.values) {
    keyValueStorage.values.set(key, Buffer.from(text).toString());
  }

  const values = await storage.readValues(["key"]);

  expect(values.get("key") === LARGE_TEXT).toBe(true);
});

test("stores a large value in one transaction, in chunks of at most 1 MB", async () => {
  const { keyValueStorage, writeValue } = createStorage();

  await writeValue("€".repeat(1_000_000));

  const byteCounts = [...keyValueStorage.values.values()].map((text) =>
    Buffer.byteLength(text),
  );
  expect(Math.max(...byteCounts)).toBeLessThanOrEqual(1_000_000);
  expect(keyValueStorage.writeBatches).toHaveLength(1);
});

test("removes the chunks of a value that shrinks", async () => {
  const { keyValueStorage, writeValue } = createStorage();
  await writeValue(LARGE_TEXT);

  await writeValue("short");

  expect([...keyValueStorage.values]).toEqual([
    ["test/key", '{"version":1,"value":"short"}'],
  ]);
});

test("writes at most 500 keys in a batch", async () => {
  const { keyValueStorage, storage } = createStorage();

  await storage.writeValues(
    new Map(
      Array.from({ length: 1200 }, (_, index) => [`key-${index}`, index]),
    ),
  );

  expect(keyValueStorage.writeBatches.map((keys) => keys.length)).toEqual([
    500, 500, 200,
  ]);
});

test("treats a value as removed when the app is killed before its key is", async () => {
  const { keyValueStorage, writeValue } = createStorage();
  await writeValue("text");
  keyValueStorage.stopAfterWrites(1);

  writeValue(null);
  await new Promise(setImmediate);

  const values = await createValueStorage(keyValueStorage, "test/").readValues([
    "key",
  ]);
  expect(values.size).toBe(0);
});

test("rejects a value of another format version", async () => {
  const { keyValueStorage, storage } = createStorage();
  keyValueStorage.values.set("test/key", '{"version":2,"value":"text"}');

  await expect(storage.readValues(["key"])).rejects.toThrow(
    "storage format version must be 1, got 2",
  );
});

test("rejects a write after close", async () => {
  const { storage, writeValue } = createStorage();

  await storage.close();

  await expect(writeValue("text")).rejects.toThrow(
    "storage namespace test/ is closed",
  );
});

test("reports a write as done when only the removal of its emptied keys fails", async () => {
  const { keyValueStorage, writeValue } = createStorage();
  keyValueStorage.removeMany = () => Promise.reject(new Error("disk is full"));

  await expect(writeValue(null)).resolves.toBeUndefined();
});
