import { getPrimarySubtag } from "./language-tag";
import { type LanguageCode, LANGUAGES } from "./languages";

interface ResolvedLocale {
  readonly language: LanguageCode;
  /** Formats dates and numbers. Its language is always `language`, so month names match the text. */
  readonly localeTag: string;
}

function hasSameLanguage(firstTag: string, secondTag: string): boolean {
  return getPrimarySubtag(firstTag) === getPrimarySubtag(secondTag);
}

export function resolveLocale(
  deviceTags: readonly string[],
  languageOverride: LanguageCode | null,
): ResolvedLocale {
  const preferredTags = languageOverride ? [languageOverride] : deviceTags;
  const [language = LANGUAGES[0]] = preferredTags.flatMap((tag) =>
    LANGUAGES.filter(({ code }) => hasSameLanguage(code, tag)),
  );

  return {
    language: language.code,
    localeTag:
      deviceTags.find((tag) => hasSameLanguage(tag, language.code)) ??
      language.defaultLocaleTag,
  };
}
