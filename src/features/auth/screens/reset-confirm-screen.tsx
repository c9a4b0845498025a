import KeyRound from "lucide-react-native/icons/key-round";
import MailCheck from "lucide-react-native/icons/mail-check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { FormTextField } from "../../../components/form-text-field";
import { ScrollScreen } from "../../../components/scroll-screen";
import { TextButton } from "../../../components/text-button";
import { useShowToast } from "../../../components/toast-provider";
import { useZodForm } from "../../../components/use-zod-form";
import type { StackScreenProps } from "../../../navigation/route-params";
import { NewPasswordField } from "../components/credential-fields";
import { FormIntroduction } from "../components/form-introduction";
import { SubmitControls } from "../components/submit-controls";
import { buildResetSchema } from "../domain/auth-schemas";
import { useAuthSubmission } from "../hooks/use-auth-submission";
import { useResetPassword } from "../hooks/use-reset-password";
import { useSendResetCode } from "../hooks/use-send-reset-code";

export function ResetConfirmScreen({
  route,
}: StackScreenProps<"ResetConfirm">): ReactNode {
  const { t } = useTranslation("auth");
  const { email } = route.params;
  const showToast = useShowToast();
  const sendResetCode = useSendResetCode();
  const form = useZodForm(buildResetSchema(t), { code: "", password: "" });
  const submission = useAuthSubmission(form, {
    sendRequest: useResetPassword(email),
    refusalField: "code",
  });

  async function resendCode(): Promise<void> {
    const result = await sendResetCode(email);
    showToast({
      message:
        result.status === "failed"
          ? t(`failures.${result.reason}`)
          : t("reset.resent"),
    });
  }

  return (
    <ScrollScreen
      title={t("reset.title")}
      footer={
        <SubmitControls label={t("reset.submit")} submission={submission} />
      }
    >
      <FormIntroduction
        icon={MailCheck}
        title={t("reset.confirmHeading")}
        message={t("reset.confirmMessage", { email })}
      />
      {/* No maxLength: it would truncate a code that is pasted with spaces. */}
      <FormTextField
        form={form}
        name="code"
        nextField="password"
        label={t("fields.code")}
        icon={KeyRound}
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      <NewPasswordField
        form={form}
        name="password"
        label={t("fields.newPassword")}
        onSubmitEditing={submission.submitForm}
      />
      <TextButton label={t("reset.resend")} onPress={resendCode} />
    </ScrollScreen>
  );
}
