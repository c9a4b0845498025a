import CalendarDays from "lucide-react-native/icons/calendar-days";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { type ReactNode, useState } from "react";
import { Keyboard } from "react-native";

import { useServices } from "../core/services/services-context";
import { useFormatter } from "../i18n/use-formatter";
import { Field, type FieldProps } from "./field";
import { Icon } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";
import { useInputStyles } from "./use-input-styles";

/** Dates are `YYYY-MM-DD`. */
interface DateFieldProps extends FieldProps {
  readonly value: string;
  readonly maximumDate?: string;
  readonly onChange: (date: string) => void;
}

export function DateField({
  value,
  maximumDate,
  onChange,
  ...fieldProps
}: DateFieldProps): ReactNode {
  const { DatePicker } = useServices();
  const { formatDate } = useFormatter();
  const styles = useInputStyles();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={fieldProps.label}
        aria-valuetext={formatDate(value)}
        onPress={() => {
          Keyboard.dismiss();
          setIsPickerOpen(true);
        }}
        style={[styles.box, Boolean(fieldProps.error) && styles.invalidBox]}
      >
        <Icon icon={CalendarDays} />
        <Text style={styles.valueText}>{formatDate(value)}</Text>
        <Icon icon={ChevronDown} />
      </Touchable>
      {isPickerOpen && (
        <DatePicker
          title={fieldProps.label}
          value={value}
          maximumDate={maximumDate}
          onConfirm={(date) => {
            setIsPickerOpen(false);
            onChange(date);
          }}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}
