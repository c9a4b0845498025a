import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { differenceInYears } from "date-fns/differenceInYears";
import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";

/** Returns the `YYYY-MM-DD` date of `time` in the device's time zone. */
export function toCalendarDate(time: Date): string {
  return formatISO(time, { representation: "date" });
}

/** Returns local noon of a `YYYY-MM-DD` date, because daylight saving can skip midnight. */
export function parseCalendarDate(date: string): Date {
  return parseISO(`${date}T12:00`);
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return differenceInCalendarDays(
    parseCalendarDate(endDate),
    parseCalendarDate(startDate),
  );
}

/** Returns the completed years on `today`. */
export function calculateAge(birthDate: string, today: string): number {
  return differenceInYears(
    parseCalendarDate(today),
    parseCalendarDate(birthDate),
  );
}
