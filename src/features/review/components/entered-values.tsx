import type { ReactNode } from "react";
import { View } from "react-native";

import type { RefusedEditItem } from "../../../core/review/review-items";
import { createThemedStyles } from "../../../theme/create-themed-styles";
import { radii, spacing } from "../../../theme/tokens";
import {
  describeValue,
  getFieldLabel,
  sortFields,
} from "../domain/describe-field";
import type { DescriptionContext } from "../domain/description-context";
import { FieldValue } from "./field-value";

interface EnteredValuesProps {
  readonly item: RefusedEditItem;
  readonly context: DescriptionContext;
}

export function EnteredValues({
  item: { collection, values },
  context,
}: EnteredValuesProps): ReactNode {
  const styles = useStyles();

  return (
    <View style={styles.values}>
      {sortFields(collection, Object.keys(values)).map((field) => (
        <View key={field}>
          <FieldValue
            label={getFieldLabel(collection, field, context)}
            value={describeValue(collection, field, values[field], context)}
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
