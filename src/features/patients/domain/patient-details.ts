import type { TFunction } from "i18next";

import type { Patient } from "../../../core/records/record-types";
import { calculateAge } from "../../../i18n/calendar-date";
import type { Formatter } from "../../../i18n/formatter";
import { joinDetails } from "../../../i18n/text";

export function describeBirthDate(
  birthDate: string | null,
  t: TFunction<"patients">,
  { formatDate }: Formatter,
): string {
  if (birthDate === null) return t("noBirthDate");
  return t("born", { date: formatDate(birthDate) });
}

/** Returns a line such as "44 years · 12 Jun 1982 · Female · Dentist". */
export function describePatient(
  { birthDate, sex, occupation }: Patient,
  today: string,
  t: TFunction<"patients">,
  { formatDate }: Formatter,
): string {
  return joinDetails([
    birthDate && t("age", { count: calculateAge(birthDate, today) }),
    birthDate ? formatDate(birthDate) : t("noBirthDate"),
    sex && t(`sex.${sex}`),
    occupation,
  ]);
}
