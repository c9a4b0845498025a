import { createStore, delMany, getMany, keys, setMany } from "idb-keyval";

import type { KeyValueStorage } from "../../../src/core/services/storage-services";
import { throwOnCondition, waitUntilDisabled } from "../device-conditions";
import { STORAGE_NAMES } from "../storage-names";

async function applyConditions(operation: "read" | "write"): Promise<void> {
  await waitUntilDisabled(`storage-${operation}-blocked`);
  throwOnCondition(`storage-${operation}-failure`);
}

export function createKeyValueStorage(): KeyValueStorage {
  const store = createStore(
    STORAGE_NAMES.valueDatabase,
    STORAGE_NAMES.objectStore,
  );
  return {
    async getMany(requestedKeys) {
      await applyConditions("read");
      const values = await getMany<string>([...requestedKeys], store);
      return Object.fromEntries(
        requestedKeys.map((key, index) => [key, values[index] ?? null]),
      );
    },
    async setMany(entries) {
      await applyConditions("write");
      await setMany(Object.entries(entries), store);
    },
    async removeMany(removedKeys) {
      await applyConditions("write");
      await delMany([...removedKeys], store);
    },
    async getAllKeys() {
      await applyConditions("read");
      return keys<string>(store);
    },
  };
}
