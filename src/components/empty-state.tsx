import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import type { ColorName } from "../theme/colors";
import { spacing } from "../theme/tokens";
import { Button } from "./button";
import { StateIllustration } from "./state-illustration";
import { Text } from "./text";
import type { Action } from "./text-button";

const TEXT_MAX_WIDTH = 320;
const BUTTON_MIN_WIDTH = 200;

interface EmptyStateProps {
  readonly title: string;
  readonly message: string;
  /** Replaces the body figure. */
  readonly icon?: LucideIcon;
  readonly iconColor?: ColorName;
  readonly action?: Action;
}

/** Fills its parent, centres its content, and scrolls when enlarged text overflows. */
export function EmptyState({
  title,
  message,
  icon,
  iconColor,
  action,
}: EmptyStateProps): ReactNode {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <StateIllustration icon={icon} iconColor={iconColor} />
      <View style={styles.text}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </View>
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xl,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxl,
  },
  text: { width: "100%", maxWidth: TEXT_MAX_WIDTH, gap: spacing.sm },
  action: { minWidth: BUTTON_MIN_WIDTH, maxWidth: "100%" },
});
