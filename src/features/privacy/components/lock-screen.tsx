import CircleAlert from "lucide-react-native/icons/circle-alert";
import LockOpen from "lucide-react-native/icons/lock-open";
import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { StatusBar, StyleSheet, View } from "react-native";

import { Banner } from "../../../components/banner";
import { Button } from "../../../components/button";
import { ConfirmationSheet } from "../../../components/confirmation-sheet";
import { Text } from "../../../components/text";
import { TextButton } from "../../../components/text-button";
import { useAnnouncement } from "../../../components/use-announcement";
import { useAsyncPress } from "../../../components/use-async-press";
import { useBackButton } from "../../../components/use-back-button";
import { useAuthActions } from "../../../core/auth/auth-hooks";
import { spacing } from "../../../theme/tokens";
import { HeroScreen } from "../../auth/components/hero-screen";
import { useDeviceAuthentication } from "../hooks/use-device-authentication";

export function LockScreen(): ReactNode {
  const { t } = useTranslation("privacy");
  const { requireSignIn } = useAuthActions();
  const { authenticateOwner } = useDeviceAuthentication();
  const [hasFailed, setHasFailed] = useState(false);
  const [isConfirmingSignIn, setIsConfirmingSignIn] = useState(false);
  const { isPending, handlePress: requestUnlock } = useAsyncPress(async () => {
    setHasFailed(false);
    setHasFailed((await authenticateOwner("unlock")) === "failed");
  });

  const requestFirstUnlock = useEffectEvent(requestUnlock);
  useEffect(() => requestFirstUnlock(), []);
  useAnnouncement(t("locked.title"));
  // Consumes the event, which would otherwise close a screen or sheet under the lock.
  useBackButton(() => undefined);

  return (
    <HeroScreen>
      <StatusBar barStyle="light-content" />
      <View style={styles.text}>
        <Text role="heading" variant="heading">
          {t("locked.title")}
        </Text>
        <Text color="textSecondary">{t("locked.message")}</Text>
      </View>
      {hasFailed && (
        <Banner tone="danger" icon={CircleAlert} message={t("locked.failed")} />
      )}
      <Button
        label={t("locked.unlock")}
        icon={LockOpen}
        isLoading={isPending}
        onPress={requestUnlock}
      />
      <TextButton
        label={t("locked.usePassword")}
        onPress={() => setIsConfirmingSignIn(true)}
      />
      {isConfirmingSignIn && (
        <ConfirmationSheet
          title={t("locked.signInTitle")}
          message={t("locked.signInMessage")}
          confirmLabel={t("locked.signInConfirm")}
          onConfirm={requireSignIn}
          onCancel={() => setIsConfirmingSignIn(false)}
        />
      )}
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  text: { gap: spacing.xs, marginBottom: spacing.sm },
});
