import type { ReactNode } from "react";

import { Chip, ChipGroup } from "./chip";

export interface Choice<Value extends string> {
  readonly value: Value;
  readonly label: string;
}

interface RadioChipsProps<Value extends string> {
  /** The accessible name of the group. */
  readonly label: string;
  readonly options: readonly Choice<Value>[];
  readonly value: Value | null;
  readonly onChange: (value: Value) => void;
}

export function RadioChips<Value extends string>({
  label,
  options,
  value,
  onChange,
}: RadioChipsProps<Value>): ReactNode {
  return (
    <ChipGroup role="radiogroup" label={label}>
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipGroup>
  );
}
