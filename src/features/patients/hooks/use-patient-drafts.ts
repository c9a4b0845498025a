import type { Preference } from "../../../core/preferences/preference-store";
import { usePreference } from "../../../core/preferences/use-preference";
import type { Patient } from "../../../core/records/record-types";
import type { SaveResult } from "../../../core/storage/persisted-store";
import type { PatientCardInput } from "../domain/patient-form";

interface PatientDraft {
  readonly patientId: string;
  /** The record as the card first showed it. Null for a new patient. */
  readonly loadedPatient: Patient | null;
  readonly input: PatientCardInput;
}

interface PatientDrafts {
  readonly drafts: readonly PatientDraft[];
  saveDraft(draft: PatientDraft): Promise<SaveResult>;
  deleteDraft(patientId: string): Promise<SaveResult>;
}

const PATIENT_DRAFTS: Preference<readonly PatientDraft[]> = {
  scope: "user",
  key: "patientDrafts",
  defaultValue: [],
};

/** Keeps a patient card while the camera is open, because Android may then kill the app. */
export function usePatientDrafts(): PatientDrafts {
  const [drafts, saveDrafts] = usePreference(PATIENT_DRAFTS);

  function getOtherDrafts(patientId: string): PatientDraft[] {
    return drafts.filter((draft) => draft.patientId !== patientId);
  }

  return {
    drafts,
    saveDraft: (draft) =>
      saveDrafts([...getOtherDrafts(draft.patientId), draft]),
    deleteDraft: (patientId) => saveDrafts(getOtherDrafts(patientId)),
  };
}
