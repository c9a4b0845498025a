import NativeImageResizer from "@bam.tech/react-native-image-resizer";

import type {
  ImageResizer,
  ImageSize,
  ResizeImageRequest,
} from "../core/services/media-services";
import { createTaskQueue } from "../core/storage/task-queue";
import { moveTemporaryFile } from "./file-operations";

// With 0, both platforms apply all eight EXIF orientations. Any other value discards the orientation on iOS.
const ROTATION_DEG = 0;
const DEFAULT_OUTPUT_DIRECTORY = null;
// The metadata includes the GPS position.
const KEEPS_METADATA = false;

async function resizeImage({
  sourceUri,
  destination,
  maxEdgePx,
  qualityPercent,
}: ResizeImageRequest): Promise<ImageSize> {
  // The library truncates the quality, so a fraction such as 0.8 would become 0.
  if (!Number.isInteger(qualityPercent)) {
    throw new RangeError(
      `qualityPercent must be an integer, got ${qualityPercent}`,
    );
  }
  const { path, width, height } = await NativeImageResizer.createResizedImage(
    sourceUri,
    maxEdgePx,
    maxEdgePx,
    "JPEG",
    qualityPercent,
    ROTATION_DEG,
    DEFAULT_OUTPUT_DIRECTORY,
    KEEPS_METADATA,
    { mode: "contain", onlyScaleDown: true },
  );
  await moveTemporaryFile(path, destination);
  return { width, height };
}

export function createImageResizer(): ImageResizer {
  // Several decoded photos at once can exhaust the memory.
  const enqueueTask = createTaskQueue();
  return { resizeImage: (request) => enqueueTask(() => resizeImage(request)) };
}
