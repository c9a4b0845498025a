import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Text } from "../../../components/text";
import type { Session } from "../../../core/records/record-types";
import { joinDetails } from "../../../i18n/text";
import { spacing } from "../../../theme/tokens";
import { getFamilyNames } from "../domain/family-names";
import { getMostMarkedFamilyIds } from "../domain/family-rows";
import { getTreatmentPostureNames } from "../domain/treatment-postures";

interface GprSummaryProps {
  readonly session: Session;
}

/** The body of the session's GPR column: the assessment, then the treatment in secondary text. */
export function GprSummary({ session }: GprSummaryProps): ReactNode {
  const { t } = useTranslation("gpr");
  const { gprOverview, homeExercises, treatmentPostureIds } = session;
  const familyNames = getFamilyNames(getMostMarkedFamilyIds(session), t);
  const postures = joinDetails(
    getTreatmentPostureNames(treatmentPostureIds, t),
  );

  if (familyNames.length === 0 && !gprOverview && !postures && !homeExercises) {
    return <Text color="textSecondary">{t("emptySummary")}</Text>;
  }
  return (
    <View style={styles.summary}>
      {familyNames.map((name) => (
        <Text key={name}>{name}</Text>
      ))}
      {gprOverview ? <Text numberOfLines={2}>{gprOverview}</Text> : null}
      {postures ? (
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {postures}
        </Text>
      ) : null}
      {homeExercises ? (
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {t("homeExercises.summary", { exercises: homeExercises })}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs },
});
