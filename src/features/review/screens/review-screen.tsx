import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";

import { EmptyState } from "../../../components/empty-state";
import { Screen } from "../../../components/screen";
import { useContentPadding } from "../../../components/use-content-padding";
import { useReviewItems } from "../../../core/review/review-hooks";
import type { StackScreenProps } from "../../../navigation/route-params";
import { spacing } from "../../../theme/tokens";
import { ReviewCard } from "../components/review-card";

export function ReviewScreen({
  navigation,
}: StackScreenProps<"Review">): ReactNode {
  const { t } = useTranslation(["review", "common"]);
  const padding = useContentPadding();
  const items = useReviewItems();

  if (items.length === 0) {
    return (
      <Screen title={t("title")}>
        <EmptyState
          icon={CircleCheck}
          iconColor="success"
          title={t("emptyTitle")}
          message={t("emptyMessage")}
          action={{
            label: t("common:actions.done"),
            onPress: () => navigation.goBack(),
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t("title")}
      subtitle={t("itemCount", { count: items.length })}
    >
      <FlatList
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => <ReviewCard item={item} />}
        // On Android, text in a clipped list cannot be selected.
        removeClippedSubviews={false}
        contentContainerStyle={[styles.content, padding]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});
