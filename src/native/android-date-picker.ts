import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent } from "react";

import type { DatePickerProps } from "../core/services/device-services";
import { parseCalendarDate, toCalendarDate } from "../i18n/calendar-date";

/**
 * Uses the imperative API, because the library's component resets the open
 * dialog whenever a callback prop changes.
 */
export function AndroidDatePicker({
  value,
  maximumDate,
  onConfirm,
  onCancel,
}: DatePickerProps): null {
  const handleConfirm = useEffectEvent(onConfirm);
  const handleCancel = useEffectEvent(onCancel);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: "date",
      value: parseCalendarDate(value),
      maximumDate: maximumDate ? parseCalendarDate(maximumDate) : undefined,
      onValueChange: (_event, date) => handleConfirm(toCalendarDate(date)),
      onDismiss: () => handleCancel(),
      onError: () => handleCancel(),
    });
    return () => {
      // `dismiss` rejects when the activity is gone, and the dialog is gone with it.
      DateTimePickerAndroid.dismiss("date").catch(() => undefined);
    };
  }, [value, maximumDate]);

  return null;
}
