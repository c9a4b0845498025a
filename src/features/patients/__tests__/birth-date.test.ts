import {
  formatBirthDateInput,
  maskBirthDate,
  parseBirthDate,
} from "../domain/birth-date";

const DAY_FIRST = ["day", "month", "year"] as const;
const MONTH_FIRST = ["month", "day", "year"] as const;
const TODAY = "2027-01-09";

describe("maskBirthDate", () => {
  test.each([
    ["01031984", "01/03/1984"],
    ["01/03/1984", "01/03/1984"],
    ["1.3.1984", "1/3/1984"],
    ["1 3 1984", "1/3/1984"],
    ["0103", "01/03"],
  ])("typing %j gives %j", (keys, expectedText) => {
    const text = [...keys].reduce(
      (typedText, key) => maskBirthDate(typedText + key, DAY_FIRST),
      "",
    );

    expect(text).toBe(expectedText);
  });

  test.each([
    ["1/3/1984", "1/3/1984"],
    ["01031984", "01/03/1984"],
    [" 1. 3. 1984 ", "1/3/1984"],
    ["01-03-1984", "01/03/1984"],
    ["1984-03-01", "01/03/1984"],
  ])("pasting %j gives %j", (pastedText, expectedText) => {
    expect(maskBirthDate(pastedText, DAY_FIRST)).toBe(expectedText);
  });

  test("deleting a trailing slash does not restore it", () => {
    expect(maskBirthDate("01", DAY_FIRST)).toBe("01");
  });

  test("deleting the month leaves the year in place", () => {
    expect(maskBirthDate("01//1984", DAY_FIRST)).toBe("01//1984");
  });
});

describe("parseBirthDate", () => {
  test.each([
    ["1/3/1984", "1984-03-01"],
    ["29/02/2000", "2000-02-29"],
    ["09/01/2027", "2027-01-09"],
    ["", null],
  ])("%j is %j", (text, date) => {
    expect(parseBirthDate(text, DAY_FIRST, TODAY)).toEqual({
      status: "valid",
      date,
    });
  });

  test("a month-first locale reads the month first", () => {
    expect(parseBirthDate("1/3/1984", MONTH_FIRST, TODAY)).toEqual({
      status: "valid",
      date: "1984-01-03",
    });
  });

  test.each([
    ["31/02/1990", "nonexistent"],
    ["29/02/1900", "nonexistent"],
    ["01/13/1990", "nonexistent"],
    ["00/01/1990", "nonexistent"],
    ["01/00/1990", "nonexistent"],
    ["10/01/2027", "future"],
    ["01/03/1084", "tooEarly"],
    ["01/03/84", "incomplete"],
    ["01/03", "incomplete"],
    ["01/03/19845", "incomplete"],
    ["1/March/1984", "incomplete"],
  ])("%j is refused as %s", (text, status) => {
    expect(parseBirthDate(text, DAY_FIRST, TODAY)).toEqual({ status });
  });
});

test("a stored date shows in the locale's order", () => {
  expect(formatBirthDateInput("1984-03-01", MONTH_FIRST)).toBe("03/01/1984");
});
