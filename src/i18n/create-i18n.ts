// Hermes has no Intl.PluralRules.
import "intl-pluralrules";

import { createInstance, type i18n } from "i18next";

import { type LanguageCode, LANGUAGES } from "./languages";

export function createI18n(language: LanguageCode): i18n {
  const instance = createInstance();
  // With bundled resources, `init` finishes before it returns.
  void instance.init({
    lng: language,
    // The type of `LANGUAGES` requires every key in every language.
    fallbackLng: false,
    defaultNS: "common",
    resources: Object.fromEntries(
      LANGUAGES.filter(({ code }) => code === language).map(
        ({ code, loadResources }) => [code, loadResources()],
      ),
    ),
    initAsync: false,
    // React Native renders plain text. HTML builders escape the translated string.
    interpolation: { escapeValue: false },
  });
  return instance;
}
