import { useNavigation } from "@react-navigation/native";
import ImageOff from "lucide-react-native/icons/image-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "../../../components/empty-state";
import { Screen, type ScreenProps } from "../../../components/screen";

/** Replaces the screen of an image that another device deleted. */
export function DeletedImageScreen({
  title,
}: Pick<ScreenProps, "title">): ReactNode {
  const { t } = useTranslation("images");
  const navigation = useNavigation();

  return (
    <Screen title={title}>
      <EmptyState
        icon={ImageOff}
        title={t("deleted.title")}
        message={t("deleted.message")}
        action={{
          label: t("deleted.action"),
          onPress: () => navigation.goBack(),
        }}
      />
    </Screen>
  );
}
