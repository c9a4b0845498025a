import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";

import type { ColorName } from "../theme/colors";
import { createThemedStyles } from "../theme/create-themed-styles";
import { radii, sizes, spacing } from "../theme/tokens";
import { BodyFigure } from "./body-figure";
import { Icon } from "./icon";

const FIGURE_CIRCLE_SIZE = 168;
const FIGURE_HEIGHT = 450;
const ICON_CIRCLE_SIZE = 88;

interface StateIllustrationProps {
  readonly icon?: LucideIcon;
  readonly iconColor?: ColorName;
}

/** A circle that holds `icon` or, without one, the upper part of the body figure. */
export function StateIllustration({
  icon,
  iconColor = "primary",
}: StateIllustrationProps): ReactNode {
  const styles = useStyles();
  const size = icon ? ICON_CIRCLE_SIZE : FIGURE_CIRCLE_SIZE;

  return (
    <View style={[styles.circle, { width: size, height: size }]}>
      {icon ? (
        <Icon icon={icon} color={iconColor} size={sizes.tile} />
      ) : (
        <View style={styles.figure}>
          <BodyFigure height={FIGURE_HEIGHT} topInset={spacing.xl} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  circle: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radii.round,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  figure: { position: "absolute", top: 0 },
}));
