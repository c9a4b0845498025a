import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmationSheet } from "../../../components/confirmation-sheet";
import type { ImageSource } from "../../../core/services/media-services";
import { useServices } from "../../../core/services/services-context";

interface PermissionSheetProps {
  readonly source: ImageSource;
  readonly onClose: () => void;
}

/** Explains a denied permission and links to the system settings. */
export function PermissionSheet({
  source,
  onClose,
}: PermissionSheetProps): ReactNode {
  const { t } = useTranslation("images");
  const { permissions } = useServices();

  return (
    <ConfirmationSheet
      title={t(`permission.${source}.title`)}
      message={t(`permission.${source}.message`)}
      confirmLabel={t("permission.openSettings")}
      cancelLabel={t("permission.dismiss")}
      onConfirm={() => permissions.openSystemSettings().then(onClose)}
      onCancel={onClose}
    />
  );
}
