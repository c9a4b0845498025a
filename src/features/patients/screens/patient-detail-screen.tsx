import { useNavigation } from "@react-navigation/native";
import Archive from "lucide-react-native/icons/archive";
import Play from "lucide-react-native/icons/play";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "../../../components/banner";
import { Button } from "../../../components/button";
import { ButtonRow } from "../../../components/button-row";
import { Card } from "../../../components/card";
import { ListCard } from "../../../components/list-card";
import { ListRow } from "../../../components/list-row";
import { ScrollScreen } from "../../../components/scroll-screen";
import { Text } from "../../../components/text";
import { TextButton } from "../../../components/text-button";
import { usePatientRecords } from "../../../core/records/record-hooks";
import type { PatientRecords } from "../../../core/records/record-types";
import type { StackScreenProps } from "../../../navigation/route-params";
import { CyclesSection } from "../../cycles/components/cycles-section";
import { ImageSection } from "../../images/components/image-section";
import { EmailReportButton } from "../../report/components/email-report-button";
import { useStartSession } from "../../sessions/hooks/use-start-session";
import { ConsentCard } from "../components/consent-card";
import { ContactLinks } from "../components/contact-links";
import { ExpandableText } from "../components/expandable-text";
import { MedicalHistoryCard } from "../components/medical-history-card";
import { PatientHeader } from "../components/patient-header";
import { PatientFallbackScreen } from "../components/patient-records-gate";
import { PrecautionsBanner } from "../components/precautions-banner";
import { useFocusedValue } from "../hooks/use-focused-value";
import { useSetArchived } from "../hooks/use-set-archived";

interface PatientDetailProps {
  readonly records: PatientRecords;
}

const PatientDetail = memo(function PatientDetail({
  records,
}: PatientDetailProps): ReactNode {
  const { t } = useTranslation(["patients", "common"]);
  const { navigate } = useNavigation();
  const { patient } = records;
  const { startSession } = useStartSession(records);
  const setArchived = useSetArchived(patient);
  const patientId = patient.id;

  function openPatientCard(): void {
    navigate("PatientForm", { patientId });
  }

  return (
    <ScrollScreen
      title={t("detail.title")}
      headerAction={
        <TextButton
          label={t("common:actions.edit")}
          onPress={openPatientCard}
        />
      }
      footer={
        <ButtonRow>
          <EmailReportButton patientId={patientId} />
          <Button
            label={t("detail.startSession")}
            icon={Play}
            onPress={startSession}
          />
        </ButtonRow>
      }
    >
      <PatientHeader patient={patient} />
      <ContactLinks phone={patient.phone} email={patient.email} />
      <PrecautionsBanner precautions={patient.precautions} />
      {patient.archived && (
        <Banner
          tone="primary"
          icon={Archive}
          message={t("archive.banner")}
          action={{
            label: t("archive.bannerAction"),
            onPress: () => setArchived(false),
          }}
        />
      )}
      <MedicalHistoryCard
        history={patient.history}
        onPress={() => navigate("MedicalHistory", { patientId })}
      />
      <CyclesSection records={records} />
      <ImageSection records={records} />
      {patient.notes !== "" && (
        <Card>
          <Text role="heading" variant="section">
            {t("fields.notes")}
          </Text>
          <ExpandableText text={patient.notes} />
        </Card>
      )}
      <ConsentCard patient={patient} onPress={openPatientCard} />
      <ListCard>
        <ListRow
          icon={SlidersHorizontal}
          title={t("detail.customiseReport")}
          subtitle={t("detail.customiseReportHint")}
          onPress={() => navigate("CustomiseReport", { patientId })}
        />
      </ListCard>
    </ScrollScreen>
  );
});

export function PatientDetailScreen({
  route,
}: StackScreenProps<"PatientDetail">): ReactNode {
  const { t } = useTranslation("patients");
  const state = useFocusedValue(usePatientRecords(route.params.patientId));

  if (state.status !== "ready") {
    return <PatientFallbackScreen title={t("detail.title")} state={state} />;
  }
  return <PatientDetail records={state} />;
}
