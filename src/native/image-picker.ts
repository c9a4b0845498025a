import { Platform } from "react-native";
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from "react-native-image-picker";

import type {
  ImagePicker,
  PickImagesRequest,
  PickImagesResult,
} from "../core/services/media-services";
import { deletePathIfPresent } from "./file-operations";
import { convertUriToPath } from "./file-paths";

const NO_SELECTION_LIMIT = 0;

// No size or quality option is passed: with one, the picker re-encodes the photo before the resizer does.
function launchPicker({
  source,
  allowsMultiple,
}: PickImagesRequest): Promise<ImagePickerResponse> {
  if (source === "camera") {
    return launchCamera({
      mediaType: "photo",
      presentationStyle: "fullScreen",
    });
  }
  return launchImageLibrary({
    mediaType: "photo",
    selectionLimit: allowsMultiple ? NO_SELECTION_LIMIT : 1,
    // iOS converts HEIC and RAW itself. On Android a conversion decodes the whole bitmap into memory.
    assetRepresentationMode: Platform.OS === "ios" ? "compatible" : "current",
  });
}

function parseResponse({
  didCancel,
  errorCode,
  assets = [],
}: ImagePickerResponse): PickImagesResult {
  if (didCancel) return { status: "cancelled" };
  if (errorCode === "permission") return { status: "denied" };
  if (errorCode !== undefined) return { status: "failed" };

  // A cloud photo that did not load still has a `uri`: of no file on iOS, of an empty file on Android.
  const uris = assets.flatMap(({ uri, fileSize = 0 }) =>
    uri !== undefined && fileSize > 0 ? [uri] : [],
  );
  return {
    status: "picked",
    uris,
    unavailableCount: assets.length - uris.length,
  };
}

export function createImagePicker(): ImagePicker {
  let cancelPreviousRequest: (() => void) | undefined;

  return {
    pickImages(request) {
      // The library keeps only the latest callback, so an earlier call would never settle.
      cancelPreviousRequest?.();
      return new Promise((resolve, reject) => {
        cancelPreviousRequest = () => resolve({ status: "cancelled" });
        launchPicker(request).then(parseResponse).then(resolve, reject);
      });
    },

    async deleteTemporaryImages(uris) {
      await Promise.all(uris.map(convertUriToPath).map(deletePathIfPresent));
    },
  };
}
