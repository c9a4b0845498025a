import { type ReactNode, useState } from "react";

import { Button } from "../../../components/button";
import { ButtonRow } from "../../../components/button-row";
import { ConfirmationSheet } from "../../../components/confirmation-sheet";
import { useReviewActions } from "../../../core/review/review-hooks";
import type { RefusedDeletionItem } from "../../../core/review/review-items";
import { describeRecord } from "../domain/describe-record";
import type { DescriptionContext } from "../domain/description-context";
import { useReportOutcome } from "../hooks/use-report-outcome";

interface DeletionActionsProps {
  readonly item: RefusedDeletionItem;
  readonly context: DescriptionContext;
}

export function DeletionActions({
  item,
  context,
}: DeletionActionsProps): ReactNode {
  const { t } = context;
  const actions = useReviewActions();
  const reportOutcome = useReportOutcome();
  const [isConfirming, setIsConfirming] = useState(false);
  const { title: patient, subtitle: record } = describeRecord(item, context);

  return (
    <>
      <ButtonRow>
        <Button
          label={t("deletion.keep")}
          variant="secondary"
          onPress={() => reportOutcome(actions.discardItem(item), "kept")}
        />
        <Button
          label={t("deletion.delete")}
          variant="dangerOutline"
          onPress={() => setIsConfirming(true)}
        />
      </ButtonRow>
      {isConfirming && (
        <ConfirmationSheet
          title={t("deletion.title")}
          message={t("deletion.message", { patient, record })}
          confirmLabel={t("common:actions.delete")}
          isDestructive
          onConfirm={() =>
            reportOutcome(actions.confirmDeletion(item), "deleted")
          }
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
