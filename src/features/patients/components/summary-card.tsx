import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "../../../components/card";
import { Icon } from "../../../components/icon";
import { LabelValueRow } from "../../../components/label-value-row";
import { RowText } from "../../../components/row-text";
import { spacing } from "../../../theme/tokens";

const PREVIEW_LINE_COUNT = 2;

interface SummaryCardProps {
  readonly title: string;
  readonly subtitle?: string;
  readonly rows: readonly { label: string; value: string }[];
  /** Opens the screen that edits `rows`. */
  readonly onPress: () => void;
}

export function SummaryCard({
  title,
  subtitle,
  rows,
  onPress,
}: SummaryCardProps): ReactNode {
  return (
    <Card onPress={onPress}>
      <View style={styles.header}>
        <RowText variant="section" title={title} subtitle={subtitle} />
        <Icon icon={ChevronRight} />
      </View>
      {rows.length > 0 && (
        <View style={styles.rows}>
          {rows.map((row) => (
            <LabelValueRow
              key={row.label}
              {...row}
              numberOfLines={PREVIEW_LINE_COUNT}
            />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  rows: { gap: spacing.xs },
});
