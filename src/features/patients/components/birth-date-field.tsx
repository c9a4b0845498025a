import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { TextField } from "../../../components/text-field";
import { calculateAge } from "../../../i18n/calendar-date";
import { joinDetails } from "../../../i18n/text";
import { useFormatter } from "../../../i18n/use-formatter";
import { maskBirthDate, parseBirthDate } from "../domain/birth-date";
import { formatDatePattern } from "../domain/patient-form";
import type { PatientCardForm } from "../hooks/use-patient-card-form";

interface BirthDateFieldProps {
  readonly form: PatientCardForm;
  readonly today: string;
  readonly onSubmitEditing: () => void;
}

export function BirthDateField({
  form,
  today,
  onSubmitEditing,
}: BirthDateFieldProps): ReactNode {
  const { t } = useTranslation("patients");
  const { datePartOrder, formatDate } = useFormatter();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control: form.control, name: "birthDate" });

  // The month's name and the age expose a swapped day and month, or a wrong year.
  const result = parseBirthDate(value, datePartOrder, today);
  const hint =
    result.status === "valid" && result.date !== null
      ? joinDetails([
          formatDate(result.date),
          t("age", { count: calculateAge(result.date, today) }),
        ])
      : undefined;

  return (
    <TextField
      ref={ref}
      label={t("fields.birthDate")}
      placeholder={formatDatePattern(datePartOrder, t)}
      value={value}
      hint={hint}
      error={fieldState.error?.message}
      inputMode="numeric"
      autoComplete="off"
      enterKeyHint="next"
      submitBehavior="submit"
      onChangeText={(text) => onChange(maskBirthDate(text, datePartOrder))}
      onBlur={onBlur}
      onSubmitEditing={onSubmitEditing}
    />
  );
}
