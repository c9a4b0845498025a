import { createStore, delMany, get, keys, set } from "idb-keyval";

import type { FileLocation } from "../../../src/core/services/storage-services";
import { throwOnCondition } from "../device-conditions";
import { STORAGE_NAMES } from "../storage-names";

/** The simulated phone's file system: blobs in IndexedDB, keyed by path. */
export interface BlobStore {
  findBlob(location: FileLocation): Promise<Blob | undefined>;
  /** Rejects when the file does not exist. */
  readBlob(location: FileLocation): Promise<Blob>;
  writeBlob(location: FileLocation, blob: Blob): Promise<void>;
  /** The URL stays the same until the file is replaced or deleted. */
  getObjectUrl(location: FileLocation): Promise<string>;
  /** Returns the paths of all files under `directory`, relative to it. */
  listPaths(directory: FileLocation): Promise<string[]>;
  deletePath(location: FileLocation): Promise<void>;
}

function getKey({ root, path }: FileLocation): string {
  return `${root}/${path}`.replace(/\/$/, "");
}

export function createBlobStore(): BlobStore {
  const store = createStore(
    STORAGE_NAMES.fileDatabase,
    STORAGE_NAMES.objectStore,
  );
  const objectUrls = new Map<string, string>();

  function findBlob(location: FileLocation): Promise<Blob | undefined> {
    return get<Blob>(getKey(location), store);
  }

  async function listKeys(directory: FileLocation): Promise<string[]> {
    const allKeys = await keys<string>(store);
    return allKeys.filter((key) => key.startsWith(`${getKey(directory)}/`));
  }

  function revokeObjectUrl(key: string): void {
    const objectUrl = objectUrls.get(key);
    if (objectUrl !== undefined) URL.revokeObjectURL(objectUrl);
    objectUrls.delete(key);
  }

  return {
    findBlob,
    async readBlob(location) {
      const blob = await findBlob(location);
      if (blob === undefined) {
        throw new Error(`location does not exist under ${location.root}`);
      }
      return blob;
    },
    async writeBlob(location, blob) {
      throwOnCondition("disk-full");
      await set(getKey(location), blob, store);
      revokeObjectUrl(getKey(location));
    },
    async getObjectUrl(location) {
      const key = getKey(location);
      // As on a phone, a missing file has a URI that fails to load.
      const blob = (await findBlob(location)) ?? new Blob();
      const objectUrl = objectUrls.get(key) ?? URL.createObjectURL(blob);
      objectUrls.set(key, objectUrl);
      return objectUrl;
    },
    async listPaths(directory) {
      const prefixLength = `${getKey(directory)}/`.length;
      return (await listKeys(directory)).map((key) => key.slice(prefixLength));
    },
    async deletePath(location) {
      const deletedKeys = [getKey(location), ...(await listKeys(location))];
      await delMany(deletedKeys, store);
      deletedKeys.forEach(revokeObjectUrl);
    },
  };
}
