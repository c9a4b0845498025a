import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { Button } from "../../../components/button";
import { ProgressBar } from "../../../components/progress-bar";
import { Sheet } from "../../../components/sheet";
import { Text } from "../../../components/text";
import { spacing } from "../../../theme/tokens";
import { useTheme } from "../../../theme/use-theme";
import {
  calculateProgressFraction,
  type ReportProgress,
} from "../generation/report-progress";

interface ProgressSheetProps {
  readonly progress: ReportProgress;
  readonly onCancel: () => void;
}

export function ProgressSheet({
  progress,
  onCancel,
}: ProgressSheetProps): ReactNode {
  const { t } = useTranslation(["report", "common"]);
  const { colors } = useTheme();
  const label =
    "total" in progress
      ? t(`progress.${progress.stage}`, progress)
      : t(`progress.${progress.stage}`);

  return (
    <Sheet title={t("progress.title")} onClose={onCancel}>
      <View style={styles.progress}>
        <View style={styles.stage}>
          <Text color="textSecondary" style={styles.label}>
            {label}
          </Text>
          <ActivityIndicator aria-hidden color={colors.primary} />
        </View>
        <ProgressBar
          label={label}
          fraction={calculateProgressFraction(progress)}
        />
      </View>
      <Button
        label={t("common:actions.cancel")}
        variant="secondary"
        onPress={onCancel}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm, marginBottom: spacing.sm },
  stage: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  label: { flex: 1 },
});
