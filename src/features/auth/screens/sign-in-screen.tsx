import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StatusBar, StyleSheet, View } from "react-native";

import { Text } from "../../../components/text";
import { TextButton } from "../../../components/text-button";
import { useZodForm } from "../../../components/use-zod-form";
import { useAuth, useAuthActions } from "../../../core/auth/auth-hooks";
import type { StackScreenProps } from "../../../navigation/route-params";
import { spacing } from "../../../theme/tokens";
import { EmailField, PasswordField } from "../components/credential-fields";
import { HeroScreen } from "../components/hero-screen";
import { KeptRecordsBanner } from "../components/kept-records-banner";
import { SubmitControls } from "../components/submit-controls";
import { signInSchema } from "../domain/auth-schemas";
import { useAuthSubmission } from "../hooks/use-auth-submission";

const MAX_HERO_FRACTION = 0.39;

export function SignInScreen({
  navigation,
}: StackScreenProps<"SignIn">): ReactNode {
  const { t } = useTranslation("auth");
  const isFocused = useIsFocused();
  const auth = useAuth();
  const previousEmail =
    auth.status === "signed-out" ? auth.previousEmail : null;
  const form = useZodForm(signInSchema, {
    email: previousEmail ?? "",
    password: "",
  });
  const submission = useAuthSubmission(form, {
    sendRequest: useAuthActions().signIn,
    refusalField: "password",
  });

  function openWithEmail(name: "Register" | "ResetRequest"): void {
    navigation.navigate(name, { email: form.getValues("email") });
  }

  return (
    <HeroScreen maxHeroFraction={MAX_HERO_FRACTION}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <Text role="heading" variant="heading">
        {t("signIn.title")}
      </Text>
      {previousEmail !== null && <KeptRecordsBanner email={previousEmail} />}
      <View style={styles.fields}>
        <EmailField form={form} name="email" nextField="password" />
        <View style={[styles.row, styles.passwordLabel]}>
          <Text variant="label" color="textSecondary">
            {t("fields.password")}
          </Text>
          <TextButton
            variant="label"
            label={t("signIn.forgotPassword")}
            onPress={() => openWithEmail("ResetRequest")}
          />
        </View>
        <PasswordField
          form={form}
          name="password"
          label={t("fields.password")}
          isLabelHidden
          onSubmitEditing={submission.submitForm}
        />
      </View>
      <SubmitControls label={t("signIn.submit")} submission={submission} />
      <View style={[styles.row, styles.registration]}>
        <Text color="textSecondary">{t("signIn.newHere")}</Text>
        <TextButton
          label={t("register.title")}
          onPress={() => openWithEmail("Register")}
        />
      </View>
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  fields: { marginBottom: spacing.md },
  row: { flexDirection: "row", alignItems: "center", columnGap: spacing.xs },
  // The reversed wrap keeps the label next to its field when the link does not fit beside it.
  passwordLabel: {
    flexWrap: "wrap-reverse",
    justifyContent: "space-between",
    marginTop: spacing.sm,
  },
  registration: { flexWrap: "wrap", justifyContent: "center" },
});
