import type { Action } from "../../../components/text-button";
import { useRecordActions } from "../../../core/records/record-hooks";
import type { Session } from "../../../core/records/record-types";
import { getEarlierSessions } from "../domain/session-order";
import {
  getSessionTarget,
  type SessionRecords,
} from "../domain/session-records";
import { useSameAsLast } from "./use-same-as-last";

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
  const { updateRecord } = useRecordActions();
  const sourceSession = getEarlierSessions(sessions, session).find(
    (earlierSession) => earlierSession[field].length > 0,
  );

  return useSameAsLast({
    source: sourceSession && {
      date: sourceSession.date,
      items: sourceSession[field],
    },
    currentItems: session[field],
    saveItems: (ids) =>
      updateRecord(getSessionTarget(session), { [field]: ids }),
  });
}
