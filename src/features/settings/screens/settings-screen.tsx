import KeyRound from "lucide-react-native/icons/key-round";
import Languages from "lucide-react-native/icons/languages";
import Trash from "lucide-react-native/icons/trash-2";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ListCard } from "../../../components/list-card";
import { ListRow } from "../../../components/list-row";
import { ScrollScreen } from "../../../components/scroll-screen";
import { SectionHeader } from "../../../components/section-header";
import { useLocale } from "../../../i18n/locale-provider";
import type { TabScreenProps } from "../../../navigation/route-params";
import { ProfileCard } from "../../account/components/profile-card";
import { SignOutRow } from "../../account/components/sign-out-row";
import { AppLockRow } from "../../privacy/components/app-lock-row";
import { ExportRow } from "../../privacy/components/export-row";
import { SyncStatusRow } from "../../review/components/sync-status-row";
import { AppVersion } from "../components/app-version";
import { ListsSection } from "../components/lists-section";
import { getLanguageName } from "../domain/language-name";

export function SettingsScreen({
  navigation,
}: TabScreenProps<"Settings">): ReactNode {
  const { t } = useTranslation(["settings", "account", "common"]);
  const { language } = useLocale();

  return (
    <ScrollScreen title={t("common:tabs.Settings")}>
      <ProfileCard />
      <ListsSection />
      <SectionHeader title={t("sections.device")} />
      <ListCard>
        <SyncStatusRow />
        <AppLockRow />
        <ListRow
          icon={Languages}
          title={t("language.title")}
          trailing={getLanguageName(language)}
          onPress={() => navigation.navigate("Language")}
        />
      </ListCard>
      <SectionHeader title={t("sections.account")} />
      <ListCard>
        <ExportRow />
        <ListRow
          icon={KeyRound}
          title={t("account:changePassword.title")}
          onPress={() => navigation.navigate("ChangePassword")}
        />
        <SignOutRow />
      </ListCard>
      <ListCard>
        <ListRow
          icon={Trash}
          title={t("account:deletion.title")}
          isDestructive
          onPress={() => navigation.navigate("DeleteAccount")}
        />
      </ListCard>
      <AppVersion />
    </ScrollScreen>
  );
}
