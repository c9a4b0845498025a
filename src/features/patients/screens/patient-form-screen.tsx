import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { createRecordId } from "../../../core/records/record-ids";
import type { StackScreenProps } from "../../../navigation/route-params";
import { PatientCard } from "../components/patient-card";
import { PatientFallbackScreen } from "../components/patient-records-gate";
import { useLoadedRecords } from "../hooks/use-loaded-records";
import { usePatientDrafts } from "../hooks/use-patient-drafts";

interface ExistingPatientCardProps {
  readonly patientId: string;
}

function ExistingPatientCard({
  patientId,
}: ExistingPatientCardProps): ReactNode {
  const { t } = useTranslation("patients");
  const state = useLoadedRecords(patientId);

  if (state.status !== "ready") {
    return <PatientFallbackScreen title={t("form.editTitle")} state={state} />;
  }
  return <PatientCard patientId={patientId} loadedPatient={state.patient} />;
}

/** `patientId` names a draft to resume or a patient to edit. Without it the card is new. */
export function PatientFormScreen({
  route,
}: StackScreenProps<"PatientForm">): ReactNode {
  const { patientId } = route.params;
  const { drafts, deleteDraft } = usePatientDrafts();
  const [newPatientId] = useState(createRecordId);
  const [resumedDraft] = useState(() =>
    drafts.find((draft) => draft.patientId === patientId),
  );

  // From here on the card holds the text, behind its discard confirmation.
  useEffect(() => {
    if (resumedDraft && drafts.includes(resumedDraft)) {
      void deleteDraft(resumedDraft.patientId);
    }
  }, [resumedDraft, drafts, deleteDraft]);

  if (resumedDraft) {
    return (
      <PatientCard
        patientId={resumedDraft.patientId}
        loadedPatient={resumedDraft.loadedPatient}
        draftInput={resumedDraft.input}
      />
    );
  }
  if (patientId) return <ExistingPatientCard patientId={patientId} />;
  return <PatientCard patientId={newPatientId} loadedPatient={null} />;
}
