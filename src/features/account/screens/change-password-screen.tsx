import KeyRound from "lucide-react-native/icons/key-round";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ScrollScreen } from "../../../components/scroll-screen";
import { useShowToast } from "../../../components/toast-provider";
import { useZodForm } from "../../../components/use-zod-form";
import { zChangePasswordRequest } from "../../../core/api/generated/zod.gen";
import { useAuthActions } from "../../../core/auth/auth-hooks";
import type { StackScreenProps } from "../../../navigation/route-params";
import {
  NewPasswordField,
  PasswordField,
} from "../../auth/components/credential-fields";
import { FormIntroduction } from "../../auth/components/form-introduction";
import { SubmitControls } from "../../auth/components/submit-controls";
import { useAuthSubmission } from "../../auth/hooks/use-auth-submission";

export function ChangePasswordScreen({
  navigation,
}: StackScreenProps<"ChangePassword">): ReactNode {
  const { t } = useTranslation(["account", "auth"]);
  const showToast = useShowToast();
  const form = useZodForm(zChangePasswordRequest, {
    currentPassword: "",
    newPassword: "",
  });
  const submission = useAuthSubmission(form, {
    sendRequest: useAuthActions().changePassword,
    refusalField: "currentPassword",
    onSuccess() {
      showToast({ message: t("changePassword.changed") });
      // The user may have gone back while the request was pending.
      if (navigation.isFocused()) navigation.goBack();
    },
  });

  return (
    <ScrollScreen
      title={t("changePassword.title")}
      footer={
        <SubmitControls
          label={t("changePassword.submit")}
          submission={submission}
        />
      }
    >
      <FormIntroduction
        icon={KeyRound}
        title={t("changePassword.heading")}
        message={t("changePassword.message")}
      />
      <PasswordField
        form={form}
        name="currentPassword"
        nextField="newPassword"
        label={t("auth:fields.currentPassword")}
      />
      <NewPasswordField
        form={form}
        name="newPassword"
        label={t("auth:fields.newPassword")}
        onSubmitEditing={submission.submitForm}
      />
    </ScrollScreen>
  );
}
