import { createI18n } from "../create-i18n";
import { LANGUAGES } from "../languages";
import { en } from "../locales/en";
import { fr } from "../locales/fr";
import { normalizeText } from "../text";

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;

/** Returns the texts by their dotted keys. */
function flattenTexts(resources, prefix = ""): Record<string, string> {
  return Object.assign(
    {},
    ...Object.entries(resources).map(([key, value]) =>
      typeof value === "string"
        ? { [prefix + key]: value }
        : flattenTexts(value, `${prefix}${key}.`),
    ),
  );
}

function removePluralSuffix(key) {
  return key.replace(PLURAL_SUFFIX_PATTERN, "");
}

function listBaseKeys(texts) {
  return [...new Set(Object.keys(texts).map(removePluralSuffix))].sort();
}

function listVariables(text) {
  return (text.match(/{{.*?}}/g) ?? []).sort();
}

const englishTexts = flattenTexts(en);
const pluralBaseKeys = Object.keys(englishTexts)
  .filter((key) => key.endsWith("_other"))
  .map(removePluralSuffix);

describe.each(LANGUAGES.filter(({ code }) => code !== "en"))(
  "$code compared with English",
  ({ loadResources }) => {
    const texts = flattenTexts(loadResources());

    test("no key is missing or extra", () => {
      expect(listBaseKeys(texts)).toEqual(listBaseKeys(englishTexts));
    });

    test("each text has the same interpolation variables and formats", () => {
      const differingKeys = Object.keys(texts).filter((key) => {
        const englishText = englishTexts[key.replace(/_many$/, "_other")] ?? "";
        return (
          listVariables(texts[key]).join() !== listVariables(englishText).join()
        );
      });

      expect(differingKeys).toEqual([]);
    });
  },
);

describe.each(LANGUAGES)("$code", ({ code, loadResources }) => {
  const resources = loadResources();
  const texts = flattenTexts(resources);
  const standardNames = Object.values(resources.lists.standard.names);

  test("each plural has exactly the language's CLDR forms", () => {
    const { pluralCategories } = new Intl.PluralRules(code).resolvedOptions();
    const expectedKeys = pluralBaseKeys.flatMap((key) =>
      pluralCategories.map((category) => `${key}_${category}`),
    );

    const pluralKeys = Object.keys(texts).filter((key) =>
      PLURAL_SUFFIX_PATTERN.test(key),
    );

    expect(pluralKeys.sort()).toEqual(expectedKeys.sort());
  });

  test("no text is blank", () => {
    expect(Object.keys(texts).filter((key) => !texts[key].trim())).toEqual([]);
  });

  test("standard list names are unique, ignoring case and accents", () => {
    const names = standardNames.map(normalizeText);

    expect(names).toEqual([...new Set(names)]);
  });

  test("standard list names have at most 60 characters", () => {
    expect(standardNames.filter((name) => name.length > 60)).toEqual([]);
  });

  test("each side is one word, so a joint label can be split", () => {
    expect(resources.rebalancing.joint.sides).toEqual({
      left: expect.stringMatching(/^[^\s,]+$/),
      right: expect.stringMatching(/^[^\s,]+$/),
    });
  });

  test("the short step names fit their table columns", () => {
    const longNames = Object.entries(resources.gpr.shortSteps).filter(
      ([step, name]) => name.length > (step === "interview" ? 9 : 6),
    );

    expect(longNames).toEqual([]);
  });

  test("an i18next instance loads no other language", () => {
    expect(Object.keys(createI18n(code).store.data)).toEqual([code]);
  });
});

test("French has no-break spaces before two-part punctuation and inside guillemets", () => {
  const invalidTexts = Object.values(flattenTexts(fr)).filter((text) =>
    /[^\u00a0][:;?!»]|«[^\u00a0]/.test(text),
  );

  expect(invalidTexts).toEqual([]);
});
