import { useEffect, useRef, useState } from "react";

import { useExportDownload } from "../../../core/auth/auth-hooks";
import { useRecordActions } from "../../../core/records/record-hooks";
import type { SharedFile } from "../../../core/services/document-services";
import { useServices } from "../../../core/services/services-context";
import { useSyncNow } from "../../../core/sync/sync-hooks";
import { useLocale } from "../../../i18n/locale-provider";
import {
  hasUnsentEntries,
  type UnsentCounts,
} from "../../account/domain/unsent-counts";
import { useGetUnsentCounts } from "../../account/hooks/use-unsent-counts";

type ExportState =
  | { readonly status: "idle" | "syncing" | "downloading" | "failed" }
  | { readonly status: "shareFailed"; readonly file: SharedFile }
  | {
      readonly status: "incomplete";
      readonly file: SharedFile;
      readonly omittedCounts: UnsentCounts;
    };

interface DataExport {
  readonly state: ExportState;
  /** Opens the share sheet itself, unless the file is incomplete or the caller has unmounted. */
  readonly startExport: () => Promise<void>;
  readonly shareExport: (file: SharedFile) => Promise<void>;
}

export function useDataExport(onShared: () => void): DataExport {
  const { shareSheet } = useServices();
  const { language } = useLocale();
  const { flushPendingSaves } = useRecordActions();
  const syncNow = useSyncNow();
  const downloadExport = useExportDownload();
  const getUnsentCounts = useGetUnsentCounts();
  const [state, setState] = useState<ExportState>({ status: "idle" });
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function shareExport(file: SharedFile): Promise<void> {
    await shareSheet
      .shareFile(file)
      .then(onShared, () => setState({ status: "shareFailed", file }));
  }

  async function startExport(): Promise<void> {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;

    setState({ status: "syncing" });
    await flushPendingSaves();
    await syncNow();
    if (signal.aborted) return;

    // Counted now, because an entry that is sent during the download is not in the file.
    const omittedCounts = getUnsentCounts();
    setState({ status: "downloading" });
    const result = await downloadExport(language);
    if (signal.aborted) return;

    if (result.status === "failed") {
      setState({ status: "failed" });
    } else if (hasUnsentEntries(omittedCounts)) {
      setState({ status: "incomplete", file: result.file, omittedCounts });
    } else {
      await shareExport(result.file);
    }
  }

  return { state, startExport, shareExport };
}
