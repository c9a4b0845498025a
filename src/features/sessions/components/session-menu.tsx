import { useNavigation } from "@react-navigation/native";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import Trash2 from "lucide-react-native/icons/trash-2";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ActionSheet } from "../../../components/action-sheet";
import { ConfirmationSheet } from "../../../components/confirmation-sheet";
import { useShowToast } from "../../../components/toast-provider";
import { useRecordActions } from "../../../core/records/record-hooks";
import { useServices } from "../../../core/services/services-context";
import { useFormatter } from "../../../i18n/use-formatter";
import { useToday } from "../../../i18n/use-today";
import {
  getSessionTarget,
  type SessionRecords,
} from "../domain/session-records";
import { useChangeSessionDate } from "../hooks/use-change-session-date";

export type MenuStep = "closed" | "actions" | "date" | "deletion";

interface SessionMenuProps {
  readonly records: SessionRecords;
  readonly sessionNumber: number;
  readonly step: MenuStep;
  readonly onStepChange: (step: MenuStep) => void;
}

/** The sheets behind the session's "More actions" button. */
export function SessionMenu({
  records,
  sessionNumber,
  step,
  onStepChange,
}: SessionMenuProps): ReactNode {
  const { t } = useTranslation("sessions");
  const navigation = useNavigation();
  const { DatePicker } = useServices();
  const { formatDate } = useFormatter();
  const { deleteRecord } = useRecordActions();
  const showToast = useShowToast();
  const today = useToday();
  const changeSessionDate = useChangeSessionDate(records);
  const { session } = records;

  function closeMenu(): void {
    onStepChange("closed");
  }

  function confirmDate(date: string): void {
    closeMenu();
    changeSessionDate(date);
  }

  async function deleteSession(): Promise<void> {
    closeMenu();
    // Leaving first keeps the screen from showing its "deleted elsewhere" state.
    navigation.goBack();
    const result = await deleteRecord(getSessionTarget(session));
    if (result === "saved") showToast({ message: t("menu.deleted") });
  }

  switch (step) {
    case "closed":
      return null;
    case "actions":
      return (
        <ActionSheet
          title={t("numberedTitle", { number: sessionNumber })}
          onClose={closeMenu}
          actions={[
            {
              label: t("menu.changeDate"),
              icon: CalendarDays,
              onPress: () => onStepChange("date"),
            },
            {
              label: t("menu.delete"),
              icon: Trash2,
              isDestructive: true,
              onPress: () => onStepChange("deletion"),
            },
          ]}
        />
      );
    case "date":
      return (
        <DatePicker
          title={t("menu.datePickerTitle")}
          value={session.date}
          // A device in another time zone can date a session after this device's today.
          maximumDate={session.date > today ? session.date : today}
          onConfirm={confirmDate}
          onCancel={closeMenu}
        />
      );
    case "deletion":
      return (
        <ConfirmationSheet
          title={t("menu.deleteTitle", {
            number: sessionNumber,
            date: formatDate(session.date),
          })}
          message={t("menu.deleteMessage")}
          confirmLabel={t("menu.delete")}
          isDestructive
          onConfirm={deleteSession}
          onCancel={closeMenu}
        />
      );
  }
}
