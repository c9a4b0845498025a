import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { rowStyles } from "../../../components/row-styles";
import { Text } from "../../../components/text";
import type { Patient } from "../../../core/records/record-types";
import { useFormatter } from "../../../i18n/use-formatter";
import { useToday } from "../../../i18n/use-today";
import { spacing } from "../../../theme/tokens";
import { useLayout } from "../../../theme/use-layout";
import { PatientAvatar } from "../../images/components/patient-avatar";
import { NeedsReviewBadge } from "../../review/components/needs-review-badge";
import { describePatient } from "../domain/patient-details";
import { formatFullName } from "../domain/patient-name";

interface PatientHeaderProps {
  readonly patient: Patient;
}

export function PatientHeader({ patient }: PatientHeaderProps): ReactNode {
  const { t } = useTranslation("patients");
  const formatter = useFormatter();
  const today = useToday();
  const { isCompact } = useLayout();

  return (
    <View style={[styles.header, !isCompact && styles.row]}>
      <PatientAvatar patient={patient} size="header" />
      <View style={styles.identity}>
        <Text role="heading" variant="heading" style={rowStyles.text}>
          {formatFullName(patient)}
        </Text>
        <Text variant="caption" color="textSecondary" style={rowStyles.text}>
          {describePatient(patient, today, t, formatter)}
        </Text>
        <NeedsReviewBadge recordId={patient.id} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  row: { flexDirection: "row" },
  identity: {
    flexShrink: 1,
    alignItems: "flex-start",
    justifyContent: "center",
    gap: spacing.xs,
  },
});
