import Trash2 from "lucide-react-native/icons/trash-2";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmationSheet } from "../../../components/confirmation-sheet";
import { IconButton } from "../../../components/icon-button";
import { useShowToast } from "../../../components/toast-provider";
import { useRecordActions } from "../../../core/records/record-hooks";
import { useFormatter } from "../../../i18n/use-formatter";
import type { DatedImage } from "../domain/image-selection";
import { getImageTarget } from "../domain/image-target";

interface DeleteImageButtonProps {
  readonly image: DatedImage;
  /** Called after the confirmation, just before the image is deleted. */
  readonly onDelete?: () => void;
}

export function DeleteImageButton({
  image,
  onDelete,
}: DeleteImageButtonProps): ReactNode {
  const { t } = useTranslation("images");
  const { formatDate } = useFormatter();
  const actions = useRecordActions();
  const showToast = useShowToast();
  // If another device deletes this image first, the question must not pass to the next one.
  const [confirmingId, setConfirmingId] = useState<string | null>(null);

  async function deleteImage(): Promise<void> {
    setConfirmingId(null);
    onDelete?.();
    const result = await actions.deleteRecord(getImageTarget(image));
    if (result === "saved") showToast({ message: t("deletion.done") });
  }

  return (
    <>
      <IconButton
        icon={Trash2}
        label={t("deletion.confirm")}
        color="onPhoto"
        onPress={() => setConfirmingId(image.id)}
      />
      {confirmingId === image.id && (
        <ConfirmationSheet
          title={t("deletion.title")}
          message={t("deletion.message", { date: formatDate(image.date) })}
          confirmLabel={t("deletion.confirm")}
          isDestructive
          onConfirm={deleteImage}
          onCancel={() => setConfirmingId(null)}
        />
      )}
    </>
  );
}
