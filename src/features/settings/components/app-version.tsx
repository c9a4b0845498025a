import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import appManifest from "../../../../app.json";
import { Logo } from "../../../components/logo";
import { Text } from "../../../components/text";
import { sizes, spacing } from "../../../theme/tokens";

export function AppVersion(): ReactNode {
  const { t } = useTranslation("settings");

  return (
    <View style={styles.version}>
      <Logo size={sizes.icon} />
      <Text variant="caption" color="textSecondary">
        {t("version", { version: appManifest.version })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  version: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    marginTop: spacing.md,
  },
});
