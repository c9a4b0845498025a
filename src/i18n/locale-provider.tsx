import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  use,
  useMemo,
} from "react";
import { I18nextProvider } from "react-i18next";

import type { Preference } from "../core/preferences/preference-store";
import { usePreference } from "../core/preferences/use-preference";
import { useServices } from "../core/services/services-context";
import { createI18n } from "./create-i18n";
import { createFormatter, type Formatter } from "./formatter";
import type { LanguageCode } from "./languages";
import { resolveLocale } from "./resolve-locale";

/** Null follows the device's language. */
export const LANGUAGE_OVERRIDE: Preference<LanguageCode | null> = {
  scope: "device",
  key: "languageOverride",
  defaultValue: null,
};

interface Locale {
  readonly language: LanguageCode;
  readonly languageOverride: LanguageCode | null;
  readonly formatter: Formatter;
}

const LocaleContext = createContext<Locale | null>(null);

export function LocaleProvider({ children }: PropsWithChildren): ReactNode {
  const { deviceLocale } = useServices();
  const [languageOverride] = usePreference(LANGUAGE_OVERRIDE);
  const { language, localeTag } = resolveLocale(
    deviceLocale.getLanguageTags(),
    languageOverride,
  );
  const i18n = useMemo(() => createI18n(language), [language]);
  const locale = useMemo(
    () => ({
      language,
      languageOverride,
      formatter: createFormatter(localeTag, i18n.t),
    }),
    [i18n, language, languageOverride, localeTag],
  );

  return (
    <I18nextProvider i18n={i18n}>
      <LocaleContext value={locale}>{children}</LocaleContext>
    </I18nextProvider>
  );
}

export function useLocale(): Locale {
  const locale = use(LocaleContext);
  if (locale === null) {
    throw new Error("useLocale must be called inside LocaleProvider");
  }
  return locale;
}
