import type { ReactNode } from "react";
import { Circle } from "react-native-svg";

import { useTheme } from "../../../theme/use-theme";

export const MARKER_HALO_RADIUS = 15;
const HIGHLIGHTED_RADIUS = 7.5;
const RADIUS = 4.5;
const STROKE_WIDTH = 1.5;
const HALO_OPACITY = 0.22;

interface FigureMarkerProps {
  readonly x: number;
  readonly y: number;
  readonly isHighlighted: boolean;
  readonly scale?: number;
}

/** A body area's marker, inside an `Svg`. */
export function FigureMarker({
  x,
  y,
  isHighlighted,
  scale = 1,
}: FigureMarkerProps): ReactNode {
  const { colors } = useTheme();

  if (!isHighlighted) {
    return (
      <Circle
        cx={x}
        cy={y}
        r={RADIUS * scale}
        fill={colors.surface}
        stroke={colors.primary}
        strokeWidth={STROKE_WIDTH * scale}
      />
    );
  }
  return (
    <>
      <Circle
        cx={x}
        cy={y}
        r={MARKER_HALO_RADIUS * scale}
        fill={colors.primary}
        opacity={HALO_OPACITY}
      />
      <Circle
        cx={x}
        cy={y}
        r={HIGHLIGHTED_RADIUS * scale}
        fill={colors.primary}
      />
    </>
  );
}
