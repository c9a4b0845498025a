import { createFakeKeyValueStorage } from "../fake-key-value-storage";

test("a value over 2 MB of UTF-8 refuses its whole batch", async () => {
  const storage = createFakeKeyValueStorage();

  await expect(
    storage.setMany({ small: "a", large: "é".repeat(1_048_577) }),
  ).rejects.toThrow(
    "value of large must be at most 2097152 bytes, got 2097154",
  );
  expect(await storage.getAllKeys()).toEqual([]);
});

test("a batch of 1,000 keys is refused", async () => {
  const keys = Array.from({ length: 1000 }, (_, index) => `key-${index}`);

  await expect(createFakeKeyValueStorage().getMany(keys)).rejects.toThrow(
    "at most 999 keys, got 1000",
  );
});

test("stopAfterWrites drops every later write", async () => {
  const storage = createFakeKeyValueStorage();
  storage.stopAfterWrites(1);

  await storage.setMany({ first: "1" });
  void storage.setMany({ second: "2" });
  void storage.removeMany(["first"]);

  expect(storage.hasStopped()).toBe(true);
  expect(await storage.getMany(["first", "second"])).toEqual({
    first: "1",
    second: null,
  });
});
