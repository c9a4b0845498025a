import { resolveLocale } from "../resolve-locale";

test("the device's region formats dates and numbers", () => {
  expect(resolveLocale(["en-US"], null)).toEqual({
    language: "en",
    localeTag: "en-US",
  });
});

test("an unsupported first language gives way to the next one", () => {
  expect(resolveLocale(["de-DE", "en-AU"], null)).toEqual({
    language: "en",
    localeTag: "en-AU",
  });
});

test("a device without a supported language gets British English", () => {
  expect(resolveLocale(["de-DE"], null)).toEqual({
    language: "en",
    localeTag: "en-GB",
  });
});

test("the override takes precedence over the device's language", () => {
  expect(resolveLocale(["it-IT"], "en")).toEqual({
    language: "en",
    localeTag: "en-GB",
  });
});

test.each([
  ["es-MX", "es"],
  ["pt-PT", "pt-BR"],
])("%s gets the %s texts and keeps its own formats", (localeTag, language) => {
  expect(resolveLocale([localeTag], null)).toEqual({ language, localeTag });
});
