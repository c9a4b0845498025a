import Archive from "lucide-react-native/icons/archive";
import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import Trash2 from "lucide-react-native/icons/trash-2";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ConfirmationSheet } from "../../../components/confirmation-sheet";
import { ListCard } from "../../../components/list-card";
import { ListRow } from "../../../components/list-row";
import { useShowToast } from "../../../components/toast-provider";
import type { PatientIndexEntry } from "../../../core/records/patient-index";
import { useRecordActions } from "../../../core/records/record-hooks";
import { spacing } from "../../../theme/tokens";
import { formatFullName } from "../domain/patient-name";
import { useSetArchived } from "../hooks/use-set-archived";

interface PatientRemovalProps {
  readonly patient: PatientIndexEntry;
  readonly onArchivedChange: () => void;
  /** Closes the patient's screens, which would otherwise show their deleted state. */
  readonly onBeforeDelete: () => void;
}

/** Archives, unarchives or deletes `patient`, without the card's Save button. */
export function PatientRemoval({
  patient,
  onArchivedChange,
  onBeforeDelete,
}: PatientRemovalProps): ReactNode {
  const { t } = useTranslation("patients");
  const { deleteRecord } = useRecordActions();
  const showToast = useShowToast();
  const setArchived = useSetArchived(patient);
  const [isConfirming, setIsConfirming] = useState(false);
  const name = formatFullName(patient);
  const archiveAction = patient.archived ? "unarchive" : "archive";

  async function toggleArchived(): Promise<void> {
    setIsConfirming(false);
    await setArchived(!patient.archived);
    onArchivedChange();
  }

  async function deletePatient(): Promise<void> {
    onBeforeDelete();
    const result = await deleteRecord({
      collection: "patients",
      id: patient.id,
    });
    if (result === "saved") {
      showToast({ message: t("deletion.done", { name }) });
    }
  }

  const archiveInstead = {
    label: t("deletion.archiveInstead"),
    icon: Archive,
    onPress: toggleArchived,
  };

  return (
    <View style={styles.section}>
      <ListCard>
        <ListRow
          icon={patient.archived ? ArchiveRestore : Archive}
          title={t(`archive.${archiveAction}.title`)}
          subtitle={t(`archive.${archiveAction}.hint`)}
          hasChevron={false}
          onPress={toggleArchived}
        />
        <ListRow
          icon={Trash2}
          title={t("deletion.action")}
          hasChevron={false}
          isDestructive
          onPress={() => setIsConfirming(true)}
        />
      </ListCard>
      {isConfirming && (
        <ConfirmationSheet
          title={t("deletion.title", { name })}
          message={t("deletion.message")}
          confirmLabel={t("deletion.action")}
          isDestructive
          alternative={patient.archived ? undefined : archiveInstead}
          onConfirm={deletePatient}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.md },
});
