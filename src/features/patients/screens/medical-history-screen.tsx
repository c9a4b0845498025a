import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { SaveIndicator } from "../../../components/save-indicator";
import { ScrollScreen } from "../../../components/scroll-screen";
import { TextField } from "../../../components/text-field";
import { zMedicalHistory } from "../../../core/api/generated/zod.gen";
import { useAutosaveText } from "../../../core/records/use-autosave-field";
import type { StackScreenProps } from "../../../navigation/route-params";
import { PatientRecordsGate } from "../components/patient-records-gate";
import {
  HISTORY_SECTIONS,
  type HistorySection,
} from "../domain/medical-history";
import { formatFullName } from "../domain/patient-name";

interface HistoryFieldProps {
  readonly patientId: string;
  readonly section: HistorySection;
}

function HistoryField({ patientId, section }: HistoryFieldProps): ReactNode {
  const { t } = useTranslation("patients");
  const inputProps = useAutosaveText(
    { collection: "patients", id: patientId },
    `history.${section}`,
  );

  return (
    <TextField
      {...inputProps}
      multiline
      label={t(`history.sections.${section}`)}
      placeholder={t(`history.placeholders.${section}`)}
      maxLength={zMedicalHistory.shape[section].maxLength ?? undefined}
    />
  );
}

export function MedicalHistoryScreen({
  route,
}: StackScreenProps<"MedicalHistory">): ReactNode {
  const { t } = useTranslation("patients");
  const { patientId } = route.params;

  return (
    <PatientRecordsGate patientId={patientId} title={t("history.title")}>
      {({ patient }) => (
        <ScrollScreen
          title={t("history.title")}
          subtitle={formatFullName(patient)}
          headerAction={<SaveIndicator />}
        >
          {HISTORY_SECTIONS.map((section) => (
            <HistoryField
              key={section}
              patientId={patientId}
              section={section}
            />
          ))}
        </ScrollScreen>
      )}
    </PatientRecordsGate>
  );
}
