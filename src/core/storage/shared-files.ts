import type { FileLocation, FileStorage } from "../services/storage-services";

const SHARED_DIRECTORY: FileLocation = { root: "cache", path: "shared" };

/**
 * Returns a location for a report, an export or another temporary file with
 * patient data. It lasts until the next launch or sign-out, because the
 * receiving app may read it late.
 */
export function getSharedFileLocation(relativePath: string): FileLocation {
  return {
    root: SHARED_DIRECTORY.root,
    path: `${SHARED_DIRECTORY.path}/${relativePath}`,
  };
}

export function deleteSharedFiles(fileStorage: FileStorage): Promise<void> {
  return fileStorage.deletePath(SHARED_DIRECTORY);
}
