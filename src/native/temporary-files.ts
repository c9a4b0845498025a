import {
  CachesDirectoryPath,
  readDir,
  TemporaryDirectoryPath,
  unlink,
} from "@dr.pogodin/react-native-fs";

// Output of the image picker, the resizer, the PDF generator and downloads.
const TEMPORARY_FILE_NAME =
  /^(rn_image_picker_lib_temp|CFNetworkDownload)_|\.(jpe?g|png|gif|pdf|download)$/i;

async function deleteTemporaryFilesIn(directory: string): Promise<void> {
  const entries = await readDir(directory);
  await Promise.all(
    entries
      .filter((entry) => entry.isFile() && TEMPORARY_FILE_NAME.test(entry.name))
      .map((entry) => unlink(entry.path)),
  );
}

/**
 * Deletes the photos and reports that a killed process left behind. Call it
 * only at launch, before an adapter can have a temporary file in use.
 */
export async function deleteStaleTemporaryFiles(): Promise<void> {
  // The two directories are the same on Android.
  const directories = new Set([TemporaryDirectoryPath, CachesDirectoryPath]);
  // Failures are ignored because the next launch tries again.
  await Promise.allSettled([...directories].map(deleteTemporaryFilesIn));
}
