import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { type Tone, tones } from "../theme/colors";
import { radii, spacing } from "../theme/tokens";
import { useLayout } from "../theme/use-layout";
import { useTheme } from "../theme/use-theme";
import { Icon } from "./icon";
import { Text } from "./text";
import { type Action, TextButton } from "./text-button";
import { useAnnouncement } from "./use-announcement";

interface BannerProps {
  readonly message: string;
  /** A `danger` banner is an alert, which the screen reader speaks at once. */
  readonly tone: Tone;
  readonly icon: LucideIcon;
  readonly action?: Action;
  readonly style?: StyleProp<ViewStyle>;
}

export function Banner({
  message,
  tone,
  icon,
  action,
  style,
}: BannerProps): ReactNode {
  const { colors } = useTheme();
  const { isCompact } = useLayout();
  const { foreground, background } = tones[tone];
  const isAlert = tone === "danger";
  useAnnouncement(isAlert ? message : undefined);

  const button = action && <TextButton {...action} color={foreground} />;

  return (
    <View
      style={[styles.banner, { backgroundColor: colors[background] }, style]}
    >
      <Icon icon={icon} color={foreground} />
      <View style={styles.content}>
        <Text
          role={isAlert ? "alert" : undefined}
          variant="label"
          color={foreground}
          style={styles.message}
        >
          {message}
        </Text>
        {isCompact && button && (
          <View style={styles.stackedAction}>{button}</View>
        )}
      </View>
      {!isCompact && button}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.field,
  },
  content: { flex: 1, alignItems: "flex-start" },
  stackedAction: { maxWidth: "100%", marginBottom: spacing.sm },
  message: { maxWidth: "100%", paddingVertical: 11 },
});
