import { exists, mkdir, moveFile, unlink } from "@dr.pogodin/react-native-fs";

import type { FileLocation } from "../core/services/storage-services";
import { getParentDirectory, resolvePath } from "./file-paths";

/** The option applies to iOS. On Android the manifest disables all backups. */
export function createDirectoryWithoutBackup(path: string): Promise<void> {
  return mkdir(path, { NSURLIsExcludedFromBackupKey: true });
}

export async function deletePathIfPresent(path: string): Promise<void> {
  try {
    await unlink(path);
  } catch (error) {
    // `unlink` rejects a missing path, on Android without a specific code.
    if (await exists(path)) throw error;
  }
}

/** Publishes a complete file, so that `destination` never holds a partial one. */
export async function moveTemporaryFile(
  temporaryPath: string,
  destination: FileLocation,
): Promise<void> {
  const destinationPath = resolvePath(destination);
  try {
    await createDirectoryWithoutBackup(getParentDirectory(destinationPath));
    // On iOS `moveFile` rejects an existing destination.
    if (await exists(destinationPath)) await unlink(destinationPath);
    await moveFile(temporaryPath, destinationPath);
  } catch (error) {
    await deletePathIfPresent(temporaryPath);
    throw error;
  }
}
