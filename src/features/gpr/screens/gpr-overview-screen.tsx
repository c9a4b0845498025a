import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { SectionHeader } from "../../../components/section-header";
import type { StackScreenProps } from "../../../navigation/route-params";
import { AssessmentScreen } from "../../sessions/components/assessment-screen";
import { SessionGate } from "../../sessions/components/session-gate";
import { SessionTextField } from "../../sessions/components/session-text-field";
import { FamiliesSection } from "../components/families-section";
import { TreatmentPosturesSection } from "../components/treatment-postures-section";

export function GprOverviewScreen({
  route,
}: StackScreenProps<"GprOverview">): ReactNode {
  const { t } = useTranslation("gpr");

  return (
    <SessionGate {...route.params} title={t("title")}>
      {(records) => (
        <AssessmentScreen records={records} title={t("title")}>
          <FamiliesSection records={records} />
          <TreatmentPosturesSection records={records} />
          <SectionHeader title={t("homeExercises.label")} />
          <SessionTextField
            session={records.session}
            field="homeExercises"
            label={t("homeExercises.label")}
            placeholder={t("homeExercises.placeholder")}
            isLabelHidden
          />
          <SectionHeader title={t("overview.label")} />
          <SessionTextField
            session={records.session}
            field="gprOverview"
            label={t("overview.label")}
            placeholder={t("overview.placeholder")}
            isLabelHidden
          />
        </AssessmentScreen>
      )}
    </SessionGate>
  );
}
