import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { ColorName } from "../theme/colors";
import { sizes, spacing } from "../theme/tokens";
import { Icon } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";
import { type PressHandler, useAsyncPress } from "./use-async-press";

/** A labelled command that a banner, section header or empty state offers. */
export interface Action {
  readonly label: string;
  readonly onPress: PressHandler;
  readonly icon?: LucideIcon;
  readonly "aria-label"?: string;
}

interface TextButtonProps extends Action {
  readonly color?: ColorName;
  readonly variant?: "bodyStrong" | "label";
}

export function TextButton({
  label,
  onPress,
  icon,
  color = "primary",
  variant = "bodyStrong",
  "aria-label": accessibleName = label,
}: TextButtonProps): ReactNode {
  const { isPending, handlePress } = useAsyncPress(onPress);

  return (
    <Touchable
      aria-label={accessibleName}
      aria-busy={isPending}
      disabled={isPending}
      onPress={handlePress}
      style={styles.button}
    >
      {icon && <Icon icon={icon} color={color} size={sizes.iconSmall} />}
      <Text variant={variant} color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
  },
  label: { flexShrink: 1, minWidth: 0 },
});
