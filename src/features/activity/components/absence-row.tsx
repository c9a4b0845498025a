import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "../../../components/badge";
import { ListRow } from "../../../components/list-row";
import { countDaysBetween } from "../../../i18n/calendar-date";
import { useFormatter } from "../../../i18n/use-formatter";
import { PatientAvatar } from "../../images/components/patient-avatar";
import { formatFullName } from "../../patients/domain/patient-name";
import type { Absence } from "../domain/activity";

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
    <ListRow
      leading={<PatientAvatar patient={patient} size="row" />}
      title={formatFullName(patient)}
      subtitle={t(`lastEvent.${lastEvent}`, {
        date: formatRelativeDate(lastSeenOn, today),
      })}
      trailing={<Badge label={t("dayCount", { count: dayCount })} />}
      onPress={() =>
        navigation.navigate("PatientDetail", { patientId: patient.id })
      }
    />
  );
}
