import KeyRound from "lucide-react-native/icons/key-round";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ScrollScreen } from "../../../components/scroll-screen";
import { TextButton } from "../../../components/text-button";
import { useZodForm } from "../../../components/use-zod-form";
import type { StackScreenProps } from "../../../navigation/route-params";
import { EmailField } from "../components/credential-fields";
import { FormIntroduction } from "../components/form-introduction";
import { SubmitControls } from "../components/submit-controls";
import { resetRequestSchema } from "../domain/auth-schemas";
import { useAuthSubmission } from "../hooks/use-auth-submission";
import { useSendResetCode } from "../hooks/use-send-reset-code";

export function ResetRequestScreen({
  route,
  navigation,
}: StackScreenProps<"ResetRequest">): ReactNode {
  const { t } = useTranslation("auth");
  const sendResetCode = useSendResetCode();
  const form = useZodForm(resetRequestSchema, route.params);

  function openCodeEntry({ email }: { email: string }): void {
    // The user may have gone back while the request was pending.
    if (navigation.isFocused()) navigation.navigate("ResetConfirm", { email });
  }

  const submission = useAuthSubmission(form, {
    sendRequest: ({ email }) => sendResetCode(email),
    refusalField: "email",
    onSuccess: openCodeEntry,
  });

  return (
    <ScrollScreen
      title={t("reset.title")}
      footer={
        <SubmitControls label={t("reset.sendCode")} submission={submission} />
      }
    >
      <FormIntroduction
        icon={KeyRound}
        title={t("reset.requestHeading")}
        message={t("reset.requestMessage")}
      />
      <EmailField
        form={form}
        name="email"
        enterKeyHint="send"
        onSubmitEditing={submission.submitForm}
      />
      <TextButton
        label={t("reset.haveCode")}
        onPress={form.handleSubmit(openCodeEntry)}
      />
    </ScrollScreen>
  );
}
