import { useNavigation } from "@react-navigation/native";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "../../../components/card";
import { Text } from "../../../components/text";
import type { PatientIndexEntry } from "../../../core/records/patient-index";
import { useFormatter } from "../../../i18n/use-formatter";
import { spacing } from "../../../theme/tokens";
import { useLayout } from "../../../theme/use-layout";
import { NeedsReviewBadge } from "../../review/components/needs-review-badge";
import { describeBirthDate } from "../domain/patient-details";
import { PatientIdentity } from "./patient-identity";

interface PatientRowProps {
  readonly patient: PatientIndexEntry;
  readonly today: string;
}

function LastSession({ patient, today }: PatientRowProps): ReactNode {
  const { t } = useTranslation("patients");
  const { formatRelativeDate } = useFormatter();
  const { isNarrow, fontScale } = useLayout();
  const date = patient.latestSession?.date;

  return (
    <View
      style={
        isNarrow
          ? [styles.sessionLine, { columnGap: spacing.xs * fontScale }]
          : styles.sessionColumn
      }
    >
      <Text variant="caption" color="textSecondary">
        {t(date ? "list.lastSession" : "list.noSessions")}
      </Text>
      {date ? (
        <Text variant="label" color={date === today ? "primary" : "text"}>
          {formatRelativeDate(date, today)}
        </Text>
      ) : null}
    </View>
  );
}

export const PatientRow = memo(function PatientRow({
  patient,
  today,
}: PatientRowProps): ReactNode {
  const { t } = useTranslation("patients");
  const formatter = useFormatter();
  const navigation = useNavigation();
  const { isNarrow } = useLayout();
  const lastSession = <LastSession patient={patient} today={today} />;

  return (
    <Card
      style={styles.card}
      onPress={() =>
        navigation.navigate("PatientDetail", { patientId: patient.id })
      }
    >
      <PatientIdentity
        patient={patient}
        subtitle={describeBirthDate(patient.birthDate, t, formatter)}
      >
        {isNarrow && lastSession}
        <NeedsReviewBadge recordId={patient.id} />
      </PatientIdentity>
      {!isNarrow && lastSession}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.md,
    marginBottom: spacing.sm,
  },
  sessionColumn: { alignItems: "flex-end" },
  sessionLine: {
    maxWidth: "100%",
    flexDirection: "row",
    flexWrap: "wrap",
  },
});
