import type { ReactNode } from "react";

import { type Unit, UNIT_SYMBOLS } from "../i18n/decimal";
import { MISSING_VALUE } from "../i18n/formatter";
import { Text } from "./text";
import { TextField, type TextFieldProps } from "./text-field";
import { useInputStyles } from "./use-input-styles";

interface DecimalFieldProps extends TextFieldProps {
  readonly unit: Unit;
}

export function DecimalField({
  unit,
  ...textFieldProps
}: DecimalFieldProps): ReactNode {
  const styles = useInputStyles();

  return (
    <TextField
      placeholder={MISSING_VALUE}
      inputMode="decimal"
      // The iOS decimal pad gets its Done button from this.
      enterKeyHint="done"
      selectTextOnFocus
      style={styles.numericInput}
      trailing={
        <Text variant="section" color="textSecondary">
          {UNIT_SYMBOLS[unit]}
        </Text>
      }
      {...textFieldProps}
    />
  );
}
