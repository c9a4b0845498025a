import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../theme/tokens";
import { useLayout } from "../theme/use-layout";
import { Text } from "./text";

const LABEL_WIDTH = 88;

interface LabelValueRowProps {
  readonly label: string;
  readonly value: string;
  readonly numberOfLines?: number;
}

export function LabelValueRow({
  label,
  value,
  numberOfLines,
}: LabelValueRowProps): ReactNode {
  const { isCompact, fontScale } = useLayout();

  return (
    <View style={!isCompact && styles.row}>
      <Text
        variant="label"
        color="textSecondary"
        style={!isCompact && { width: LABEL_WIDTH * fontScale }}
      >
        {label}
      </Text>
      <Text numberOfLines={numberOfLines} style={!isCompact && styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "baseline", gap: spacing.sm },
  value: { flex: 1 },
});
