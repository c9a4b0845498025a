import { useTranslation } from "react-i18next";

import { useShowToast } from "../../../components/toast-provider";
import { useRecordActions } from "../../../core/records/record-hooks";
import { useFormatter } from "../../../i18n/use-formatter";
import {
  getSessionTarget,
  type SessionRecords,
} from "../domain/session-records";

/** A `date` before the cycle's `startDate` moves that too, so that no session precedes its cycle. */
export function useChangeSessionDate({
  session,
  cycles,
}: SessionRecords): (date: string) => void {
  const { t } = useTranslation("sessions");
  const { formatDate } = useFormatter();
  const { updateRecord } = useRecordActions();
  const showToast = useShowToast();
  const { patientId, cycleId } = session;

  async function saveDates(date: string, startDate?: string): Promise<void> {
    await Promise.all([
      updateRecord(getSessionTarget(session), { date }),
      startDate &&
        updateRecord(
          { collection: "cycles", patientId, id: cycleId },
          { startDate },
        ),
    ]);
  }

  return (date) => {
    if (date === session.date) return;
    const movedCycle = cycles.find(
      ({ id, startDate }) => id === cycleId && date < startDate,
    );
    void saveDates(date, movedCycle ? date : undefined);
    showToast({
      message: t(movedCycle ? "menu.cycleStartChanged" : "menu.dateChanged", {
        date: formatDate(date),
      }),
      onUndo: () => saveDates(session.date, movedCycle?.startDate),
    });
  };
}
