import { useTranslation } from "react-i18next";

import { useShowToast } from "../../../components/toast-provider";
import type { PatientIndexEntry } from "../../../core/records/patient-index";
import { useRecordActions } from "../../../core/records/record-hooks";
import { formatFullName } from "../domain/patient-name";

/** Returns a function that archives or unarchives `patient`, and offers Undo. */
export function useSetArchived(
  patient: Pick<PatientIndexEntry, "id" | "firstName" | "lastName">,
): (archived: boolean) => Promise<void> {
  const { t } = useTranslation("patients");
  const { updateRecord } = useRecordActions();
  const showToast = useShowToast();
  const target = { collection: "patients", id: patient.id } as const;

  return async (archived) => {
    if ((await updateRecord(target, { archived })) === "failed") return;
    showToast({
      message: t(archived ? "archive.archived" : "archive.unarchived", {
        name: formatFullName(patient),
      }),
      onUndo: () => updateRecord(target, { archived: !archived }),
    });
  };
}
