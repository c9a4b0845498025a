import type {
  ImagePicker,
  ImageSize,
  PickImagesRequest,
} from "../../src/core/services/media-services";
import { encodeGreyJpeg } from "../fake-server/jpeg";

const CAMERA_PHOTO_SIZE: ImageSize = { width: 3024, height: 4032 };

/** `photo` is a 3024 × 4032 JPEG. An `unavailable` image has no file. */
type SelectedImage = "photo" | "corrupt" | "unavailable" | ImageSize;
type Selection = readonly SelectedImage[] | "cancelled" | "denied" | "failed";

export interface FakeImagePicker extends ImagePicker {
  readonly requests: readonly PickImagesRequest[];
  /** The picked files that the app has not deleted yet, keyed by URI. */
  readonly temporaryFiles: ReadonlyMap<string, Buffer>;
  /**
   * Scripts the next unscripted `pickImages` call, which otherwise picks one
   * photo. A promise keeps the picker open until it settles.
   */
  enqueueSelection(selection: Selection | Promise<Selection>): void;
}

export function createFakeImagePicker(): FakeImagePicker {
  const requests: PickImagesRequest[] = [];
  const temporaryFiles = new Map<string, Buffer>();
  const selections: (Selection | Promise<Selection>)[] = [];
  let fileCount = 0;

  function writeTemporaryFile(
    image: Exclude<SelectedImage, "unavailable">,
  ): string {
    fileCount += 1;
    const uri = `file:///picker/${fileCount}.jpg`;
    const bytes =
      image === "corrupt"
        ? Buffer.from("not an image")
        : encodeGreyJpeg(image === "photo" ? CAMERA_PHOTO_SIZE : image, uri);
    temporaryFiles.set(uri, bytes);
    return uri;
  }

  return {
    requests,
    temporaryFiles,
    async pickImages(request) {
      requests.push(request);
      const selection: Selection = (await selections.shift()) ?? ["photo"];
      if (typeof selection === "string") return { status: selection };
      const images = request.allowsMultiple ? selection : selection.slice(0, 1);
      const uris = images
        .filter((image) => image !== "unavailable")
        .map(writeTemporaryFile);
      const unavailableCount = images.length - uris.length;
      return { status: "picked", uris, unavailableCount };
    },
    async deleteTemporaryImages(uris) {
      uris.forEach((uri) => temporaryFiles.delete(uri));
    },
    enqueueSelection(selection) {
      selections.push(selection);
    },
  };
}
