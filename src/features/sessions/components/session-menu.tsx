import { useNavigation } from "@react-navigation/native";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import Trash2 from "lucide-react-native/icons/trash-2";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ActionSheet } from "../../../components/action-sheet";
import { ConfirmationSheet } from "../../../components/confirmation-sheet";
import { useShowToast } from "../../../components/toast-provider";
import { useRecordActions } from "../../../core/records/record-hooks";
import type { Session } from "../../../core/records/record-types";
import { useServices } from "../../../core/services/services-context";
import { useFormatter } from "../../../i18n/use-formatter";
import { useToday } from "../../../i18n/use-today";
import { getSessionTarget } from "../domain/session-records";

export type MenuStep = "closed" | "actions" | "date" | "deletion";

interface SessionMenuProps {
  readonly session: Session;
  readonly sessionNumber: number;
  readonly step: MenuStep;
  readonly onStepChange: (step: MenuStep) => void;
}

/** The sheets behind the session's "More actions" button. */
export function SessionMenu({
  session,
  sessionNumber,
  step,
  onStepChange,
}: SessionMenuProps): ReactNode {
  const { t } = useTranslation("sessions");
  const navigation = useNavigation();
  const { DatePicker } = useServices();
  const { formatDate } = useFormatter();
  const { updateRecord, deleteRecord } = useRecordActions();
  const showToast = useShowToast();
  const today = useToday();
  const target = getSessionTarget(session);

  function closeMenu(): void {
    onStepChange("closed");
  }

  function changeDate(date: string): void {
    closeMenu();
    if (date === session.date) return;
    void updateRecord(target, { date });
    showToast({
      message: t("menu.dateChanged", { date: formatDate(date) }),
      onUndo: () => updateRecord(target, { date: session.date }),
    });
  }

  async function deleteSession(): Promise<void> {
    closeMenu();
    // Leaving first keeps the screen from showing its "deleted elsewhere" state.
    navigation.goBack();
    const result = await deleteRecord(target);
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
          onConfirm={changeDate}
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
