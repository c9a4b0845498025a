import {
  Children,
  createContext,
  type PropsWithChildren,
  type ReactNode,
} from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../theme/tokens";

export const IsInButtonRowContext = createContext(false);

/** Places two buttons side by side, and stacks them when their labels do not fit. */
export function ButtonRow({ children }: PropsWithChildren): ReactNode {
  return (
    <View style={styles.row}>
      <IsInButtonRowContext value>
        {Children.map(
          children,
          (button) => button && <View style={styles.cell}>{button}</View>,
        )}
      </IsInButtonRowContext>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  cell: { flexGrow: 1, minWidth: "42%", maxWidth: "100%" },
});
