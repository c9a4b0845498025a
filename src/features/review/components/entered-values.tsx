import type { ReactNode } from "react";
import { View } from "react-native";

import type { ReviewItem } from "../../../core/review/review-items";
import { createThemedStyles } from "../../../theme/create-themed-styles";
import { radii, spacing } from "../../../theme/tokens";
import {
  describeValue,
  getFieldLabel,
  sortByField,
} from "../domain/describe-field";
import type { DescriptionContext } from "../domain/description-context";
import { getEnteredValues } from "../domain/review-subject";
import { FieldValue } from "./field-value";

interface EnteredValuesProps {
  readonly item: ReviewItem;
  readonly context: DescriptionContext;
}

export function EnteredValues({
  item,
  context,
}: EnteredValuesProps): ReactNode {
  const styles = useStyles();
  const { collection } = item;
  const entries = Object.entries(getEnteredValues(item)).map(
    ([field, value]) => ({ field, value }),
  );

  if (entries.length === 0) return null;
  return (
    <View style={styles.values}>
      {sortByField(collection, entries).map(({ field, value }) => (
        <View key={field}>
          <FieldValue
            label={getFieldLabel(collection, field, context)}
            value={describeValue(collection, field, value, context)}
          />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  values: {
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.background,
  },
}));
