import type { LucideIcon } from "lucide-react-native";
import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { createThemedStyles } from "../theme/create-themed-styles";
import { radii, sizes, spacing } from "../theme/tokens";
import { Icon } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface ChipProps {
  readonly label: string;
  readonly onPress: () => void;
  readonly role?: "radio" | "checkbox" | "button";
  readonly isSelected?: boolean;
  readonly icon?: LucideIcon;
}

export function Chip({
  label,
  onPress,
  role = "radio",
  isSelected,
  icon,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? "onPrimary" : "text";

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon icon={icon} color={color} size={sizes.iconSmall} />}
        <Text variant="label" color={color} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface ChipGroupProps extends PropsWithChildren {
  /** The accessible name. */
  readonly label: string;
  readonly role?: "radiogroup" | "group";
}

export function ChipGroup({
  label,
  role = "group",
  children,
}: ChipGroupProps): ReactNode {
  const styles = useStyles();

  return (
    <View role={role} aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
  target: { maxWidth: "100%", paddingVertical: spacing.xs },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.sheet,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
