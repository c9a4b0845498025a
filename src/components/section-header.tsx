import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { sizes, spacing, typography } from "../theme/tokens";
import { Text } from "./text";
import { type Action, TextButton } from "./text-button";

interface SectionHeaderProps {
  readonly title: string;
  readonly description?: string;
  /** Secondary text at the end of the line, such as "4 marked". */
  readonly detail?: string;
  readonly action?: Action;
}

export function SectionHeader({
  title,
  description,
  detail,
  action,
}: SectionHeaderProps): ReactNode {
  return (
    <View style={[styles.header, !description && styles.withoutDescription]}>
      <View style={styles.row}>
        <Text role="heading" variant="section" style={styles.title}>
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" color="textSecondary" style={styles.detail}>
            {detail}
          </Text>
        ) : null}
        {action && <TextButton {...action} />}
      </View>
      {description ? (
        <Text
          variant="caption"
          color="textSecondary"
          style={styles.description}
        >
          {description}
        </Text>
      ) : null}
    </View>
  );
}

// The row is as tall as a touch target. Negative margins return that padding to the layout.
const styles = StyleSheet.create({
  header: { marginTop: -spacing.xs },
  withoutDescription: { marginBottom: -spacing.md },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.md,
  },
  title: {
    flexGrow: 1,
    flexShrink: 1,
    paddingVertical: (sizes.touchTarget - typography.section.lineHeight) / 2,
  },
  detail: { paddingVertical: spacing.sm },
  description: { marginTop: -spacing.sm },
});
