import Images from "lucide-react-native/icons/images";
import Trash from "lucide-react-native/icons/trash-2";
import UserRound from "lucide-react-native/icons/user-round";
import Users from "lucide-react-native/icons/users";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../../components/button";
import { Card } from "../../../components/card";
import { ConfirmationSheet } from "../../../components/confirmation-sheet";
import { ListCard } from "../../../components/list-card";
import { ScrollScreen } from "../../../components/scroll-screen";
import { SectionHeader } from "../../../components/section-header";
import { useZodForm } from "../../../components/use-zod-form";
import { zDeleteAccountRequest } from "../../../core/api/generated/zod.gen";
import { useAuthActions, useUser } from "../../../core/auth/auth-hooks";
import { PasswordField } from "../../auth/components/credential-fields";
import { FailureBanner } from "../../auth/components/submit-controls";
import { useAuthSubmission } from "../../auth/hooks/use-auth-submission";
import { ExportRow } from "../../privacy/components/export-row";
import { BulletItem } from "../components/bullet-item";

const REMOVED_ITEMS = [
  { key: "records", icon: Users },
  { key: "images", icon: Images },
  { key: "account", icon: UserRound },
] as const;

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation(["account", "auth"]);
  const { email } = useUser();
  const [isConfirming, setIsConfirming] = useState(false);
  const form = useZodForm(zDeleteAccountRequest, { currentPassword: "" });
  const submission = useAuthSubmission(form, {
    sendRequest: useAuthActions().deleteAccount,
    refusalField: "currentPassword",
  });
  const requestConfirmation = form.handleSubmit(() => setIsConfirming(true));

  function confirmDeletion(): void {
    setIsConfirming(false);
    submission.submitForm();
  }

  return (
    <ScrollScreen
      title={t("deletion.title")}
      subtitle={email}
      footer={
        <>
          <FailureBanner submission={submission} />
          <Button
            label={t("deletion.submit")}
            variant="danger"
            icon={Trash}
            isLoading={submission.isPending}
            onPress={requestConfirmation}
          />
        </>
      }
    >
      <SectionHeader
        title={t("deletion.heading")}
        description={t("deletion.description")}
      />
      <Card>
        {REMOVED_ITEMS.map(({ key, icon }) => (
          <BulletItem
            key={key}
            icon={icon}
            tone="danger"
            text={t(`deletion.removed.${key}`)}
          />
        ))}
      </Card>
      <SectionHeader
        title={t("deletion.preparation")}
        description={t("deletion.otherDevices")}
      />
      <ListCard>
        <ExportRow />
      </ListCard>
      <SectionHeader
        title={t("auth:fields.password")}
        description={t("deletion.passwordHint")}
      />
      <PasswordField
        form={form}
        name="currentPassword"
        label={t("auth:fields.password")}
        isLabelHidden
        onSubmitEditing={() => requestConfirmation()}
      />
      {isConfirming && (
        <ConfirmationSheet
          title={t("deletion.confirmTitle")}
          message={t("deletion.confirmMessage", { email })}
          confirmLabel={t("deletion.confirm")}
          isDestructive
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </ScrollScreen>
  );
}
