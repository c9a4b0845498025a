import { parseDecimal, roundToOneDecimal } from "../decimal";

const ANGLE_RULE = { unit: "degrees", maximum: 180 };

describe("parseDecimal", () => {
  test.each([
    ["62,5", 62.5],
    ["62.5", 62.5],
    [" 62.5° ", 62.5],
    ["62,5 º", 62.5],
    ["62,", 62],
    [",5", 0.5],
    ["62.55", 62.6],
    ["0", 0],
    ["180", 180],
    ["", null],
    ["  ", null],
  ])("reads %j as %p", (text, value) => {
    expect(parseDecimal(text, ANGLE_RULE)).toEqual({ status: "valid", value });
  });

  test.each([
    "6o",
    "6 2",
    "1,2.3",
    "1e2",
    "0x10",
    ".",
    "°",
    "12 mm",
    "Infinity",
  ])("refuses %j as malformed", (text) => {
    expect(parseDecimal(text, ANGLE_RULE)).toEqual({ status: "malformed" });
  });

  test.each(["181", "180,1", "-1"])("refuses %j as out of range", (text) => {
    expect(parseDecimal(text, ANGLE_RULE)).toEqual({ status: "out-of-range" });
  });

  test("accepts the unit of a length in any letter case", () => {
    expect(
      parseDecimal("12 MM", { unit: "millimetres", maximum: 150 }),
    ).toEqual({ status: "valid", value: 12 });
  });
});

describe("roundToOneDecimal", () => {
  test.each([
    [1.25, 1.3],
    [-1.25, -1.3],
    [((40.3 - 40) / 40) * 100, 0.8],
    [-0.01, 0],
  ])("rounds %d to %d", (value, expected) => {
    expect(roundToOneDecimal(value)).toBe(expected);
  });
});
