import type { KeyValueStorage } from "../services/storage-services";
import { splitIntoBatches } from "./grouping";
import { createTaskQueue } from "./task-queue";
import {
  decodeEnvelope,
  encodeValue,
  getChunkKeys,
  isChunkKey,
  type StorageEntry,
} from "./value-format";

const MAX_BATCH_KEY_COUNT = 500;
/** `removeMany` cannot join a transaction, so a removed key is first overwritten with this text. */
const REMOVED_TEXT = "";

/** JSON values of any size under one key prefix. Operations run one at a time. */
export interface ValueStorage {
  /** Absent keys are left out of the result. */
  readValues<Value>(keys: readonly string[]): Promise<Map<string, Value>>;
  /** A null value removes its key. Up to 500 keys form one transaction. */
  writeValues(values: ReadonlyMap<string, unknown>): Promise<void>;
  listKeys(keyPrefix: string): Promise<string[]>;
  eraseValues(): Promise<void>;
  /** Completes the operations already requested and rejects later ones. */
  close(): Promise<void>;
}

/** Keeps the entries of one value in one transaction. */
function packTransactions(values: readonly StorageEntry[][]): StorageEntry[][] {
  const transactions: StorageEntry[][] = [];
  for (const entries of values) {
    const last = transactions.at(-1);
    if (last && last.length + entries.length <= MAX_BATCH_KEY_COUNT) {
      last.push(...entries);
    } else {
      transactions.push([...entries]);
    }
  }
  return transactions;
}

export function createValueStorage(
  storage: KeyValueStorage,
  namespace: string,
): ValueStorage {
  const enqueueTask = createTaskQueue();
  /** The highest chunk count seen for each key, so that a smaller value removes the surplus. */
  const chunkCounts = new Map<string, number>();
  let isClosed = false;

  function runOperation<Result>(task: () => Promise<Result>): Promise<Result> {
    return isClosed
      ? Promise.reject(new Error(`storage namespace ${namespace} is closed`))
      : enqueueTask(task);
  }

  async function readChunks(key: string, chunkCount: number): Promise<string> {
    chunkCounts.set(key, chunkCount);
    const chunkKeys = getChunkKeys(key, chunkCount);
    const chunks = await storage.getMany(chunkKeys);
    return chunkKeys.map((chunkKey) => chunks[chunkKey]).join("");
  }

  async function readValues<Value>(
    keys: readonly string[],
  ): Promise<Map<string, Value>> {
    const values = new Map<string, Value>();
    for (const batch of splitIntoBatches(keys, MAX_BATCH_KEY_COUNT)) {
      const texts = await storage.getMany(batch.map((key) => namespace + key));
      for (const key of batch) {
        const text = texts[namespace + key] ?? REMOVED_TEXT;
        if (text === REMOVED_TEXT) continue;
        let envelope = decodeEnvelope<Value>(text);
        if (envelope.chunkCount !== undefined) {
          envelope = decodeEnvelope(
            await readChunks(namespace + key, envelope.chunkCount),
          );
        }
        if (envelope.value !== undefined) values.set(key, envelope.value);
      }
    }
    return values;
  }

  function buildEntries(key: string, value: unknown): StorageEntry[] {
    const entries: StorageEntry[] =
      value === null ? [[key, REMOVED_TEXT]] : encodeValue(key, value);
    const chunkCount = entries.length - 1;
    const previousChunkCount = chunkCounts.get(key) ?? 0;
    if (chunkCount > previousChunkCount) chunkCounts.set(key, chunkCount);
    const surplusEntries = getChunkKeys(key, previousChunkCount)
      .slice(chunkCount)
      .map((chunkKey) => [chunkKey, REMOVED_TEXT] as const);
    return [...entries, ...surplusEntries];
  }

  async function removeKeys(keys: readonly string[]): Promise<void> {
    for (const batch of splitIntoBatches(keys, MAX_BATCH_KEY_COUNT)) {
      await storage.removeMany(batch);
    }
  }

  async function writeValues(
    values: ReadonlyMap<string, unknown>,
  ): Promise<void> {
    const encodedValues = [...values].map(([key, value]) =>
      buildEntries(namespace + key, value),
    );
    for (const entries of packTransactions(encodedValues)) {
      await storage.setMany(Object.fromEntries(entries));
      const emptiedKeys = entries
        .filter(([, text]) => text === REMOVED_TEXT)
        .map(([key]) => key);
      // The transaction is committed, and a remaining emptied key reads as absent.
      await removeKeys(emptiedKeys).catch(() => undefined);
    }
  }

  async function findKeys(prefix: string): Promise<string[]> {
    const keys = await storage.getAllKeys();
    return keys.filter((key) => key.startsWith(prefix));
  }

  async function listKeys(keyPrefix: string): Promise<string[]> {
    const keys = await findKeys(namespace + keyPrefix);
    return keys
      .filter((key) => !isChunkKey(key))
      .map((key) => key.slice(namespace.length));
  }

  return {
    readValues: (keys) => runOperation(() => readValues(keys)),
    writeValues: (values) => runOperation(() => writeValues(values)),
    listKeys: (keyPrefix) => runOperation(() => listKeys(keyPrefix)),
    eraseValues: () =>
      runOperation(async () => removeKeys(await findKeys(namespace))),
    close() {
      isClosed = true;
      return enqueueTask(() => Promise.resolve());
    },
  };
}
