import Mail from "lucide-react-native/icons/mail";
import Phone from "lucide-react-native/icons/phone";
import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { FormTextField } from "../../../components/form-text-field";
import { SectionHeader } from "../../../components/section-header";
import { zProfile } from "../../../core/api/generated/zod.gen";
import type { ProfileField, ProfileValues } from "../domain/profile";

type FormFieldProps = ComponentProps<
  typeof FormTextField<ProfileValues, ProfileValues>
>;

export function ProfileFields({
  form,
}: Pick<FormFieldProps, "form">): ReactNode {
  const { t } = useTranslation("account");

  function getFieldProps(name: ProfileField): FormFieldProps {
    return {
      form,
      name,
      label: t(`profile.fields.${name}`),
      characterLimit: zProfile.shape[name].maxLength ?? undefined,
    };
  }

  return (
    <>
      <SectionHeader
        title={t("profile.identity")}
        description={t("profile.description")}
      />
      <FormTextField
        {...getFieldProps("name")}
        nextField="practiceName"
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormTextField
        {...getFieldProps("practiceName")}
        nextField="registrationNumber"
        autoComplete="organization"
        autoCapitalize="words"
      />
      <FormTextField
        {...getFieldProps("registrationNumber")}
        nextField="phone"
        autoComplete="off"
        autoCorrect={false}
      />
      <SectionHeader title={t("profile.contact")} />
      <FormTextField
        {...getFieldProps("phone")}
        nextField="email"
        icon={Phone}
        inputMode="tel"
        autoComplete="tel"
      />
      <FormTextField
        {...getFieldProps("email")}
        nextField="address"
        icon={Mail}
        hint={t("profile.emailHint")}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextField
        {...getFieldProps("address")}
        multiline
        autoComplete="street-address"
      />
    </>
  );
}
