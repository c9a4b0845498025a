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
import { useHasElapsed } from "../hooks/use-has-elapsed";

/** On a weak signal each download can take minutes to fail. */
const SKIP_OFFER_DELAY_MS = 5_000;

interface ProgressSheetProps {
  readonly progress: ReportProgress;
  readonly onSkipImages: () => void;
  readonly onCancel: () => void;
}

export function ProgressSheet({
  progress,
  onSkipImages,
  onCancel,
}: ProgressSheetProps): ReactNode {
  const { t } = useTranslation(["report", "common"]);
  const { colors } = useTheme();
  const isSlow = useHasElapsed(SKIP_OFFER_DELAY_MS);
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
      <View style={styles.buttons}>
        {isSlow && progress.stage === "downloading" && (
          <Button
            label={t("skipImages")}
            variant="secondary"
            onPress={onSkipImages}
          />
        )}
        <Button
          label={t("common:actions.cancel")}
          variant="secondary"
          onPress={onCancel}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm, marginBottom: spacing.sm },
  stage: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  label: { flex: 1 },
  buttons: { gap: spacing.sm },
});
