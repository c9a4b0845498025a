import { posix } from "node:path";

import { Platform } from "react-native";

// An in-memory @dr.pogodin/react-native-fs that rejects where the library does.

export const DocumentDirectoryPath = "/app data/Documents";
export const LibraryDirectoryPath = "/app data/Library";
export const CachesDirectoryPath = "/app data/Caches";
export const TemporaryDirectoryPath = "/app data/tmp";

export const files = new Map<string, string>();
export const directoriesWithoutBackup = new Set<string>();
const directories = new Set<string>();

export const downloadFile = jest.fn();

export function resetFileSystem() {
  files.clear();
  directories.clear();
  directoriesWithoutBackup.clear();
  downloadFile.mockReset();
  addDirectory(CachesDirectoryPath);
  addDirectory(TemporaryDirectoryPath);
}

function addDirectory(path: string) {
  directories.add(path);
  if (path !== "/") addDirectory(posix.dirname(path));
}

export function addFile(path: string, content = "content") {
  addDirectory(posix.dirname(path));
  files.set(path, content);
}

export function listFilePaths() {
  return [...files.keys()];
}

function getContent(path: string) {
  const content = files.get(path);
  if (content === undefined) throw new Error(`ENOENT: ${path}`);
  return content;
}

export async function exists(path: string) {
  return files.has(path) || directories.has(path);
}

export async function mkdir(
  path: string,
  options: { NSURLIsExcludedFromBackupKey?: boolean } = {},
) {
  addDirectory(path);
  if (Platform.OS === "ios" && options.NSURLIsExcludedFromBackupKey) {
    directoriesWithoutBackup.add(path);
  }
}

export const unlink = jest.fn(async (path: string) => {
  if (!directories.has(path)) getContent(path);
  for (const entry of [...files.keys(), ...directories]) {
    if (entry === path || entry.startsWith(`${path}/`)) {
      files.delete(entry);
      directories.delete(entry);
    }
  }
});

export const moveFile = jest.fn(async (source: string, destination: string) => {
  if (!directories.has(posix.dirname(destination))) {
    throw new Error(`ENOENT: ${destination}`);
  }
  if (Platform.OS === "ios" && files.has(destination)) {
    throw new Error(`EEXIST: ${destination}`);
  }
  files.set(destination, getContent(source));
  files.delete(source);
});

export async function readFile(path: string, encoding: BufferEncoding) {
  return Buffer.from(getContent(path)).toString(encoding);
}

export async function stat(path: string) {
  return { size: getContent(path).length };
}

export async function readDir(directory: string) {
  if (!directories.has(directory)) throw new Error(`ENOENT: ${directory}`);
  return [...files.keys(), ...directories]
    .filter((path) => posix.dirname(path) === directory)
    .map((path) => ({
      path,
      name: posix.basename(path),
      isFile: () => files.has(path),
    }));
}

export async function readdir(directory: string) {
  return (await readDir(directory)).map((entry) => entry.name);
}
