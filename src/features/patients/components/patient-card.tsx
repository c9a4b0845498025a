import { StackActions, useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../../components/button";
import { ScrollScreen } from "../../../components/scroll-screen";
import { useDiscardGuard } from "../../../components/use-discard-guard";
import { EMPTY_VALUES } from "../../../core/records/empty-values";
import type { PatientIndexEntry } from "../../../core/records/patient-index";
import {
  usePatientIndex,
  useRecordActions,
} from "../../../core/records/record-hooks";
import type { Patient } from "../../../core/records/record-types";
import { useFormatter } from "../../../i18n/use-formatter";
import { useToday } from "../../../i18n/use-today";
import { usePhotoDraft } from "../../images/hooks/use-photo-draft";
import { findDuplicates } from "../domain/duplicates";
import {
  buildPatientCardInput,
  type PatientCardInput,
  type PatientCardValues,
} from "../domain/patient-form";
import { usePatientCardForm } from "../hooks/use-patient-card-form";
import { DuplicateSheet } from "./duplicate-sheet";
import { PatientCardFields } from "./patient-card-fields";
import { PatientCardPhoto } from "./patient-card-photo";
import { PatientRemoval } from "./patient-removal";

interface PatientCardProps {
  readonly patientId: string;
  /** Null for a new patient. */
  readonly loadedPatient: Patient | null;
  readonly draftInput?: PatientCardInput;
}

export function PatientCard({
  patientId,
  loadedPatient,
  draftInput,
}: PatientCardProps): ReactNode {
  const { t } = useTranslation(["patients", "common"]);
  const navigation = useNavigation();
  const today = useToday();
  const { datePartOrder } = useFormatter();
  const patients = usePatientIndex();
  const indexEntry = patients.find(({ id }) => id === patientId);
  const { createRecord, saveForm } = useRecordActions();
  const [duplicates, setDuplicates] = useState<PatientIndexEntry[]>([]);
  const form = usePatientCardForm(
    draftInput ??
      buildPatientCardInput(
        loadedPatient ?? EMPTY_VALUES.patients,
        datePartOrder,
      ),
    today,
  );
  const photoDraft = usePhotoDraft();
  const hasChanges =
    form.formState.isDirty ||
    photoDraft.change !== null ||
    draftInput !== undefined;
  const { discardSheet, allowExit } = useDiscardGuard(hasChanges);

  async function savePatient(values: PatientCardValues): Promise<void> {
    const result = loadedPatient
      ? await saveForm(
          { collection: "patients", id: patientId },
          { loadedValues: loadedPatient, values },
        )
      : await createRecord("patients", { id: patientId, ...values });
    if (result === "failed") {
      // The screen's banner reports the failure, and Save repeats the write.
      setDuplicates([]);
      return;
    }
    await photoDraft.saveChange(patientId);
    // If the card was closed during the save, `popTo` would replace the screen under it.
    if (!navigation.isFocused()) return;
    allowExit();
    // For a new patient the detail is not in the stack, so it replaces the card.
    navigation.dispatch(StackActions.popTo("PatientDetail", { patientId }));
  }

  async function saveUnlessDuplicate(values: PatientCardValues): Promise<void> {
    const matches = findDuplicates(patients, { ...values, id: patientId });
    if (matches.length > 0) setDuplicates(matches);
    else await savePatient(values);
  }

  function closePatientScreens(): void {
    allowExit();
    navigation.dispatch(StackActions.popToTop());
  }

  return (
    <ScrollScreen
      title={t(loadedPatient ? "form.editTitle" : "form.createTitle")}
      footer={
        <Button
          label={t("common:actions.save")}
          onPress={form.handleSubmit(saveUnlessDuplicate)}
        />
      }
    >
      <PatientCardPhoto
        form={form}
        patientId={patientId}
        loadedPatient={loadedPatient}
        photoDraft={photoDraft}
      />
      <PatientCardFields
        form={form}
        loadedPatient={loadedPatient}
        today={today}
      />
      {loadedPatient && indexEntry && (
        <PatientRemoval
          patient={indexEntry}
          onArchivedChange={() => {
            if (!hasChanges) navigation.goBack();
          }}
          onBeforeDelete={closePatientScreens}
        />
      )}
      {duplicates.length > 0 && (
        <DuplicateSheet
          duplicates={duplicates}
          onConfirm={form.handleSubmit(savePatient)}
          onCancel={() => setDuplicates([])}
        />
      )}
      {discardSheet}
    </ScrollScreen>
  );
}
