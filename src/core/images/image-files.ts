import type { DownloadApi } from "../api/download-api";
import type { WriteQueue } from "../queue/write-queue";
import type { RecordStore } from "../records/record-store";
import type { ImageResizer, ImageSize } from "../services/media-services";
import type { FileLocation, FileStorage } from "../services/storage-services";
import { createTaskQueue } from "../storage/task-queue";
import {
  getImageId,
  getImageLocation,
  getPatientImageDirectory,
  joinPath,
  type ImageReference,
  type ImageVariant,
} from "./image-locations";

const MAX_EDGE_PX: Readonly<Record<ImageVariant, number>> = {
  full: 2048,
  thumbnail: 400,
};
const QUALITY_PERCENT = 80;

/** One user's image files on this device. */
export interface ImageFiles {
  getLocation(image: ImageReference, variant: ImageVariant): FileLocation;
  /**
   * Writes both variants, then calls `register`, which must queue the upload
   * so that the files count as used. Rejects for a corrupt source or a full disk.
   */
  importFiles<Result>(
    sourceUri: string,
    image: ImageReference,
    register: (size: ImageSize) => Result,
  ): Promise<Result>;
  /** Downloads the file if it is absent, unless `signal` aborts first. Rejects when that fails. */
  loadUri(
    image: ImageReference,
    variant: ImageVariant,
    signal?: AbortSignal,
  ): Promise<string>;
  /** Returns the result of an earlier `loadUri` call. */
  getLoadedUri(
    image: ImageReference,
    variant: ImageVariant,
  ): string | undefined;
  deleteFiles(image: ImageReference): Promise<void>;
  /** Keeps the files of displayed images and of pending or refused uploads. */
  deleteUnusedFiles(patientId: string): Promise<void>;
  /** Makes unfinished imports and thumbnails discard their files. */
  close(): void;
}

interface ImageFilesOptions {
  readonly userId: string;
  readonly fileStorage: FileStorage;
  readonly imageResizer: ImageResizer;
  readonly downloadApi: DownloadApi;
  readonly records: RecordStore;
  readonly queue: WriteQueue;
}

export function createImageFiles({
  userId,
  fileStorage,
  imageResizer,
  downloadApi,
  records,
  queue,
}: ImageFilesOptions): ImageFiles {
  // Bounds the resizer's memory, and keeps a cleanup from deleting a half-imported image.
  const enqueueFileTask = createTaskQueue();
  const enqueueDownload = createTaskQueue();
  const urisByPath = new Map<string, string>();
  let isClosed = false;

  function getLocation(
    image: ImageReference,
    variant: ImageVariant,
  ): FileLocation {
    return getImageLocation(userId, image, variant);
  }

  function deleteFile(location: FileLocation): Promise<void> {
    urisByPath.delete(location.path);
    return fileStorage.deletePath(location);
  }

  async function deleteFiles(image: ImageReference): Promise<void> {
    await deleteFile(getLocation(image, "thumbnail"));
    await deleteFile(getLocation(image, "full"));
  }

  async function discardFileIfClosed(location: FileLocation): Promise<void> {
    if (!isClosed) return;
    await fileStorage.deletePath(location);
    throw new Error(`image files of userId ${userId} are closed`);
  }

  async function writeVariant(
    sourceUri: string,
    image: ImageReference,
    variant: ImageVariant,
  ): Promise<ImageSize> {
    const destination = getLocation(image, variant);
    const size = await imageResizer.resizeImage({
      sourceUri,
      destination,
      maxEdgePx: MAX_EDGE_PX[variant],
      qualityPercent: QUALITY_PERCENT,
    });
    await discardFileIfClosed(destination);
    return size;
  }

  async function writeThumbnail(image: ImageReference): Promise<void> {
    const fullUri = await fileStorage.getFileUri(getLocation(image, "full"));
    await writeVariant(fullUri, image, "thumbnail");
  }

  async function fetchVariant(
    image: ImageReference,
    variant: ImageVariant,
  ): Promise<void> {
    const fullLocation = getLocation(image, "full");
    if (!(await fileStorage.hasFile(fullLocation))) {
      await downloadApi.downloadImage(image.id, fullLocation);
    }
    if (!(await fileStorage.hasFile(getLocation(image, variant)))) {
      await enqueueFileTask(() => writeThumbnail(image));
    }
    // The image may have been deleted during the download.
    await enqueueFileTask(() => deleteUnusedFiles(image.patientId));
  }

  async function deleteUnusedFiles(patientId: string): Promise<void> {
    const directory = getPatientImageDirectory(userId, patientId);
    const fileNames = await fileStorage.listFileNames(directory);
    if (fileNames.length === 0) return;
    const view = await records.readView(patientId);
    const { uploads, refused } = queue.store.getState();
    const usedIds = new Set([
      ...view.images.map((image) => image.id),
      ...[...uploads, ...refused]
        .filter((entry) => entry.method === "upload")
        .map((entry) => entry.recordId),
    ]);
    for (const fileName of fileNames) {
      if (usedIds.has(getImageId(fileName))) continue;
      await deleteFile(joinPath(directory, fileName));
    }
  }

  return {
    getLocation,
    importFiles: (sourceUri, image, register) =>
      enqueueFileTask(async () => {
        const size = await writeVariant(sourceUri, image, "full");
        try {
          await writeThumbnail(image);
        } catch (error) {
          await deleteFiles(image);
          throw error;
        }
        return register(size);
      }),
    async loadUri(image, variant, signal) {
      const location = getLocation(image, variant);
      if (!(await fileStorage.hasFile(location))) {
        await enqueueDownload(async () => {
          if (!signal?.aborted) await fetchVariant(image, variant);
        });
        if (!(await fileStorage.hasFile(location))) {
          throw new Error(`image ${image.id} has no ${variant} file`);
        }
      }
      const uri = await fileStorage.getFileUri(location);
      urisByPath.set(location.path, uri);
      return uri;
    },
    getLoadedUri: (image, variant) =>
      urisByPath.get(getLocation(image, variant).path),
    deleteFiles,
    deleteUnusedFiles: (patientId) =>
      enqueueFileTask(() => deleteUnusedFiles(patientId)),
    close() {
      isClosed = true;
    },
  };
}
