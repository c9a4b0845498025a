import { CommonActions, useNavigation } from "@react-navigation/native";
import type { LucideIcon } from "lucide-react-native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import FileX from "lucide-react-native/icons/file-x";
import ImageOff from "lucide-react-native/icons/image-off";
import TabletSmartphone from "lucide-react-native/icons/tablet-smartphone";
import Trash2 from "lucide-react-native/icons/trash-2";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Badge } from "../../../components/badge";
import { IconTile } from "../../../components/icon-tile";
import { ListCard } from "../../../components/list-card";
import { ListRow } from "../../../components/list-row";
import { Text } from "../../../components/text";
import type { ReviewItem } from "../../../core/review/review-items";
import { spacing } from "../../../theme/tokens";
import { describeRecord } from "../domain/describe-record";
import { getRecordRoute } from "../domain/record-route";
import { getReviewCause, type ReviewCause } from "../domain/review-cause";
import { useDescriptionContext } from "../hooks/use-description-context";
import { ConflictChoice } from "./conflict-choice";
import { DeletionActions } from "./deletion-actions";
import { EnteredValues } from "./entered-values";
import { RefusalActions } from "./refusal-actions";
import { ReviewImage } from "./review-image";

const CAUSE_ICONS: Readonly<Record<ReviewCause, LucideIcon>> = {
  conflict: TabletSmartphone,
  outdated: TabletSmartphone,
  invalid: CircleAlert,
  deleted: FileX,
  "invalid-image": ImageOff,
  "file-missing": ImageOff,
  "refused-deletion": Trash2,
};

interface ReviewCardProps {
  readonly item: ReviewItem;
}

export function ReviewCard({ item }: ReviewCardProps): ReactNode {
  const navigation = useNavigation();
  const context = useDescriptionContext(item);
  const { t, formatter } = context;
  const cause = getReviewCause(item);
  const route = getRecordRoute(item);
  const openRecord = route
    ? (): void =>
        navigation.dispatch(CommonActions.navigate(route.name, route.params))
    : undefined;

  return (
    <ListCard>
      <ListRow
        {...describeRecord(item, context)}
        leading={<IconTile icon={CAUSE_ICONS[cause]} tone="warning" />}
        onPress={openRecord}
      />
      <View style={styles.body}>
        <View style={styles.cause}>
          <Badge label={t(`causes.${cause}.title`)} tone="warning" />
          <Text variant="caption" color="textSecondary">
            {formatter.formatTimestamp(item.occurredAt)}
          </Text>
        </View>
        <Text color="textSecondary">{t(`causes.${cause}.message`)}</Text>
        {item.type === "conflict" && (
          <ConflictChoice item={item} context={context} />
        )}
        {item.type === "refused-deletion" && (
          <DeletionActions item={item} context={context} />
        )}
        {item.type === "refused-upload" && <ReviewImage image={item.image} />}
        <EnteredValues item={item} context={context} />
        {"reason" in item && (
          <RefusalActions item={item} onOpenRecord={openRecord} />
        )}
      </View>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.md, padding: spacing.lg },
  cause: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
  },
});
