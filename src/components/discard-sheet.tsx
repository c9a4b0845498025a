import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmationSheet } from "./confirmation-sheet";

interface DiscardSheetProps {
  readonly onConfirm: () => void;
  readonly onCancel: () => void;
}

/** Asks before unsaved changes to a form are discarded. */
export function DiscardSheet(props: DiscardSheetProps): ReactNode {
  const { t } = useTranslation();

  return (
    <ConfirmationSheet
      title={t("discard.title")}
      message={t("discard.message")}
      confirmLabel={t("discard.confirm")}
      cancelLabel={t("discard.cancel")}
      isDestructive
      {...props}
    />
  );
}
