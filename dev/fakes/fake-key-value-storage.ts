import type { KeyValueStorage } from "../../src/core/services/storage-services";

/** The size of Android's cursor window. A larger value can never be read back. */
const MAX_VALUE_BYTES = 2 * 1024 * 1024;
/** The number of bound variables that Android's SQLite accepts in a statement. */
const MAX_BATCH_KEY_COUNT = 999;

export interface FakeKeyValueStorage extends KeyValueStorage {
  /** The stored values, which a test may read or corrupt. */
  readonly values: Map<string, string>;
  /** The keys of each `getMany` call. */
  readonly readBatches: readonly (readonly string[])[];
  /** The keys of each applied `setMany` or `removeMany` call. */
  readonly writeBatches: readonly (readonly string[])[];
  setReadsFailing(isFailing: boolean): void;
  setWritesFailing(isFailing: boolean): void;
  /**
   * Simulates a killed app: after `writeCount` more writes, a write is neither
   * applied nor settled. Pass null before starting the next app instance.
   */
  stopAfterWrites(writeCount: number | null): void;
  /** Whether a write was dropped since the last `stopAfterWrites` call. */
  hasStopped(): boolean;
}

function assertBatchSize({ length }: readonly string[]): void {
  if (length > MAX_BATCH_KEY_COUNT) {
    throw new Error(
      `a batch must have at most ${MAX_BATCH_KEY_COUNT} keys, got ${length}`,
    );
  }
}

function assertValueSize(key: string, value: string): void {
  const byteCount = Buffer.byteLength(value);
  if (byteCount > MAX_VALUE_BYTES) {
    throw new Error(
      `value of ${key} must be at most ${MAX_VALUE_BYTES} bytes, got ${byteCount}`,
    );
  }
}

export function createFakeKeyValueStorage(): FakeKeyValueStorage {
  const values = new Map<string, string>();
  const readBatches: (readonly string[])[] = [];
  const writeBatches: (readonly string[])[] = [];
  let areReadsFailing = false;
  let areWritesFailing = false;
  let remainingWriteCount = Infinity;

  function assertReadable(): void {
    if (areReadsFailing) throw new Error("storage read failed");
  }

  async function runWrite(
    keys: readonly string[],
    applyWrite: () => void,
  ): Promise<void> {
    if (areWritesFailing) throw new Error("storage write failed");
    assertBatchSize(keys);
    remainingWriteCount -= 1;
    if (remainingWriteCount < 0) return new Promise(() => {});
    writeBatches.push(keys);
    applyWrite();
  }

  return {
    values,
    readBatches,
    writeBatches,
    async getMany(keys) {
      assertReadable();
      assertBatchSize(keys);
      readBatches.push(keys);
      return Object.fromEntries(
        keys.map((key) => [key, values.get(key) ?? null]),
      );
    },
    async getAllKeys() {
      assertReadable();
      return [...values.keys()];
    },
    async setMany(entries) {
      const pairs = Object.entries(entries);
      pairs.forEach(([key, value]) => assertValueSize(key, value));
      await runWrite(Object.keys(entries), () =>
        pairs.forEach(([key, value]) => values.set(key, value)),
      );
    },
    removeMany: (keys) =>
      runWrite(keys, () => keys.forEach((key) => values.delete(key))),
    setReadsFailing(isFailing) {
      areReadsFailing = isFailing;
    },
    setWritesFailing(isFailing) {
      areWritesFailing = isFailing;
    },
    stopAfterWrites(writeCount) {
      remainingWriteCount = writeCount ?? Infinity;
    },
    hasStopped: () => remainingWriteCount < 0,
  };
}
