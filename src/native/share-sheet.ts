import Share from "react-native-share";

import type {
  SharedFile,
  ShareSheet,
} from "../core/services/document-services";
import { resolveUri } from "./file-paths";

export function buildFileOptions({ location, mimeType }: SharedFile): {
  url: string;
  type: string;
} {
  // The library's Android file provider exposes only the cache directory.
  if (location.root !== "cache") {
    throw new Error(`location.root must be "cache", got "${location.root}"`);
  }
  return { url: resolveUri(location), type: mimeType };
}

export function createShareSheet(): ShareSheet {
  return {
    async shareFile(file) {
      await Share.open({ ...buildFileOptions(file), failOnCancel: false });
    },
  };
}
