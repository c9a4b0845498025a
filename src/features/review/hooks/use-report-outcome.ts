import { useTranslation } from "react-i18next";

import { useShowToast } from "../../../components/toast-provider";
import type { SaveResult } from "../../../core/storage/persisted-store";

type Outcome = "retried" | "discarded" | "kept" | "deleted" | "resolved";
type ReportOutcome = (
  save: Promise<SaveResult>,
  outcome: Outcome,
) => Promise<void>;

/** The card of a settled item disappears, so a toast confirms what happened to it. */
export function useReportOutcome(): ReportOutcome {
  const { t } = useTranslation("review");
  const showToast = useShowToast();

  return async (save, outcome) => {
    const isSaved = (await save) === "saved";
    showToast({ message: t(`outcomes.${isSaved ? outcome : "failed"}`) });
  };
}
