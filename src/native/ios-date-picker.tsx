import DateTimePicker from "@react-native-community/datetimepicker";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "../components/button";
import { Sheet } from "../components/sheet";
import type { DatePickerProps } from "../core/services/device-services";
import { parseCalendarDate, toCalendarDate } from "../i18n/calendar-date";
import { useLocale } from "../i18n/locale-provider";
import { useTheme } from "../theme/use-theme";

export function IosDatePicker({
  title,
  value,
  maximumDate,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactNode {
  const { t } = useTranslation();
  const { languageOverride } = useLocale();
  const { colors } = useTheme();
  const [selectedDate, setSelectedDate] = useState(value);

  return (
    <Sheet title={title} onClose={onCancel}>
      <DateTimePicker
        mode="date"
        display="inline"
        value={parseCalendarDate(selectedDate)}
        maximumDate={maximumDate ? parseCalendarDate(maximumDate) : undefined}
        onValueChange={(_event, date) => setSelectedDate(toCalendarDate(date))}
        locale={languageOverride ?? undefined}
        accentColor={colors.primary}
        style={styles.calendar}
      />
      <Button
        label={t("actions.done")}
        onPress={() => onConfirm(selectedDate)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // The calendar has a fixed width of its own.
  calendar: { alignSelf: "center" },
});
