import type { ImageResizer } from "../../../src/core/services/media-services";
import type { BlobStore } from "./blob-store";

export function createImageResizer(blobStore: BlobStore): ImageResizer {
  return {
    async resizeImage({ sourceUri, destination, maxEdgePx, qualityPercent }) {
      const response = await fetch(sourceUri);
      // Decoding applies the EXIF orientation, and a canvas keeps no metadata.
      const bitmap = await createImageBitmap(await response.blob(), {
        imageOrientation: "from-image",
      });
      const longEdgePx = Math.max(bitmap.width, bitmap.height);
      const scale = Math.min(1, maxEdgePx / longEdgePx);
      const width = Math.max(1, Math.round(bitmap.width * scale));
      const height = Math.max(1, Math.round(bitmap.height * scale));

      const canvas = new OffscreenCanvas(width, height);
      const context = canvas.getContext("2d");
      if (context === null) throw new Error("canvas has no 2d context");
      context.imageSmoothingQuality = "high";
      context.drawImage(bitmap, 0, 0, width, height);
      bitmap.close();

      const jpeg = await canvas.convertToBlob({
        type: "image/jpeg",
        quality: qualityPercent / 100,
      });
      await blobStore.writeBlob(destination, jpeg);
      return { width, height };
    },
  };
}
