import { LibraryDirectoryPath } from "@dr.pogodin/react-native-fs";
import { createAsyncStorage } from "@react-native-async-storage/async-storage";
import { Platform } from "react-native";

import type { KeyValueStorage } from "../core/services/storage-services";
import { splitIntoBatches } from "../core/storage/grouping";
import { createTaskQueue } from "../core/storage/task-queue";
import { createDirectoryWithoutBackup } from "./file-operations";

// Each key is one SQL variable, and SQLite allows 999 of them before Android 12.
const MAX_KEYS_PER_QUERY = 900;

export function createKeyValueStorage(): KeyValueStorage {
  const database = createAsyncStorage("records");
  // AsyncStorage runs concurrent calls in no defined order.
  const enqueueTask = createTaskQueue();
  let needsBackupExclusion = Platform.OS === "ios";

  async function excludeDatabaseFromBackups(): Promise<void> {
    if (!needsBackupExclusion) return;
    await createDirectoryWithoutBackup(
      `${LibraryDirectoryPath}/Application Support`,
    );
    needsBackupExclusion = false;
  }

  return {
    getAllKeys: () => enqueueTask(() => database.getAllKeys()),

    getMany: (keys) =>
      enqueueTask(async () => {
        const values: Record<string, string | null> = {};
        for (const batch of splitIntoBatches(keys, MAX_KEYS_PER_QUERY)) {
          const batchValues = await database.getMany(batch);
          for (const key of batch) values[key] = batchValues[key] ?? null;
        }
        return values;
      }),

    setMany: (entries) =>
      enqueueTask(async () => {
        await excludeDatabaseFromBackups();
        await database.setMany(entries);
      }),

    removeMany: (keys) =>
      enqueueTask(async () => {
        for (const batch of splitIntoBatches(keys, MAX_KEYS_PER_QUERY)) {
          await database.removeMany(batch);
        }
      }),
  };
}
