import { useNavigation } from "@react-navigation/native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { StyleProp, ViewStyle } from "react-native";

import { Banner } from "../../../components/banner";
import { useReviewItems } from "../../../core/review/review-hooks";

interface ReviewAnnouncementProps {
  readonly style?: StyleProp<ViewStyle>;
}

/** Renders nothing while the review list is empty. */
export function ReviewAnnouncement({
  style,
}: ReviewAnnouncementProps): ReactNode {
  const { t } = useTranslation("review");
  const navigation = useNavigation();
  const count = useReviewItems().length;

  if (count === 0) return null;
  return (
    <Banner
      tone="warning"
      icon={CircleAlert}
      message={t("announcement.message", { count })}
      action={{
        label: t("announcement.action"),
        onPress: () => navigation.navigate("Review"),
      }}
      style={style}
    />
  );
}
