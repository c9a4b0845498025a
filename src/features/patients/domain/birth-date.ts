import { isValid } from "date-fns/isValid";

import { parseCalendarDate } from "../../../i18n/calendar-date";
import type { DatePart } from "../../../i18n/formatter";

export const MINIMUM_BIRTH_YEAR = 1900;

const ISO_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const MASKED_DATE_PATTERN = /^\d{1,2}\/\d{1,2}\/\d{4}$/;
const SEPARATOR_PATTERN = /\s*[/.,-]\s*|\s+/g;

type BirthDateResult =
  | { readonly status: "valid"; readonly date: string | null }
  | { readonly status: "incomplete" | "nonexistent" | "future" | "tooEarly" };

/** Writes a `YYYY-MM-DD` date as the field shows it, such as "01/03/1984". */
export function formatBirthDateInput(
  date: string | null,
  partOrder: readonly DatePart[],
): string {
  if (date === null) return "";
  const [year, month, day] = date.split("-");
  const parts = { year, month, day };
  return partOrder.map((part) => parts[part]).join("/");
}

/** A slash is added with the digit after it, so Backspace never stalls on one. */
export function maskBirthDate(
  text: string,
  partOrder: readonly DatePart[],
): string {
  if (ISO_DATE_PATTERN.test(text.trim())) {
    return formatBirthDateInput(text.trim(), partOrder);
  }
  const separatedText = text.trimStart().replace(SEPARATOR_PATTERN, "/");
  // With both slashes present, a correction must not shift digits between the parts.
  if (separatedText.split("/").length >= partOrder.length) {
    return separatedText.replace(/(\d{4})\/$/, "$1");
  }
  return separatedText
    .replace(/^(\d{2})(\d)/, "$1/$2")
    .replace(/^(\d*\/\d{2})(\d)/, "$1/$2");
}

/** `text` is the output of `maskBirthDate`. Empty text is valid and has no date. */
export function parseBirthDate(
  text: string,
  partOrder: readonly DatePart[],
  today: string,
): BirthDateResult {
  if (text === "") return { status: "valid", date: null };
  if (!MASKED_DATE_PATTERN.test(text)) return { status: "incomplete" };

  const values = text.split("/").map((value) => value.padStart(2, "0"));
  const year = values[partOrder.indexOf("year")];
  const month = values[partOrder.indexOf("month")];
  const day = values[partOrder.indexOf("day")];
  const date = `${year}-${month}-${day}`;

  if (!isValid(parseCalendarDate(date))) return { status: "nonexistent" };
  if (Number(year) < MINIMUM_BIRTH_YEAR) return { status: "tooEarly" };
  if (date > today) return { status: "future" };
  return { status: "valid", date };
}
