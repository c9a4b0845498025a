import Share from "lucide-react-native/icons/share";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../../components/button";
import { ButtonRow } from "../../../components/button-row";
import { ConfirmationSheet } from "../../../components/confirmation-sheet";
import { useReviewActions } from "../../../core/review/review-hooks";
import type {
  RefusedEditItem,
  RefusedUploadItem,
} from "../../../core/review/review-items";
import { useReportOutcome } from "../hooks/use-report-outcome";
import { useShareImage } from "../hooks/use-share-image";

interface RefusalActionsProps {
  readonly item: RefusedEditItem | RefusedUploadItem;
  readonly onOpenRecord?: () => void;
}

export function RefusalActions({
  item,
  onOpenRecord,
}: RefusalActionsProps): ReactNode {
  const { t } = useTranslation("review");
  const actions = useReviewActions();
  const reportOutcome = useReportOutcome();
  const shareImage = useShareImage();
  const [isConfirming, setIsConfirming] = useState(false);
  const canCorrect = item.type === "refused-edit" && item.reason === "invalid";
  const canRetry = item.reason === "invalid" || item.reason === "outdated";
  const canShare =
    item.type === "refused-upload" && item.reason !== "file-missing";

  return (
    <>
      {canCorrect && onOpenRecord && (
        <Button label={t("actions.correct")} onPress={onOpenRecord} />
      )}
      {canShare && (
        <Button
          label={t("actions.shareImage")}
          icon={Share}
          onPress={() => shareImage(item.image)}
        />
      )}
      <ButtonRow>
        {canRetry && (
          <Button
            label={t("actions.retry")}
            variant="secondary"
            onPress={() => reportOutcome(actions.retryItem(item), "retried")}
          />
        )}
        <Button
          label={t("actions.discard")}
          variant="dangerOutline"
          onPress={() => setIsConfirming(true)}
        />
      </ButtonRow>
      {isConfirming && (
        <ConfirmationSheet
          title={t(`discard.${item.type}.title`)}
          message={t(`discard.${item.type}.message`)}
          confirmLabel={t(`discard.${item.type}.confirm`)}
          isDestructive
          onConfirm={() =>
            reportOutcome(actions.discardItem(item), "discarded")
          }
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
