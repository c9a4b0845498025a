import type { ReactNode } from "react";
import {
  type FieldPath,
  type FieldValues,
  useController,
  type UseFormReturn,
} from "react-hook-form";

import { TextField, type TextFieldProps } from "./text-field";

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  "value" | "error" | "onChangeText" | "onBlur" | "ref"
> {
  readonly form: UseFormReturn<Values, unknown, Output>;
  readonly name: FieldPath<Values>;
  /** The field that the keyboard's Next key focuses. */
  readonly nextField?: FieldPath<Values>;
}

export function FormTextField<Values extends FieldValues, Output>({
  form,
  name,
  nextField,
  ...textFieldProps
}: FormTextFieldProps<Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control: form.control, name });

  return (
    <TextField
      {...(nextField && {
        enterKeyHint: "next",
        submitBehavior: "submit",
        onSubmitEditing: () => form.setFocus(nextField),
      })}
      {...textFieldProps}
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  );
}
