import { useNavigation } from "@react-navigation/native";
import Plus from "lucide-react-native/icons/plus";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../../components/button";
import { Screen } from "../../../components/screen";
import { TextButton } from "../../../components/text-button";
import { usePatientRecords } from "../../../core/records/record-hooks";
import type { PatientRecords } from "../../../core/records/record-types";
import type { StackScreenProps } from "../../../navigation/route-params";
import { DeletedRecordScreen } from "../../patients/components/deleted-record-screen";
import { PatientFallbackScreen } from "../../patients/components/patient-records-gate";
import { formatFullName } from "../../patients/domain/patient-name";
import { useFocusedValue } from "../../patients/hooks/use-focused-value";
import { useStartSession } from "../../sessions/hooks/use-start-session";
import { CycleContent } from "../components/cycle-content";

interface CycleDetailProps {
  readonly records: PatientRecords;
  readonly cycleId: string;
}

const CycleDetail = memo(function CycleDetail({
  records,
  cycleId,
}: CycleDetailProps): ReactNode {
  const { t } = useTranslation(["cycles", "common"]);
  const navigation = useNavigation();
  const { addSession } = useStartSession(records);
  const patientId = records.patient.id;
  const cycle = records.cycles.find(({ id }) => id === cycleId);

  if (!cycle) {
    return <DeletedRecordScreen title={t("detail.title")} recordType="cycle" />;
  }
  return (
    <Screen
      title={t("detail.title")}
      subtitle={formatFullName(records.patient)}
      headerAction={
        <TextButton
          label={t("common:actions.edit")}
          onPress={() =>
            navigation.navigate("CycleForm", { patientId, cycleId })
          }
        />
      }
      footer={
        <Button
          label={t("detail.addSession")}
          aria-label={t("detail.addSessionLabel")}
          icon={Plus}
          onPress={() => addSession(cycleId)}
        />
      }
    >
      <CycleContent records={records} cycle={cycle} />
    </Screen>
  );
});

export function CycleDetailScreen({
  route,
}: StackScreenProps<"CycleDetail">): ReactNode {
  const { t } = useTranslation("cycles");
  const { patientId, cycleId } = route.params;
  const state = useFocusedValue(usePatientRecords(patientId));

  if (state.status !== "ready") {
    return <PatientFallbackScreen title={t("detail.title")} state={state} />;
  }
  return <CycleDetail records={state} cycleId={cycleId} />;
}
