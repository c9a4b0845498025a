import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "../../../components/badge";
import { countDaysBetween } from "../../../i18n/calendar-date";
import { useFormatter } from "../../../i18n/use-formatter";
import type { Absence } from "../domain/activity";
import { PatientActivityRow } from "./patient-activity-row";

interface AbsenceRowProps {
  readonly entry: Absence;
  readonly today: string;
}

export function AbsenceRow({
  entry: { patient, lastEvent, lastSeenOn },
  today,
}: AbsenceRowProps): ReactNode {
  const { t } = useTranslation("activity");
  const { formatRelativeDate } = useFormatter();
  const navigation = useNavigation();
  const dayCount = countDaysBetween(lastSeenOn, today);

  return (
    <PatientActivityRow
      patient={patient}
      subtitle={t(`lastEvent.${lastEvent}`, {
        date: formatRelativeDate(lastSeenOn, today),
      })}
      badge={<Badge label={t("dayCount", { count: dayCount })} />}
      onPress={() =>
        navigation.navigate("PatientDetail", { patientId: patient.id })
      }
    />
  );
}
