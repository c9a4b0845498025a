import type { ReactNode } from "react";
import { View } from "react-native";

import { createThemedStyles } from "../theme/create-themed-styles";
import { radii, spacing } from "../theme/tokens";

interface ProgressBarProps {
  /** The accessible name. */
  readonly label: string;
  /** From 0 to 1. */
  readonly fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  // A fractional aria-valuenow crashes the native renderer.
  const percent = Math.round(Math.min(fraction, 1) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { borderRadius: radii.round, backgroundColor: colors.border },
  fill: {
    height: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.primary,
  },
}));
