import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { SectionHeader } from "../../../components/section-header";
import type { StackScreenProps } from "../../../navigation/route-params";
import { AssessmentScreen } from "../components/assessment-screen";
import { CurveCard } from "../components/curve-card";
import { MeasurementsCard } from "../components/measurements-card";
import { ScoliosisNotesField } from "../components/scoliosis-notes-field";
import { SessionGate } from "../components/session-gate";

export function ScoliosisScreen({
  route,
}: StackScreenProps<"Scoliosis">): ReactNode {
  const { t } = useTranslation("sessions");

  return (
    <SessionGate {...route.params} title={t("scoliosis.title")}>
      {(records) => (
        <AssessmentScreen records={records} title={t("scoliosis.title")}>
          <CurveCard session={records.session} />
          <SectionHeader
            title={t("scoliosis.measurementSection")}
            description={t("scoliosis.measurementDescription")}
          />
          <MeasurementsCard records={records} />
          <SectionHeader title={t("scoliosis.fields.notes")} />
          <ScoliosisNotesField session={records.session} />
        </AssessmentScreen>
      )}
    </SessionGate>
  );
}
