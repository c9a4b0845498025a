import UserRoundPlus from "lucide-react-native/icons/user-round-plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ScrollScreen } from "../../../components/scroll-screen";
import { useZodForm } from "../../../components/use-zod-form";
import { useAuthActions } from "../../../core/auth/auth-hooks";
import type { StackScreenProps } from "../../../navigation/route-params";
import { EmailField, NewPasswordField } from "../components/credential-fields";
import { FormIntroduction } from "../components/form-introduction";
import { SubmitControls } from "../components/submit-controls";
import { registerSchema } from "../domain/auth-schemas";
import { useAuthSubmission } from "../hooks/use-auth-submission";

export function RegisterScreen({
  route,
}: StackScreenProps<"Register">): ReactNode {
  const { t } = useTranslation("auth");
  const { email } = route.params;
  const form = useZodForm(registerSchema, { email, password: "" });
  const submission = useAuthSubmission(form, {
    sendRequest: useAuthActions().register,
    refusalField: "email",
  });

  return (
    <ScrollScreen
      title={t("register.title")}
      footer={
        <SubmitControls label={t("register.submit")} submission={submission} />
      }
    >
      <FormIntroduction
        icon={UserRoundPlus}
        title={t("register.heading")}
        message={t("register.message")}
      />
      <EmailField form={form} name="email" nextField="password" />
      <NewPasswordField
        form={form}
        name="password"
        label={t("fields.password")}
        onSubmitEditing={submission.submitForm}
      />
    </ScrollScreen>
  );
}
