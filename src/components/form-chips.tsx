import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import {
  type FieldPath,
  type FieldValues,
  useController,
  type UseFormReturn,
} from "react-hook-form";

import { Chip, ChipGroup } from "./chip";
import { type Choice, RadioChips } from "./radio-chips";
import { Field } from "./field";

interface FormChipsProps<Values extends FieldValues, Output> {
  readonly form: UseFormReturn<Values, unknown, Output>;
  readonly name: FieldPath<Values>;
  readonly label: string;
  readonly options: readonly Choice<string>[];
}

interface FormRadioChipsProps<
  Values extends FieldValues,
  Output,
> extends FormChipsProps<Values, Output> {
  /** Pressing the selected chip sets the field to null. */
  readonly isClearable?: boolean;
}

/** Binds a field that holds one of `options`. */
export function FormRadioChips<Values extends FieldValues, Output>({
  form,
  name,
  label,
  options,
  isClearable = false,
}: FormRadioChipsProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });

  return (
    <Field label={label} error={fieldState.error?.message}>
      <RadioChips<string>
        label={label}
        options={options}
        value={field.value}
        onChange={(value) =>
          field.onChange(isClearable && value === field.value ? null : value)
        }
      />
    </Field>
  );
}

/** Binds a field that holds an array of `options`. */
export function FormCheckboxChips<Values extends FieldValues, Output>({
  form,
  name,
  label,
  options,
}: FormChipsProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });
  const selectedValues: readonly string[] = field.value;

  return (
    <Field label={label} error={fieldState.error?.message}>
      <ChipGroup label={label}>
        {options.map((option) => {
          const isSelected = selectedValues.includes(option.value);
          return (
            <Chip
              key={option.value}
              role="checkbox"
              label={option.label}
              icon={isSelected ? Check : undefined}
              isSelected={isSelected}
              onPress={() =>
                field.onChange(
                  isSelected
                    ? selectedValues.filter((value) => value !== option.value)
                    : [...selectedValues, option.value],
                )
              }
            />
          );
        })}
      </ChipGroup>
    </Field>
  );
}
