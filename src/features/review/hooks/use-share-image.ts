import { useTranslation } from "react-i18next";

import { useShowToast } from "../../../components/toast-provider";
import { useImageActions } from "../../../core/images/image-hooks";
import type { PatientImage } from "../../../core/records/record-types";
import { useServices } from "../../../core/services/services-context";
import { getSharedFileLocation } from "../../../core/storage/shared-files";

const QUALITY_PERCENT = 100;

/** Returns a function that opens the share sheet with a full-size copy of `image`. */
export function useShareImage(): (image: PatientImage) => Promise<void> {
  const { t } = useTranslation("review");
  const { imageResizer, shareSheet } = useServices();
  const { loadImageUri } = useImageActions();
  const showToast = useShowToast();

  async function shareCopy(image: PatientImage): Promise<void> {
    const sourceUri = await loadImageUri(image, "full");
    if (sourceUri === null) throw new Error(`image ${image.id} has no file`);

    // Android shares only from the cache directory.
    const location = getSharedFileLocation(`images/${image.storageKey}`);
    await imageResizer.resizeImage({
      sourceUri,
      destination: location,
      maxEdgePx: Math.max(image.width, image.height),
      qualityPercent: QUALITY_PERCENT,
    });
    await shareSheet.shareFile({ location, mimeType: "image/jpeg" });
  }

  return (image) =>
    shareCopy(image).catch(() =>
      showToast({ message: t("outcomes.shareFailed") }),
    );
}
