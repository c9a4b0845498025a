import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { sizes, spacing } from "../theme/tokens";
import { Text } from "./text";

// The title is already large, and the header does not scroll away.
const TITLE_MAX_FONT_SCALE = 1.5;

interface TabHeaderProps {
  readonly title: string;
  readonly action?: ReactNode;
}

export function TabHeader({ title, action }: TabHeaderProps): ReactNode {
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.header, { marginTop: insets.top + spacing.sm }]}>
      <Text
        role="heading"
        variant="title"
        maxFontSizeMultiplier={TITLE_MAX_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    marginBottom: spacing.md,
  },
  title: { flex: 1 },
});
