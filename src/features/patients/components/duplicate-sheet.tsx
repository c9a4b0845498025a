import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Badge } from "../../../components/badge";
import { Button } from "../../../components/button";
import { ListCard } from "../../../components/list-card";
import { ListRow } from "../../../components/list-row";
import { Sheet } from "../../../components/sheet";
import { Text } from "../../../components/text";
import type { PatientIndexEntry } from "../../../core/records/patient-index";
import { useFormatter } from "../../../i18n/use-formatter";
import { spacing } from "../../../theme/tokens";
import { PatientAvatar } from "../../images/components/patient-avatar";
import { describeBirthDate } from "../domain/patient-details";
import { formatFullName } from "../domain/patient-name";

interface DuplicateSheetProps {
  readonly duplicates: readonly PatientIndexEntry[];
  readonly onConfirm: () => Promise<void>;
  readonly onCancel: () => void;
}

export function DuplicateSheet({
  duplicates,
  onConfirm,
  onCancel,
}: DuplicateSheetProps): ReactNode {
  const { t } = useTranslation(["patients", "common"]);
  const formatter = useFormatter();

  return (
    <Sheet title={t("duplicate.title")} onClose={onCancel}>
      <Text color="textSecondary">{t("duplicate.message")}</Text>
      <ListCard>
        {duplicates.map((patient) => (
          <ListRow
            key={patient.id}
            leading={<PatientAvatar patient={patient} size="row" />}
            title={formatFullName(patient)}
            subtitle={describeBirthDate(patient.birthDate, t, formatter)}
            trailing={patient.archived && <Badge label={t("archive.status")} />}
          />
        ))}
      </ListCard>
      <View style={styles.buttons}>
        <Button label={t("duplicate.confirm")} onPress={onConfirm} />
        <Button
          label={t("common:discard.cancel")}
          variant="secondary"
          onPress={onCancel}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm, marginTop: spacing.sm },
});
