import {
  downloadFile as startDownload,
  CachesDirectoryPath,
} from "@dr.pogodin/react-native-fs";
import { v4 as generateUuid } from "uuid";

import type { DownloadRequest } from "../core/services/storage-services";
import { deletePathIfPresent, moveTemporaryFile } from "./file-operations";

function downloadToPath(
  { url, headers, timeoutMs }: DownloadRequest,
  path: string,
): Promise<{ statusCode: number }> {
  return new Promise((resolve, reject) => {
    startDownload({
      fromUrl: url,
      toFile: path,
      headers,
      cacheable: false,
      // Both limit the time without data, so a large download can finish.
      connectionTimeout: timeoutMs,
      readTimeout: timeoutMs,
      // When iOS could resume a failed download, it calls this and never settles `promise`.
      resumable: () => reject(new Error("Download was interrupted")),
    }).promise.then(resolve, reject);
  });
}

export async function downloadFile(request: DownloadRequest): Promise<number> {
  const temporaryPath = `${CachesDirectoryPath}/${generateUuid()}.download`;
  try {
    const { statusCode } = await downloadToPath(request, temporaryPath);
    if (statusCode === 200) {
      await moveTemporaryFile(temporaryPath, request.destination);
    }
    return statusCode;
  } finally {
    await deletePathIfPresent(temporaryPath);
  }
}
