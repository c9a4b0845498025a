import { useNavigation } from "@react-navigation/native";
import IdCard from "lucide-react-native/icons/id-card";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ListCard } from "../../../components/list-card";
import { ListRow } from "../../../components/list-row";
import { useProfile } from "../../../core/records/record-hooks";
import { joinDetails } from "../../../i18n/text";

/** Shows whose name heads the report, and opens the profile to change it. */
export function ProfileRow(): ReactNode {
  const { t } = useTranslation("report");
  const { navigate } = useNavigation();
  const { name, practiceName } = useProfile();
  const heading = joinDetails([name, practiceName]);

  return (
    <ListCard>
      <ListRow
        icon={IdCard}
        title={t(`customise.profile.${heading ? "title" : "emptyTitle"}`)}
        subtitle={heading || t("customise.profile.emptyMessage")}
        onPress={() => navigate("Profile")}
      />
    </ListCard>
  );
}
