import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CheckboxRow } from "../../../components/checkbox-row";
import { ListCard } from "../../../components/list-card";
import { ScrollScreen } from "../../../components/scroll-screen";
import { Text } from "../../../components/text";
import { useShowToast } from "../../../components/toast-provider";
import { usePreference } from "../../../core/preferences/use-preference";
import { useServices } from "../../../core/services/services-context";
import { type LanguageCode, LANGUAGES } from "../../../i18n/languages";
import { LANGUAGE_OVERRIDE } from "../../../i18n/locale-provider";
import { resolveLocale } from "../../../i18n/resolve-locale";
import { getLanguageName } from "../domain/language-name";

export function LanguageScreen(): ReactNode {
  const { t } = useTranslation(["settings", "common"]);
  const showToast = useShowToast();
  const deviceTags = useServices().deviceLocale.getLanguageTags();
  const deviceLanguage = resolveLocale(deviceTags, null).language;
  const [override, saveOverride] = usePreference(LANGUAGE_OVERRIDE);

  async function selectLanguage(language: LanguageCode | null): Promise<void> {
    if ((await saveOverride(language)) === "failed") {
      showToast({ message: t("common:status.saveFailed") });
    }
  }

  return (
    <ScrollScreen title={t("language.title")}>
      <View role="radiogroup" aria-label={t("language.title")}>
        <ListCard>
          <CheckboxRow
            role="radio"
            label={t("language.followDevice")}
            description={getLanguageName(deviceLanguage)}
            isChecked={override === null}
            onChange={() => selectLanguage(null)}
          />
          {LANGUAGES.map(({ code, nativeName }) => (
            <CheckboxRow
              key={code}
              role="radio"
              label={nativeName}
              aria-label={nativeName}
              isChecked={override === code}
              onChange={() => selectLanguage(code)}
            />
          ))}
        </ListCard>
      </View>
      <Text variant="caption" color="textSecondary">
        {t("language.hint")}
      </Text>
    </ScrollScreen>
  );
}
