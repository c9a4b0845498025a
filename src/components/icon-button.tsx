import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";

import type { ColorName } from "../theme/colors";
import { createThemedStyles } from "../theme/create-themed-styles";
import { radii, sizes } from "../theme/tokens";
import { Icon } from "./icon";
import { Touchable } from "./touchable";
import { type PressHandler, useAsyncPress } from "./use-async-press";

interface IconButtonProps {
  readonly icon: LucideIcon;
  /** The accessible name. */
  readonly label: string;
  readonly onPress: PressHandler;
  readonly isFilled?: boolean;
  readonly color?: ColorName;
  readonly disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  isFilled = false,
  color = isFilled ? "onPrimary" : "primary",
  disabled,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  const { isPending, handlePress } = useAsyncPress(onPress);

  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      disabled={disabled}
      onPress={handlePress}
      style={[styles.button, isFilled && styles.filled]}
    >
      <Icon icon={icon} color={color} size={sizes.iconLarge} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
  filled: { borderRadius: radii.round, backgroundColor: colors.primary },
}));
