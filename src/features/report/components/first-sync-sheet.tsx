import { type ReactNode, useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../../components/button";
import { Sheet } from "../../../components/sheet";
import { Text } from "../../../components/text";
import { useFirstSyncProgress } from "../../../core/sync/sync-hooks";
import { FirstSyncCard } from "../../patients/components/first-sync-card";

interface FirstSyncSheetProps {
  readonly onComplete: () => void;
  readonly onCancel: () => void;
}

/** Waits for the first sync, during which any of a patient's rows may still be missing. */
export function FirstSyncSheet({
  onComplete,
  onCancel,
}: FirstSyncSheetProps): ReactNode {
  const { t } = useTranslation(["report", "common"]);
  const isComplete = useFirstSyncProgress() === null;
  const handleComplete = useEffectEvent(onComplete);

  useEffect(() => {
    if (isComplete) handleComplete();
  }, [isComplete]);

  return (
    <Sheet title={t("progress.title")} onClose={onCancel}>
      <Text color="textSecondary">{t("progress.waitingForSync")}</Text>
      <FirstSyncCard />
      <Button
        label={t("common:actions.cancel")}
        variant="secondary"
        onPress={onCancel}
      />
    </Sheet>
  );
}
