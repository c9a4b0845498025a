import type { LucideIcon } from "lucide-react-native";
import { type ReactNode, use } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import type { ColorName } from "../theme/colors";
import { radii, sizes, spacing } from "../theme/tokens";
import { useLayout } from "../theme/use-layout";
import { useTheme } from "../theme/use-theme";
import { IsInButtonRowContext } from "./button-row";
import { Icon } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";
import { type PressHandler, useAsyncPress } from "./use-async-press";

const VARIANTS = {
  primary: { fill: "primary", border: "primary", content: "onPrimary" },
  secondary: { fill: "surface", border: "controlBorder", content: "text" },
  danger: { fill: "danger", border: "danger", content: "onDanger" },
  dangerOutline: {
    fill: "surface",
    border: "controlBorder",
    content: "danger",
  },
} as const satisfies Record<string, Record<string, ColorName>>;

interface ButtonProps {
  readonly label: string;
  readonly onPress: PressHandler;
  readonly variant?: keyof typeof VARIANTS;
  readonly icon?: LucideIcon;
  /** Keeps an `icon` that shows a state, which a narrow `ButtonRow` would omit. */
  readonly isIconRequired?: boolean;
  /** For work that started elsewhere, such as a form submitted from the keyboard. */
  readonly isLoading?: boolean;
  readonly disabled?: boolean;
  readonly "aria-label"?: string;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isIconRequired = false,
  isLoading = false,
  disabled,
  "aria-label": accessibleName = label,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { isNarrow } = useLayout();
  const isInRow = use(IsInButtonRowContext);
  const { isPending, handlePress } = useAsyncPress(onPress);
  const { fill, border, content } = VARIANTS[variant];
  const isBusy = isLoading || isPending;
  // A narrow row fits two labels, without an icon or a spinner beside them.
  const isCondensed = isInRow && isNarrow && !isIconRequired;

  return (
    <Touchable
      aria-label={accessibleName}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={() => {
        if (!isLoading) handlePress();
      }}
      style={[
        styles.button,
        isInRow && styles.rowButton,
        { backgroundColor: colors[fill], borderColor: colors[border] },
      ]}
    >
      {isBusy && (
        <ActivityIndicator
          aria-hidden
          color={colors[content]}
          style={isCondensed && StyleSheet.absoluteFill}
        />
      )}
      {!isBusy && !isCondensed && icon && <Icon icon={icon} color={content} />}
      <Text
        variant="section"
        color={content}
        align="center"
        style={[styles.label, isBusy && isCondensed && styles.hiddenLabel]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    borderWidth: sizes.border,
  },
  rowButton: { paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
  hiddenLabel: { opacity: 0 },
});
