import { type LanguageCode, LANGUAGES } from "../../../i18n/languages";

export function getLanguageName(language: LanguageCode): string | undefined {
  return LANGUAGES.find(({ code }) => code === language)?.nativeName;
}
