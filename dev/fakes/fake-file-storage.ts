import axios from "axios";

import type { ApiTransport } from "../../src/core/services/network-services";
import type {
  FileLocation,
  FileStorage,
} from "../../src/core/services/storage-services";

export interface FakeFileStorage extends FileStorage {
  /** The content of each file, keyed by its URI: `file:///<root>/<path>`. */
  readonly files: ReadonlyMap<string, Buffer>;
  /** Throws when the file does not exist. */
  readFile(location: FileLocation): Buffer;
  /** Throws when the disk is full. */
  writeFile(location: FileLocation, bytes: Buffer): void;
  setDiskFull(isFull: boolean): void;
}

function formatUri({ root, path }: FileLocation): string {
  return `file:///${root}/${path}`.replace(/\/$/, "");
}

export function createFakeFileStorage(
  transport: ApiTransport,
): FakeFileStorage {
  const files = new Map<string, Buffer>();
  let isDiskFull = false;

  function readFile(location: FileLocation): Buffer {
    const bytes = files.get(formatUri(location));
    if (!bytes) throw new Error(`ENOENT: no such file, ${formatUri(location)}`);
    return bytes;
  }

  function writeFile(location: FileLocation, bytes: Buffer): void {
    if (isDiskFull) throw new Error("ENOSPC: no space left on device");
    files.set(formatUri(location), bytes);
  }

  function listDescendantUris(directory: FileLocation): string[] {
    const prefix = `${formatUri(directory)}/`;
    return [...files.keys()].filter((uri) => uri.startsWith(prefix));
  }

  return {
    files,
    readFile,
    writeFile,
    setDiskFull(isFull) {
      isDiskFull = isFull;
    },
    hasFile: async (location) => files.has(formatUri(location)),
    getFileUri: async (location) => formatUri(location),
    getFileSizeBytes: async (location) => readFile(location).length,
    readBase64: async (location) => readFile(location).toString("base64"),
    listFileNames: async (directory) =>
      listDescendantUris(directory)
        .map((uri) => uri.slice(formatUri(directory).length + 1))
        .filter((relativePath) => !relativePath.includes("/")),
    async deletePath(location) {
      files.delete(formatUri(location));
      listDescendantUris(location).forEach((uri) => files.delete(uri));
    },
    async appendFilePart(formData, { fieldName, location, mimeType }) {
      const bytes = new Uint8Array(readFile(location));
      const fileName = location.path.split("/").at(-1);
      formData.append(
        fieldName,
        new Blob([bytes], { type: mimeType }),
        fileName,
      );
    },
    async downloadFile({ url, headers, destination, timeoutMs }) {
      const response = await axios.get<ArrayBuffer>(url, {
        adapter: transport.httpAdapter,
        headers,
        timeout: timeoutMs,
        responseType: "arraybuffer",
        validateStatus: null,
      });
      if (response.status === 200) {
        writeFile(destination, Buffer.from(response.data));
      }
      return response.status;
    },
  };
}
