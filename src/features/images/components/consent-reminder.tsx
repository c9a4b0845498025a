import Info from "lucide-react-native/icons/info";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "../../../components/icon";
import { Text } from "../../../components/text";
import type { Consent } from "../../../core/records/record-types";
import { useFormatter } from "../../../i18n/use-formatter";
import { sizes, spacing } from "../../../theme/tokens";
import { isConsentActive } from "../../patients/domain/consent";

interface ConsentReminderProps {
  readonly consent: Consent | null;
}

/** Mentions a missing or withdrawn photo consent. It blocks nothing. */
export function ConsentReminder({ consent }: ConsentReminderProps): ReactNode {
  const { t } = useTranslation("images");
  const { formatDate } = useFormatter();

  if (isConsentActive(consent)) return null;
  return (
    <View style={styles.reminder}>
      <Icon icon={Info} size={sizes.iconSmall} />
      <Text variant="caption" color="textSecondary" style={styles.message}>
        {consent?.withdrawnOn
          ? t("consent.withdrawn", { date: formatDate(consent.withdrawnOn) })
          : t("consent.missing")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  reminder: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  message: { flexShrink: 1 },
});
