import { useState, type ReactElement } from "react";
import { Button, TextInput, View } from "react-native";

import type { DatePickerProps } from "../../src/core/services/device-services";

/** A test types `YYYY-MM-DD` into "Picked date", then presses "Confirm date" or "Cancel date". */
export function FakeDatePicker({
  value,
  maximumDate,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactElement {
  const [date, setDate] = useState(value);
  const allowedDate = maximumDate && date > maximumDate ? maximumDate : date;

  return (
    <View>
      <TextInput aria-label="Picked date" value={date} onChangeText={setDate} />
      <Button title="Confirm date" onPress={() => onConfirm(allowedDate)} />
      <Button title="Cancel date" onPress={() => onCancel()} />
    </View>
  );
}
