import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ProgressBar } from "../../../components/progress-bar";
import { Text } from "../../../components/text";
import { spacing } from "../../../theme/tokens";

export interface ImportPosition {
  /** The image being imported, counted from 1. */
  readonly position: number;
  readonly total: number;
}

export function ImportProgress({ position, total }: ImportPosition): ReactNode {
  const { t } = useTranslation("images");
  const label = t("import.progress", { position, total });

  return (
    <View style={styles.progress}>
      <Text aria-hidden variant="label" color="textSecondary">
        {label}
      </Text>
      <ProgressBar label={label} fraction={position / (total + 1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.xs },
});
