import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Image, StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import type { ImagePoint } from "../../../core/records/record-types";
import { createThemedStyles } from "../../../theme/create-themed-styles";
import { spacing } from "../../../theme/tokens";
import { useTheme } from "../../../theme/use-theme";
import { HANDLE_SIZE } from "../domain/handle-layout";
import type { ImageFrame } from "../domain/image-frame";
import { OutlinedPath } from "./outlined-path";

const RADIUS = 48;
const DIAMETER = 2 * RADIUS;
const CORNER_CLEARANCE = DIAMETER + HANDLE_SIZE + spacing.lg;
const RIM_WIDTH = 4;
const MAGNIFICATION = 4;
const VIEW_BOX = `${-RADIUS} ${-RADIUS} ${DIAMETER} ${DIAMETER}`;
const CROSSHAIR_PATH = "M-20 0H-4M4 0H20M0 -20V-4M0 4V20";

interface LoupeProps {
  readonly uri: string;
  readonly frame: ImageFrame;
  /** In image pixels. */
  readonly point: ImagePoint;
  /** In screen points. */
  readonly handleCenter: ImagePoint;
}

/** Magnifies the image around `point`, in a top corner that is clear of it and of the finger. */
export function Loupe({
  uri,
  frame,
  point,
  handleCenter,
}: LoupeProps): ReactNode {
  const { t } = useTranslation("measurement");
  const styles = useStyles();
  const { colors } = useTheme();
  const { x, y } = handleCenter;
  const isNearLeftCorner = Math.max(x, y) < CORNER_CLEARANCE;
  const scale = frame.scale * MAGNIFICATION;
  const imageLayout = {
    width: frame.width * MAGNIFICATION,
    height: frame.height * MAGNIFICATION,
    transform: [
      { translateX: RADIUS - point.x * scale },
      { translateY: RADIUS - point.y * scale },
    ],
  };

  return (
    <View
      accessible
      role="img"
      aria-label={t("loupe")}
      style={[styles.loupe, isNearLeftCorner ? styles.right : styles.left]}
    >
      <Image source={{ uri }} resizeMethod="scale" style={imageLayout} />
      <Svg viewBox={VIEW_BOX} style={StyleSheet.absoluteFill}>
        <OutlinedPath path={CROSSHAIR_PATH} variant="guide" />
        <Circle
          r={RADIUS}
          fill="none"
          stroke={colors.photoAccent}
          strokeWidth={RIM_WIDTH}
        />
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  loupe: {
    position: "absolute",
    top: spacing.sm,
    width: DIAMETER,
    height: DIAMETER,
    overflow: "hidden",
    borderRadius: RADIUS,
    backgroundColor: colors.photoBackground,
    pointerEvents: "none",
  },
  left: { left: spacing.sm },
  right: { right: spacing.sm },
}));
