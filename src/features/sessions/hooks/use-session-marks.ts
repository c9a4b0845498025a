import { useTranslation } from "react-i18next";

import type { Action } from "../../../components/text-button";
import { useRecordActions } from "../../../core/records/record-hooks";
import type { Session } from "../../../core/records/record-types";
import { useFormatter } from "../../../i18n/use-formatter";
import { describeSameAsLast } from "../domain/same-as-last";
import { getEarlierSessions } from "../domain/session-order";
import {
  getSessionTarget,
  type SessionRecords,
} from "../domain/session-records";
import { useCopyAction } from "./use-copy-action";

/** The session fields that hold a set of ids. */
type MarkField =
  | "retractionCells"
  | "photoFamilyIds"
  | "interviewFamilyIds"
  | "treatmentPostureIds";

function toggleId(ids: readonly string[], id: string): string[] {
  return ids.includes(id)
    ? ids.filter((otherId) => otherId !== id)
    : [...ids, id];
}

export function useToggleMark(
  session: Session,
): (field: MarkField, id: string) => void {
  const { updateRecord } = useRecordActions();

  return (field, id) =>
    void updateRecord(getSessionTarget(session), (row) => ({
      [field]: toggleId(row[field], id),
    }));
}

/** Skips earlier sessions in which `field` is empty, because not every visit repeats each assessment. */
export function useCopyLastMarks(
  { sessions, session }: SessionRecords,
  field: MarkField,
): Action | undefined {
  const { t } = useTranslation("sessions");
  const formatter = useFormatter();
  const { updateRecord } = useRecordActions();
  const sourceSession = getEarlierSessions(sessions, session).find(
    (earlierSession) => earlierSession[field].length > 0,
  );

  return useCopyAction({
    label: t("sameAsLast.action"),
    source: sourceSession && {
      items: sourceSession[field],
      message: describeSameAsLast(
        sourceSession.date,
        session[field],
        t,
        formatter,
      ),
    },
    currentItems: session[field],
    saveItems: (ids) =>
      updateRecord(getSessionTarget(session), { [field]: ids }),
  });
}
