import { execFileSync } from "node:child_process";

import { calculateAge, countDaysBetween } from "../calendar-date";

// A Jest worker cannot change its time zone, so `expression` runs in a child process.
function evaluateInTimeZone(timeZone, expression) {
  const script = `const { parseCalendarDate, toCalendarDate } = require("../calendar-date.ts"); ${expression}`;
  return execFileSync(
    process.execPath,
    ["--require", "tsx/cjs", "--print", script],
    {
      cwd: __dirname,
      env: { ...process.env, TZ: timeZone },
      encoding: "utf8",
    },
  ).trim();
}

test.each(["America/Sao_Paulo", "Pacific/Auckland"])(
  "a calendar date keeps its day in %s",
  (timeZone) => {
    const date = evaluateInTimeZone(
      timeZone,
      'parseCalendarDate("1984-03-01").toDateString()',
    );

    expect(date).toBe("Thu Mar 01 1984");
  },
);

test("21:30 on 9 January in Buenos Aires is dated 9 January", () => {
  const date = evaluateInTimeZone(
    "America/Argentina/Buenos_Aires",
    'toCalendarDate(new Date("2027-01-10T00:30:00Z"))',
  );

  expect(date).toBe("2027-01-09");
});

test.each([
  ["1982-06-12", "2027-06-11", 44],
  ["1982-06-12", "2027-06-12", 45],
  ["2004-02-29", "2027-02-28", 22],
  ["2004-02-29", "2027-03-01", 23],
])(
  "a person born on %s is, on %s, %d years old",
  (birthDate, today, expected) => {
    expect(calculateAge(birthDate, today)).toBe(expected);
  },
);

test("days are counted across the end of a year", () => {
  expect(countDaysBetween("2026-12-18", "2027-01-09")).toBe(22);
});
