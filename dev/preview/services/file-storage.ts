import type { FileStorage } from "../../../src/core/services/storage-services";
import { throwOnCondition } from "../device-conditions";
import type { BlobStore } from "./blob-store";

function encodeBase64(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).replace(/^.*?,/, ""));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

export function createFileStorage(blobStore: BlobStore): FileStorage {
  return {
    getFileUri: blobStore.getObjectUrl,
    deletePath: blobStore.deletePath,
    async hasFile(location) {
      return (await blobStore.findBlob(location)) !== undefined;
    },
    async getFileSizeBytes(location) {
      return (await blobStore.readBlob(location)).size;
    },
    async readBase64(location) {
      return encodeBase64(await blobStore.readBlob(location));
    },
    async listFileNames(directory) {
      const paths = await blobStore.listPaths(directory);
      return [...new Set(paths.map((path) => path.replace(/\/.*/, "")))];
    },
    async appendFilePart(formData, { fieldName, location, mimeType }) {
      const blob = await blobStore.readBlob(location);
      formData.append(fieldName, new Blob([blob], { type: mimeType }));
    },
    async downloadFile({ url, headers, destination, timeoutMs }) {
      throwOnCondition("offline");
      const signal = AbortSignal.timeout(timeoutMs);
      const response = await fetch(url, { headers, signal });
      if (response.status === 200) {
        await blobStore.writeBlob(destination, await response.blob());
      }
      return response.status;
    },
  };
}
