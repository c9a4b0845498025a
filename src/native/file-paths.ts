import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
} from "@dr.pogodin/react-native-fs";

import type { FileLocation } from "../core/services/storage-services";

const FILE_SCHEME = "file://";

// Libraries keep their own data in both system directories, so each root is a subdirectory.
const APP_DIRECTORY_NAME = "aplomb";

export function resolvePath({ root, path }: FileLocation): string {
  const systemDirectory =
    root === "documents" ? DocumentDirectoryPath : CachesDirectoryPath;
  return `${systemDirectory}/${APP_DIRECTORY_NAME}/${path}`;
}

export function resolveUri(location: FileLocation): string {
  const segments = resolvePath(location).split("/");
  return FILE_SCHEME + segments.map(encodeURIComponent).join("/");
}

/** react-native-fs accepts a `file://` URI, but does not percent-decode it. */
export function convertUriToPath(uri: string): string {
  return decodeURIComponent(uri.replace(FILE_SCHEME, ""));
}

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf("/") + 1);
}

export function getParentDirectory(path: string): string {
  return path.slice(0, path.lastIndexOf("/"));
}
