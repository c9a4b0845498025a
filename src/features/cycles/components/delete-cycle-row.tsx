import Trash2 from "lucide-react-native/icons/trash-2";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ConfirmationSheet } from "../../../components/confirmation-sheet";
import { ListCard } from "../../../components/list-card";
import { ListRow } from "../../../components/list-row";
import { useShowToast } from "../../../components/toast-provider";
import {
  useListItems,
  usePatientSelector,
  useRecordActions,
} from "../../../core/records/record-hooks";
import type { Cycle } from "../../../core/records/record-types";
import { spacing } from "../../../theme/tokens";
import { formatCycleTitle } from "../domain/cycle-title";
import { countCycleSessions } from "../domain/session-count";

interface DeleteCycleRowProps {
  readonly cycle: Cycle;
  /** Closes the cycle's screens, which would otherwise show their deleted state. */
  readonly onBeforeDelete: () => void;
}

export function DeleteCycleRow({
  cycle,
  onBeforeDelete,
}: DeleteCycleRowProps): ReactNode {
  const { t } = useTranslation("cycles");
  const { deleteRecord } = useRecordActions();
  const showToast = useShowToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const { id, patientId } = cycle;
  const title = formatCycleTitle(cycle, useListItems());
  const sessionCount = usePatientSelector(patientId, ({ sessions }) =>
    countCycleSessions(sessions, id),
  );

  async function deleteCycle(): Promise<void> {
    onBeforeDelete();
    const result = await deleteRecord({ collection: "cycles", patientId, id });
    if (result === "saved") showToast({ message: t("deletion.done") });
  }

  return (
    <View style={styles.section}>
      <ListCard>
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
          title={t("deletion.title", { title })}
          message={
            sessionCount
              ? t("deletion.message", { count: sessionCount })
              : t("deletion.emptyMessage")
          }
          confirmLabel={t("deletion.action")}
          isDestructive
          onConfirm={deleteCycle}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.md },
});
