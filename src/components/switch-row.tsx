import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";

import { createThemedStyles } from "../theme/create-themed-styles";
import { durationsMs, radii } from "../theme/tokens";
import { IconTile } from "./icon-tile";
import { rowStyles } from "./row-styles";
import { RowText } from "./row-text";
import { Touchable } from "./touchable";
import { useAsyncPress } from "./use-async-press";

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

interface SwitchRowProps {
  readonly label: string;
  readonly description?: string;
  readonly icon?: LucideIcon;
  /** `section` when the row heads a card. */
  readonly variant?: "bodyStrong" | "section";
  readonly isOn: boolean;
  /** When it returns a promise, the row ignores presses until that settles. */
  readonly onChange: (isOn: boolean) => unknown;
}

/** The whole row is the switch, because the system switch is smaller than a touch target. */
export function SwitchRow({
  label,
  description,
  icon,
  variant,
  isOn,
  onChange,
}: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const { handlePress } = useAsyncPress(() => onChange(!isOn));
  const thumbOffset = isOn ? THUMB_TRAVEL : 0;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(thumbOffset, { duration: durationsMs.exit }) },
    ],
  }));

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      accessibilityHint={description}
      onPress={handlePress}
      style={rowStyles.row}
    >
      {icon && <IconTile icon={icon} />}
      <RowText title={label} subtitle={description} variant={variant} />
      <View style={[styles.track, isOn && styles.trackOn]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radii.round,
    backgroundColor: colors.controlBorder,
  },
  trackOn: { backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
}));
