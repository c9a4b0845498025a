import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useShowToast } from "../../../components/toast-provider";
import { useImageActions } from "../../../core/images/image-hooks";
import { useRecordActions } from "../../../core/records/record-hooks";
import { useServices } from "../../../core/services/services-context";
import { ImportFailureSheet } from "../components/import-failure-sheet";
import type { ImportPosition } from "../components/import-progress";
import {
  countSkippedImages,
  describeImport,
  type ImportCounts,
} from "../domain/import-counts";
import type { ImageScope } from "../domain/image-selection";
import { type PickedImages, useImagePicker } from "./use-image-picker";

interface AddImagesFlow {
  readonly openPicker: () => void;
  /** Null unless an import is running. */
  readonly progress: ImportPosition | null;
  readonly sheets: ReactNode;
}

/** The import goes on when the user leaves the screen. Without a session in `scope`, it adds to the patient as a whole. */
export function useAddImages(
  patientId: string,
  scope: ImageScope,
): AddImagesFlow {
  const { t } = useTranslation("images");
  const navigation = useNavigation();
  const { imagePicker } = useServices();
  const imageActions = useImageActions();
  const recordActions = useRecordActions();
  const showToast = useShowToast();
  const [progress, setProgress] = useState<ImportPosition | null>(null);
  const [failure, setFailure] = useState<ImportCounts | null>(null);

  function reportResult(counts: ImportCounts): void {
    if (countSkippedImages(counts) > 0 && navigation.isFocused()) {
      setFailure(counts);
    } else {
      showToast({ message: describeImport(counts, t) });
    }
  }

  async function importImages({
    uris,
    unavailableCount,
  }: PickedImages): Promise<void> {
    const sessionId = scope.sessionId ?? null;
    let failedCount = 0;
    for (const [index, sourceUri] of uris.entries()) {
      setProgress({ position: index + 1, total: uris.length });
      const request = { sourceUri, patientId, sessionId };
      const { status } = await imageActions.importImage(request);
      if (status === "failed") failedCount += 1;
    }
    setProgress(null);
    const importedCount = uris.length - failedCount;
    reportResult({ importedCount, failedCount, unavailableCount });
    await imagePicker.deleteTemporaryImages(uris);
  }

  const { openPicker, pickerSheet } = useImagePicker({
    title: t("add"),
    allowsMultiple: true,
    onPickerOpen: () => recordActions.flushPendingSaves(),
    onPick: importImages,
  });

  const sheets = (
    <>
      {pickerSheet}
      {failure && (
        <ImportFailureSheet counts={failure} onClose={() => setFailure(null)} />
      )}
    </>
  );

  return { openPicker, progress, sheets };
}
