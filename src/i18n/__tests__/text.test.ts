import { compareText, joinDetails, normalizeText } from "../text";

test.each([
  ["Hélène Lefèvre", "helene lefevre"],
  ["JOÃO", "joao"],
  ["D’Ávila", "davila"],
  ["d'avila", "davila"],
  ["D´Avila", "davila"],
  ["  Whole \u00a0 spine ", "whole spine"],
  ["Lebœuf", "leboeuf"],
  ["Łukasz Weiß", "lukasz weiss"],
])("normalizeText turns %j into %j", (text, expected) => {
  expect(normalizeText(text)).toBe(expected);
});

test("compareText ignores case and accents", () => {
  const names = ["Zanetti", "de Luca", "Évora", "Ávila", "Bianchi"];

  expect(names.sort(compareText)).toEqual([
    "Ávila",
    "Bianchi",
    "de Luca",
    "Évora",
    "Zanetti",
  ]);
});

test("joinDetails leaves out parts without text", () => {
  expect(joinDetails(["44 years", null, "", "Dentist"])).toBe(
    "44 years · Dentist",
  );
});
