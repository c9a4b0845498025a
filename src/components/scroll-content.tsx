import { type PropsWithChildren, type ReactNode, use } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import { spacing } from "../theme/tokens";
import { ScreenLayoutContext } from "./screen-layout-context";
import { useContentPadding } from "./use-content-padding";

/** Keeps the rest of the focused field, and an error under it, in view. */
const CARET_MARGIN = 56;

/** A padded column that scrolls, and keeps the focused field above the keyboard and the footer. */
export function ScrollContent({ children }: PropsWithChildren): ReactNode {
  const { maxWidth, keyboardFooterHeight } = use(ScreenLayoutContext);
  const padding = useContentPadding(maxWidth);

  return (
    <KeyboardAwareScrollView
      bottomOffset={keyboardFooterHeight + CARET_MARGIN}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={styles.container}
    >
      <View style={[styles.column, padding]}>{children}</View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  column: { flexGrow: 1, gap: spacing.md },
});
