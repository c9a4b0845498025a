import Mail from "lucide-react-native/icons/mail";
import Phone from "lucide-react-native/icons/phone";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Linking, StyleSheet, View } from "react-native";

import { TextButton } from "../../../components/text-button";
import { useShowToast } from "../../../components/toast-provider";
import type { Patient } from "../../../core/records/record-types";
import { spacing } from "../../../theme/tokens";
import { buildEmailUrl, buildPhoneUrl } from "../domain/contact-links";

/** Renders nothing without a phone number or an email address. */
export function ContactLinks({
  phone,
  email,
}: Pick<Patient, "phone" | "email">): ReactNode {
  const { t } = useTranslation("patients");
  const showToast = useShowToast();

  function openUrl(url: string, failureMessage: string): void {
    Linking.openURL(url).catch(() => showToast({ message: failureMessage }));
  }

  if (phone === "" && email === "") return null;
  return (
    <View style={styles.links}>
      {phone !== "" && (
        <TextButton
          variant="label"
          icon={Phone}
          label={phone}
          aria-label={t("detail.call", { phone })}
          onPress={() => openUrl(buildPhoneUrl(phone), t("detail.callFailed"))}
        />
      )}
      {email !== "" && (
        <TextButton
          variant="label"
          icon={Mail}
          label={email}
          aria-label={t("detail.email", { email })}
          onPress={() => openUrl(buildEmailUrl(email), t("detail.emailFailed"))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin returns the touch targets' padding to the layout.
  links: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.lg,
    marginVertical: -spacing.sm,
  },
});
