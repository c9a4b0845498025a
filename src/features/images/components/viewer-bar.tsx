import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../theme/tokens";

interface ViewerBarProps {
  readonly leading: ReactNode;
  readonly trailing: ReactNode;
  readonly children: ReactNode;
}

/** Centres `children` between two icon buttons. */
export function ViewerBar({
  leading,
  trailing,
  children,
}: ViewerBarProps): ReactNode {
  return (
    <View style={styles.bar}>
      {leading}
      <View style={styles.content}>{children}</View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  content: { flex: 1, alignItems: "center" },
});
