import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../../components/button";
import { ScrollScreen } from "../../../components/scroll-screen";
import { useShowToast } from "../../../components/toast-provider";
import { useDiscardGuard } from "../../../components/use-discard-guard";
import { useZodForm } from "../../../components/use-zod-form";
import {
  useProfile,
  useRecordActions,
} from "../../../core/records/record-hooks";
import type { StackScreenProps } from "../../../navigation/route-params";
import { ProfileFields } from "../components/profile-fields";
import { profileSchema, type ProfileValues } from "../domain/profile";

export function ProfileScreen({
  navigation,
}: StackScreenProps<"Profile">): ReactNode {
  const { t } = useTranslation(["account", "common"]);
  const { saveForm } = useRecordActions();
  const showToast = useShowToast();
  const [{ id, ...loadedValues }] = useState(useProfile());
  const form = useZodForm(profileSchema, loadedValues);
  const { discardSheet, allowExit } = useDiscardGuard(form.formState.isDirty);

  async function saveProfile(values: ProfileValues): Promise<void> {
    const result = await saveForm(
      { collection: "profiles", id },
      { loadedValues, values },
    );
    // `Screen` shows a failed save.
    if (result === "failed") return;
    showToast({ message: t("profile.saved") });
    allowExit();
    navigation.goBack();
  }

  return (
    <ScrollScreen
      title={t("profile.title")}
      footer={
        <Button
          label={t("common:actions.save")}
          onPress={form.handleSubmit(saveProfile)}
        />
      }
    >
      <ProfileFields form={form} />
      {discardSheet}
    </ScrollScreen>
  );
}
