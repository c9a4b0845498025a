import type { Locale } from "date-fns";
import { format } from "date-fns/format";
import { enGB } from "date-fns/locale/en-GB";
import { enUS } from "date-fns/locale/en-US";
import { es } from "date-fns/locale/es";
import { fr } from "date-fns/locale/fr";
import { it } from "date-fns/locale/it";
import { ptBR } from "date-fns/locale/pt-BR";
import type { TFunction } from "i18next";

import { countDaysBetween, parseCalendarDate } from "./calendar-date";
import { roundToOneDecimal, UNIT_SYMBOLS } from "./decimal";
import { getPrimarySubtag } from "./language-tag";

/** Shown for a value that was not recorded. */
export const MISSING_VALUE = "–";

const DATE_LOCALES: Readonly<Record<string, Locale>> = {
  "en-US": enUS,
  es,
  fr,
  it,
  pt: ptBR,
};

export type DatePart = "day" | "month" | "year";

/** `date` and `today` are `YYYY-MM-DD`. The examples are for en-GB. */
interface DateFormatter {
  readonly datePartOrder: readonly [DatePart, DatePart, DatePart];
  /** "9 Jan 2027" */
  formatDate(date: string): string;
  /** "9 Jan" */
  formatShortDate(date: string): string;
  /** "Today", "Yesterday", "5 Jan" within the year of `today`, else "18 Dec 2026" */
  formatRelativeDate(date: string, today: string): string;
  /** "9 Jan 2027, 14:05" for an ISO 8601 `timestamp`, in the device's time zone */
  formatTimestamp(timestamp: string): string;
}

/** Each function rounds to one decimal, and returns `MISSING_VALUE` for null. */
interface NumberFormatter {
  /** "62.5", "60" or "2,000" */
  formatDecimal(value: number | null): string;
  /** "75.0%" for 75 */
  formatPercent(percent: number | null): string;
  /** "62.5°" */
  formatDegrees(degrees: number | null): string;
  /** "60.0°", for a live reading whose length should not vary */
  formatFixedDegrees(degrees: number | null): string;
  /** "12 mm" */
  formatMillimetres(millimetres: number | null): string;
}

export type Formatter = DateFormatter & NumberFormatter;

function createDateFormatter(localeTag: string, t: TFunction): DateFormatter {
  const locale =
    DATE_LOCALES[localeTag] ??
    DATE_LOCALES[getPrimarySubtag(localeTag)] ??
    enGB;
  const isMonthFirst = locale === enUS;

  function formatDate(date: string): string {
    return format(parseCalendarDate(date), "PP", { locale });
  }

  function formatShortDate(date: string): string {
    const pattern = isMonthFirst ? "MMM d" : "d MMM";
    return format(parseCalendarDate(date), pattern, { locale });
  }

  return {
    datePartOrder: isMonthFirst
      ? ["month", "day", "year"]
      : ["day", "month", "year"],
    formatDate,
    formatShortDate,
    formatRelativeDate(date, today) {
      if (date === today) return t("dates.today");
      if (countDaysBetween(date, today) === 1) return t("dates.yesterday");
      const isSameYear = date.slice(0, 4) === today.slice(0, 4);
      return isSameYear ? formatShortDate(date) : formatDate(date);
    },
    formatTimestamp: (timestamp) => format(timestamp, "PPp", { locale }),
  };
}

function createValueFormatter(
  formatValue: (roundedValue: number) => string,
): (value: number | null) => string {
  return (value) =>
    value === null ? MISSING_VALUE : formatValue(roundToOneDecimal(value));
}

function createNumberFormatter(localeTag: string): NumberFormatter {
  const decimalFormat = new Intl.NumberFormat(localeTag);
  const fixedFormat = new Intl.NumberFormat(localeTag, {
    minimumFractionDigits: 1,
  });
  const percentFormat = new Intl.NumberFormat(localeTag, {
    style: "percent",
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });

  return {
    formatDecimal: createValueFormatter((value) => decimalFormat.format(value)),
    formatPercent: createValueFormatter((value) =>
      percentFormat.format(value / 100),
    ),
    formatDegrees: createValueFormatter(
      (value) => `${decimalFormat.format(value)}${UNIT_SYMBOLS.degrees}`,
    ),
    formatFixedDegrees: createValueFormatter(
      (value) => `${fixedFormat.format(value)}${UNIT_SYMBOLS.degrees}`,
    ),
    formatMillimetres: createValueFormatter(
      (value) => `${decimalFormat.format(value)} ${UNIT_SYMBOLS.millimetres}`,
    ),
  };
}

export function createFormatter(localeTag: string, t: TFunction): Formatter {
  return {
    ...createDateFormatter(localeTag, t),
    ...createNumberFormatter(localeTag),
  };
}
