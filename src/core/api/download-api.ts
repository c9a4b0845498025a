import type { FileLocation, FileStorage } from "../services/storage-services";
import type { ResetRequest } from "./generated/types.gen";
import {
  ApiError,
  IMAGE_TIMEOUT_MS,
  sendAuthorized,
  type TokenSource,
} from "./http-client";

/** An export holds every image of the account. */
const EXPORT_TIMEOUT_MS = 60 * 60_000;

export type ApiLanguage = NonNullable<ResetRequest["language"]>;

/** Streams responses to files. Each method rejects with `ApiError`. */
export interface DownloadApi {
  downloadImage(imageId: string, destination: FileLocation): Promise<void>;
  downloadExport(
    language: ApiLanguage,
    destination: FileLocation,
  ): Promise<void>;
}

export function createDownloadApi(
  baseUrl: string,
  fileStorage: FileStorage,
  tokenSource: TokenSource,
): DownloadApi {
  /** A download cannot be aborted, so it can end after a sign-out has erased the user's files. */
  async function discardFileIfSignedOut(location: FileLocation): Promise<void> {
    try {
      tokenSource.getToken();
    } catch (error) {
      await fileStorage.deletePath(location);
      throw error;
    }
  }

  async function downloadFile(
    path: string,
    destination: FileLocation,
    timeoutMs: number,
  ): Promise<void> {
    await sendAuthorized(tokenSource, async (headers) => {
      const status = await fileStorage
        .downloadFile({ url: baseUrl + path, headers, destination, timeoutMs })
        // Rethrown below as an `ApiError` without a status.
        .catch(() => null);
      if (status !== 200) throw new ApiError(status);
    });
    await discardFileIfSignedOut(destination);
  }

  return {
    downloadImage: (imageId, destination) =>
      downloadFile(`/images/${imageId}`, destination, IMAGE_TIMEOUT_MS),
    downloadExport: (language, destination) =>
      downloadFile(
        `/account/export?language=${language}`,
        destination,
        EXPORT_TIMEOUT_MS,
      ),
  };
}
