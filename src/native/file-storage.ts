import { exists, readdir, readFile, stat } from "@dr.pogodin/react-native-fs";

import type { FileStorage } from "../core/services/storage-services";
import { downloadFile } from "./file-download";
import { deletePathIfPresent } from "./file-operations";
import { getFileName, resolvePath, resolveUri } from "./file-paths";

export function createFileStorage(): FileStorage {
  return {
    hasFile: (location) => exists(resolvePath(location)),
    getFileUri: async (location) => resolveUri(location),
    readBase64: (location) => readFile(resolvePath(location), "base64"),
    deletePath: (location) => deletePathIfPresent(resolvePath(location)),
    downloadFile,

    async getFileSizeBytes(location) {
      const { size } = await stat(resolvePath(location));
      return size;
    },

    async listFileNames(directory) {
      const path = resolvePath(directory);
      return (await exists(path)) ? readdir(path) : [];
    },

    async appendFilePart(formData, { fieldName, location, mimeType }) {
      // React Native reports a missing file as a network error, which would be retried forever.
      if (!(await exists(resolvePath(location)))) {
        throw new Error(`File of part "${fieldName}" does not exist`);
      }
      formData.append(fieldName, {
        uri: resolveUri(location),
        name: getFileName(location.path),
        type: mimeType,
      });
    },
  };
}
