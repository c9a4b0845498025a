import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Sheet } from "../../../components/sheet";
import { Text } from "../../../components/text";
import { useZodForm } from "../../../components/use-zod-form";
import { useAuthActions, useUser } from "../../../core/auth/auth-hooks";
import { PasswordField } from "../../auth/components/credential-fields";
import { SubmitControls } from "../../auth/components/submit-controls";
import { signInSchema } from "../../auth/domain/auth-schemas";
import { useAuthSubmission } from "../../auth/hooks/use-auth-submission";
import { useLockSetting } from "../hooks/use-lock-setting";

interface DisableLockSheetProps {
  readonly onClose: () => void;
}

/**
 * Authenticates with the account's password. Removing the device passcode
 * deletes the lock's keychain item, after which every system prompt fails.
 */
export function DisableLockSheet({
  onClose,
}: DisableLockSheetProps): ReactNode {
  const { t } = useTranslation(["privacy", "auth"]);
  const { disableLock } = useLockSetting();
  const { email } = useUser();
  const form = useZodForm(signInSchema, { email, password: "" });
  const submission = useAuthSubmission(form, {
    sendRequest: useAuthActions().signIn,
    refusalField: "password",
    async onSuccess() {
      await disableLock();
      onClose();
    },
  });

  return (
    <Sheet title={t("lock.passwordTitle")} onClose={onClose}>
      <Text color="textSecondary">{t("lock.passwordMessage")}</Text>
      <PasswordField
        form={form}
        name="password"
        label={t("auth:fields.password")}
        onSubmitEditing={submission.submitForm}
      />
      <SubmitControls label={t("lock.turnOff")} submission={submission} />
    </Sheet>
  );
}
