import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "../../../components/card";
import { IconTile } from "../../../components/icon-tile";
import { RowText } from "../../../components/row-text";
import { TextButton } from "../../../components/text-button";
import { spacing } from "../../../theme/tokens";
import { useLayout } from "../../../theme/use-layout";
import { useLockSetting } from "../hooks/use-lock-setting";

/** For a patient list that has a patient. Renders nothing once the user has decided. */
export function AppLockOffer(): ReactNode {
  const { t } = useTranslation("privacy");
  const { isCompact } = useLayout();
  const { setting, enableLock, declineLock } = useLockSetting();

  if (setting !== "unset") return null;
  return (
    <Card style={[styles.card, !isCompact && styles.reducedPadding]}>
      {!isCompact && <IconTile icon={ShieldCheck} />}
      <RowText title={t("offer.title")} subtitle={t("offer.message")}>
        <View style={styles.actions}>
          <TextButton label={t("offer.accept")} onPress={enableLock} />
          <TextButton
            label={t("offer.decline")}
            color="textSecondary"
            onPress={declineLock}
          />
        </View>
      </RowText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: spacing.md,
  },
  // The actions' touch targets are taller than their text.
  reducedPadding: { paddingBottom: spacing.xs },
  actions: {
    maxWidth: "100%",
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.xl,
  },
});
