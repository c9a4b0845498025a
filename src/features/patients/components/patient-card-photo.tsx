import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";

import type { Patient } from "../../../core/records/record-types";
import { PatientPhotoField } from "../../images/components/patient-photo-field";
import type { PhotoDraft } from "../../images/hooks/use-photo-draft";
import type { PatientCardForm } from "../hooks/use-patient-card-form";
import { usePatientDrafts } from "../hooks/use-patient-drafts";

interface PatientCardPhotoProps {
  readonly form: PatientCardForm;
  readonly patientId: string;
  readonly loadedPatient: Patient | null;
  readonly photoDraft: PhotoDraft;
}

export function PatientCardPhoto({
  form,
  patientId,
  loadedPatient,
  photoDraft,
}: PatientCardPhotoProps): ReactNode {
  const { saveDraft, deleteDraft } = usePatientDrafts();
  const [firstName, lastName] = useWatch({
    control: form.control,
    name: ["firstName", "lastName"],
  });
  const photoKey = loadedPatient?.photoKey ?? null;

  return (
    <PatientPhotoField
      patient={{ id: patientId, firstName, lastName, photoKey }}
      draft={photoDraft}
      onPickerOpen={() =>
        saveDraft({ patientId, loadedPatient, input: form.getValues() })
      }
      onPickerClose={() => void deleteDraft(patientId)}
    />
  );
}
