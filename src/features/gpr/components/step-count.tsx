import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "../../../components/text";
import { useFormatter } from "../../../i18n/use-formatter";
import { createThemedStyles } from "../../../theme/create-themed-styles";
import { radii, sizes, spacing } from "../../../theme/tokens";
import { getFamilyName } from "../domain/family-names";
import type { FamilyId } from "../domain/posture-families";

interface StepCountProps {
  readonly familyId: FamilyId;
  readonly step: "exam" | "rebalancing";
  readonly count: number | null;
}

export function StepCount({
  familyId,
  step,
  count,
}: StepCountProps): ReactNode {
  const { t } = useTranslation("gpr");
  const { formatDecimal } = useFormatter();
  const styles = useStyles();
  const hasFindings = count !== null && count > 0;

  return (
    <View
      accessible
      aria-label={t("families.countLabel", {
        step: t(`steps.${step}`),
        family: getFamilyName(familyId, t),
        value:
          count === null ? t("families.notRecorded") : formatDecimal(count),
      })}
      style={[styles.count, hasFindings && styles.tinted]}
    >
      <Text variant="section" color={hasFindings ? "primary" : "textSecondary"}>
        {formatDecimal(count)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  count: {
    minWidth: sizes.tile,
    minHeight: sizes.tile,
    paddingHorizontal: spacing.xs,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.tile,
  },
  tinted: { backgroundColor: colors.primaryTint },
}));
