import Archive from "lucide-react-native/icons/archive";
import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import Trash2 from "lucide-react-native/icons/trash-2";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "../../../components/button";
import { ListCard } from "../../../components/list-card";
import { ListRow } from "../../../components/list-row";
import { Sheet } from "../../../components/sheet";
import { Text } from "../../../components/text";
import { TextButton } from "../../../components/text-button";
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
  const { t } = useTranslation(["patients", "common"]);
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
        <Sheet
          title={t("deletion.title", { name })}
          onClose={() => setIsConfirming(false)}
        >
          <Text color="textSecondary">{t("deletion.message")}</Text>
          <View style={styles.buttons}>
            <Button
              label={t("deletion.action")}
              variant="danger"
              onPress={deletePatient}
            />
            {!patient.archived && (
              <Button
                label={t("deletion.archiveInstead")}
                variant="secondary"
                icon={Archive}
                onPress={toggleArchived}
              />
            )}
            <TextButton
              label={t("common:actions.cancel")}
              onPress={() => setIsConfirming(false)}
            />
          </View>
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.md },
  buttons: { gap: spacing.sm, marginTop: spacing.sm },
});
