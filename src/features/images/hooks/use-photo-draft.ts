import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { useShowToast } from "../../../components/toast-provider";
import { useImageActions } from "../../../core/images/image-hooks";
import { useServices } from "../../../core/services/services-context";

type PhotoChange =
  | { readonly type: "replace"; readonly uri: string }
  | { readonly type: "remove" };

/** An unsaved change of a patient's photo. */
export interface PhotoDraft {
  readonly change: PhotoChange | null;
  readonly setChange: (change: PhotoChange | null) => void;
  /** Call it once the patient exists. If the import fails, the stored photo stays and a toast says so. */
  readonly saveChange: (patientId: string) => Promise<void>;
}

/** Deletes the picker's temporary file when it is replaced and when the form closes. */
export function usePhotoDraft(): PhotoDraft {
  const { t } = useTranslation("images");
  const { imagePicker } = useServices();
  const imageActions = useImageActions();
  const showToast = useShowToast();
  const [change, setChange] = useState<PhotoChange | null>(null);

  useEffect(() => {
    if (change?.type !== "replace") return undefined;
    return () => void imagePicker.deleteTemporaryImages([change.uri]);
  }, [change, imagePicker]);

  async function saveChange(patientId: string): Promise<void> {
    if (change === null) return;
    if (change.type === "remove") {
      await imageActions.removePatientPhoto(patientId);
      return;
    }
    const result = await imageActions.setPatientPhoto(patientId, change.uri);
    if (result.status === "failed") showToast({ message: t("photo.failed") });
  }

  return { change, setChange, saveChange };
}
