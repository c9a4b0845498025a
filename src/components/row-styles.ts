import { StyleSheet } from "react-native";

import { sizes, spacing } from "../theme/tokens";

/** The geometry that all rows of a `ListCard` share. */
export const rowStyles = StyleSheet.create({
  row: {
    minHeight: sizes.field,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  content: { flex: 1, alignItems: "flex-start" },
  text: { maxWidth: "100%" },
});
