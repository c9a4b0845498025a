import type { PropsWithChildren, ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";

import { createThemedStyles } from "../theme/create-themed-styles";
import { radii, sizes, spacing } from "../theme/tokens";
import { Touchable } from "./touchable";

interface CardProps extends PropsWithChildren {
  /** Makes the whole card one button, named by its text. It must then hold no other control. */
  readonly onPress?: () => void;
  readonly style?: StyleProp<ViewStyle>;
}

export function Card({ onPress, style, children }: CardProps): ReactNode {
  const styles = useStyles();

  if (!onPress) return <View style={[styles.card, style]}>{children}</View>;
  return (
    <Touchable onPress={onPress} style={[styles.card, style]}>
      {children}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
