import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { CheckboxRow } from "../../../components/checkbox-row";
import { ListCard } from "../../../components/list-card";
import { SectionHeader } from "../../../components/section-header";
import { useShowToast } from "../../../components/toast-provider";
import {
  useListItems,
  useRecordActions,
} from "../../../core/records/record-hooks";
import type { IncorrectPosture } from "../../../core/records/record-types";
import type { SaveResult } from "../../../core/storage/persisted-store";
import { isActivePosture } from "../domain/incorrect-postures";
import type { PhaseTarget } from "../domain/session-phases";
import { useReferencePhases } from "../hooks/use-reference-phases";
import { useSessionPhases } from "../hooks/use-session-phases";
import { CopyPosturesRow } from "./copy-postures-row";

interface PostureTotalsProps {
  readonly target: PhaseTarget;
}

/** The count of incorrect postures, and the controls that set the whole test at once. */
export function PostureTotals({ target }: PostureTotalsProps): ReactNode {
  const { t } = useTranslation("rebalancing");
  const { updateRecord } = useRecordActions();
  const showToast = useShowToast();
  const listItems = useListItems();
  const reference = useReferencePhases(target, "tests");
  const entries = useSessionPhases(
    target,
    (phases) => phases[target.phase]?.incorrectPostureIds ?? null,
  );
  // Archived items stay within their session, and never reach a new one.
  const copyableEntries = (reference?.pre?.incorrectPostureIds ?? []).filter(
    (entry) => target.phase === "post" || isActivePosture(listItems, entry),
  );

  function saveEntries(
    incorrectPostureIds: readonly IncorrectPosture[] | null,
  ): Promise<SaveResult> {
    return updateRecord(target, { incorrectPostureIds });
  }

  function saveNoneIncorrect(isChecked: boolean): void {
    void saveEntries(isChecked ? [] : null);
    if (entries?.length) {
      showToast({
        message: t("postures.cleared", { count: entries.length }),
        onUndo: () => saveEntries(entries),
      });
    }
  }

  return (
    <>
      <SectionHeader
        title={t("postures.title")}
        detail={
          entries
            ? t("postures.markedCount", { count: entries.length })
            : t("outcomes.notRecorded")
        }
      />
      <ListCard>
        {reference && copyableEntries.length > 0 && (
          <CopyPosturesRow
            phase={target.phase}
            source={{ date: reference.date, items: copyableEntries }}
            entries={entries}
            onSave={saveEntries}
          />
        )}
        <CheckboxRow
          label={t("postures.none")}
          isChecked={entries?.length === 0}
          onChange={saveNoneIncorrect}
        />
      </ListCard>
    </>
  );
}
