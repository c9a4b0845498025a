import type {
  ImageResizer,
  ResizeImageRequest,
} from "../../src/core/services/media-services";
import { encodeGreyJpeg, readJpegSize } from "../fake-server/jpeg";
import type { FakeFileStorage } from "./fake-file-storage";
import type { FakeImagePicker } from "./fake-image-picker";

export interface FakeImageResizer extends ImageResizer {
  readonly requests: readonly ResizeImageRequest[];
}

export function createFakeImageResizer(
  fileStorage: FakeFileStorage,
  imagePicker: FakeImagePicker,
): FakeImageResizer {
  const requests: ResizeImageRequest[] = [];

  return {
    requests,
    async resizeImage(request) {
      requests.push(request);
      const { sourceUri, destination, maxEdgePx } = request;
      const bytes =
        imagePicker.temporaryFiles.get(sourceUri) ??
        fileStorage.files.get(sourceUri);
      const sourceSize = bytes && readJpegSize(bytes);
      if (!sourceSize) throw new Error(`cannot decode sourceUri ${sourceUri}`);

      const { width, height } = sourceSize;
      const scale = Math.min(1, maxEdgePx / Math.max(width, height));
      const size = {
        width: Math.round(width * scale),
        height: Math.round(height * scale),
      };
      fileStorage.writeFile(destination, encodeGreyJpeg(size, sourceUri));
      return size;
    },
  };
}
