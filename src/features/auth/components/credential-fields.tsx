import Lock from "lucide-react-native/icons/lock";
import Mail from "lucide-react-native/icons/mail";
import type { ComponentProps, ReactNode } from "react";
import { type FieldValues, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormTextField } from "../../../components/form-text-field";
import { registerSchema } from "../domain/auth-schemas";

type FormFieldProps<Values extends FieldValues, Output> = ComponentProps<
  typeof FormTextField<Values, Output>
>;

export function EmailField<Values extends FieldValues, Output>(
  props: Omit<FormFieldProps<Values, Output>, "label">,
): ReactNode {
  const { t } = useTranslation("auth");

  return (
    <FormTextField
      {...props}
      label={t("fields.email")}
      icon={Mail}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      // iOS pairs a saved password with the field of this type.
      textContentType="username"
    />
  );
}

export function PasswordField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output>,
): ReactNode {
  return (
    <FormTextField
      autoComplete="current-password"
      {...props}
      icon={Lock}
      secureTextEntry
      enterKeyHint={props.nextField ? "next" : "go"}
    />
  );
}

export function NewPasswordField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output>,
): ReactNode {
  const { t } = useTranslation("auth");
  const { minLength, maxLength } = registerSchema.shape.password;
  const { form, name } = props;
  const formState = useFormState({ control: form.control, name });
  const { invalid } = form.getFieldState(name, formState);
  const hint = t("fields.passwordHint", { minimum: Number(minLength) });

  return (
    <PasswordField
      {...props}
      autoComplete="new-password"
      // The error states the same limit.
      hint={invalid ? undefined : hint}
      characterLimit={maxLength ?? undefined}
    />
  );
}
