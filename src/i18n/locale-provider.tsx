import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  use,
  useEffect,
  useMemo,
  useState,
} from "react";
import { I18nextProvider } from "react-i18next";

import { useServices } from "../core/services/services-context";
import { createI18n } from "./create-i18n";
import { createFormatter, type Formatter } from "./formatter";
import {
  readLanguageOverride,
  writeLanguageOverride,
} from "./language-override-storage";
import type { LanguageCode } from "./languages";
import { resolveLocale } from "./resolve-locale";

interface Locale {
  readonly language: LanguageCode;
  readonly formatter: Formatter;
  /** Null while the app follows the device's language. */
  readonly languageOverride: LanguageCode | null;
  /** Rejects, and keeps the current language, when the choice cannot be stored. */
  saveLanguageOverride(language: LanguageCode | null): Promise<void>;
}

const LocaleContext = createContext<Locale | null>(null);

interface LocaleProviderProps extends PropsWithChildren {
  /** Rendered until the stored language is known. It cannot use translations. */
  readonly fallback: ReactNode;
}

export function LocaleProvider({
  fallback,
  children,
}: LocaleProviderProps): ReactNode {
  const { deviceLocale, keyValueStorage } = useServices();
  const [storedOverride, setStoredOverride] = useState<LanguageCode | null>();

  useEffect(() => {
    void readLanguageOverride(keyValueStorage).then(setStoredOverride);
  }, [keyValueStorage]);

  const languageOverride = storedOverride ?? null;
  const { language, localeTag } = resolveLocale(
    deviceLocale.getLanguageTags(),
    languageOverride,
  );
  const i18n = useMemo(() => createI18n(language), [language]);
  const locale = useMemo<Locale>(
    () => ({
      language,
      formatter: createFormatter(localeTag, i18n.t),
      languageOverride,
      async saveLanguageOverride(nextOverride) {
        await writeLanguageOverride(keyValueStorage, nextOverride);
        setStoredOverride(nextOverride);
      },
    }),
    [i18n, keyValueStorage, language, languageOverride, localeTag],
  );

  if (storedOverride === undefined) return fallback;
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
