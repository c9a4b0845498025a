import { createI18n } from "../create-i18n";
import { createFormatter } from "../formatter";

function buildFormatter(localeTag = "en-GB") {
  return createFormatter(localeTag, createI18n("en").t);
}

describe("dates", () => {
  test.each([
    ["en-GB", "9 Jan 2027"],
    ["en-AU", "9 Jan 2027"],
    ["en-US", "Jan 9, 2027"],
    ["it-IT", "9 gen 2027"],
    ["fr-FR", "9 janv. 2027"],
    ["es-AR", "9 ene 2027"],
    ["pt-BR", "9 jan 2027"],
  ])("a date in %s reads %s", (localeTag, expected) => {
    expect(buildFormatter(localeTag).formatDate("2027-01-09")).toBe(expected);
  });

  test.each([
    ["en-GB", "21 Nov"],
    ["en-US", "Nov 21"],
  ])("a short date in %s reads %s", (localeTag, expected) => {
    expect(buildFormatter(localeTag).formatShortDate("2026-11-21")).toBe(
      expected,
    );
  });

  test.each([
    ["2027-01-09", "Today"],
    ["2027-01-08", "Yesterday"],
    ["2027-01-05", "5 Jan"],
    ["2027-01-10", "10 Jan"],
    ["2026-12-18", "18 Dec 2026"],
  ])("on 9 January 2027, %s reads %s", (date, expected) => {
    expect(buildFormatter().formatRelativeDate(date, "2027-01-09")).toBe(
      expected,
    );
  });

  test("a timestamp shows the device's local time", () => {
    const timestamp = new Date(2027, 0, 9, 21, 30).toISOString();

    expect(buildFormatter().formatTimestamp(timestamp)).toBe(
      "9 Jan 2027, 21:30",
    );
  });

  test.each([
    ["en-GB", ["day", "month", "year"]],
    ["pt-BR", ["day", "month", "year"]],
    ["en-US", ["month", "day", "year"]],
  ])("%s orders date parts as %j", (localeTag, expected) => {
    expect(buildFormatter(localeTag).datePartOrder).toEqual(expected);
  });
});

describe("numbers", () => {
  test.each([
    [75, "75.0%"],
    [-33.333, "-33.3%"],
    [1.25, "1.3%"],
    [-1.25, "-1.3%"],
    [-0.04, "0.0%"],
  ])("the percentage %d reads %s", (percent, expected) => {
    expect(buildFormatter().formatPercent(percent)).toBe(expected);
  });

  test.each([
    ["en-GB", 60, "60°"],
    ["en-GB", 62.5, "62.5°"],
    ["it-IT", 62.5, "62,5°"],
  ])("in %s, %d degrees read %s", (localeTag, degrees, expected) => {
    expect(buildFormatter(localeTag).formatDegrees(degrees)).toBe(expected);
  });

  test("a length carries its unit", () => {
    expect(buildFormatter().formatMillimetres(12)).toBe("12 mm");
  });

  test("a missing value is a dash", () => {
    expect(buildFormatter().formatDegrees(null)).toBe("–");
  });

  test("zero is not a missing value", () => {
    expect(buildFormatter().formatDecimal(0)).toBe("0");
  });
});
