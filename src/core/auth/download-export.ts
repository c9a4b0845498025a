import { formatISO } from "date-fns/formatISO";

import type { ApiLanguage, DownloadApi } from "../api/download-api";
import type { Clock } from "../services/device-services";
import type { SharedFile } from "../services/document-services";
import { getSharedFileLocation } from "../storage/shared-files";

export type ExportResult =
  | { readonly status: "downloaded"; readonly file: SharedFile }
  | { readonly status: "failed" };

interface ExportOptions {
  readonly downloadApi: DownloadApi;
  readonly clock: Clock;
  readonly userId: string;
}

/** Downloads the ZIP file of the account's records and images. */
export async function downloadExport(
  { downloadApi, clock, userId }: ExportOptions,
  language: ApiLanguage,
): Promise<ExportResult> {
  const date = formatISO(clock.getCurrentTime(), { representation: "date" });
  // Under `userId`, so that the late download of a previous user cannot replace the file.
  const location = getSharedFileLocation(`${userId}/aplomb-export-${date}.zip`);
  try {
    await downloadApi.downloadExport(language, location);
    return {
      status: "downloaded",
      file: { location, mimeType: "application/zip" },
    };
  } catch {
    // The caller reports the result and offers a retry.
    return { status: "failed" };
  }
}
