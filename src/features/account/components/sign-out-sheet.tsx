import { useNavigation } from "@react-navigation/native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Banner } from "../../../components/banner";
import { Button } from "../../../components/button";
import { CheckboxRow } from "../../../components/checkbox-row";
import { ListCard } from "../../../components/list-card";
import { Sheet } from "../../../components/sheet";
import { Text } from "../../../components/text";
import { useAuthActions } from "../../../core/auth/auth-hooks";
import { spacing } from "../../../theme/tokens";
import { hasUnsentEntries } from "../domain/unsent-counts";
import { useUnsentCounts } from "../hooks/use-unsent-counts";
import { UnsentBadges } from "./unsent-badges";

interface SignOutSheetProps {
  readonly onClose: () => void;
}

export function SignOutSheet({ onClose }: SignOutSheetProps): ReactNode {
  const { t } = useTranslation(["account", "common"]);
  const navigation = useNavigation();
  const { signOut } = useAuthActions();
  const unsentCounts = useUnsentCounts();
  const losesData = hasUnsentEntries(unsentCounts);
  const [hasFailed, setHasFailed] = useState(false);
  // Without this step, a double tap on the row under the sheet could erase data.
  const [acceptsLoss, setAcceptsLoss] = useState(false);

  async function confirmSignOut(): Promise<void> {
    const result = await signOut();
    setHasFailed(result.status === "failed");
  }

  function openSyncStatus(): void {
    onClose();
    navigation.navigate("SyncStatus");
  }

  return (
    <Sheet
      title={t(losesData ? "signOut.unsentTitle" : "signOut.title")}
      onClose={onClose}
    >
      <Text color="textSecondary">
        {t(losesData ? "signOut.unsentMessage" : "signOut.message")}
      </Text>
      {losesData && (
        <>
          <UnsentBadges counts={unsentCounts} />
          <ListCard>
            <CheckboxRow
              label={t("signOut.acceptLoss")}
              isChecked={acceptsLoss}
              onChange={setAcceptsLoss}
            />
          </ListCard>
        </>
      )}
      {hasFailed && (
        <Banner
          tone="danger"
          icon={CircleAlert}
          message={t("signOut.failed")}
        />
      )}
      <View style={styles.buttons}>
        <Button
          label={t(losesData ? "signOut.confirmLoss" : "signOut.action")}
          variant={losesData ? "danger" : "primary"}
          disabled={losesData && !acceptsLoss}
          onPress={confirmSignOut}
        />
        <Button
          label={t(
            losesData ? "signOut.openSyncStatus" : "common:actions.cancel",
          )}
          variant="secondary"
          onPress={losesData ? openSyncStatus : onClose}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm, marginTop: spacing.sm },
});
