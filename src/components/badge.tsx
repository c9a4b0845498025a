import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { type Tone, tones } from "../theme/colors";
import { radii, sizes, spacing } from "../theme/tokens";
import { useTheme } from "../theme/use-theme";
import { Icon } from "./icon";
import { Text } from "./text";

interface BadgeProps {
  readonly label: string;
  readonly tone?: Tone;
  readonly icon?: LucideIcon;
}

export function Badge({
  label,
  tone = "neutral",
  icon,
}: BadgeProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];

  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon icon={icon} color={foreground} size={sizes.iconSmall} />}
      <Text variant="label" color={foreground} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.sheet,
  },
  label: { flexShrink: 1 },
});
