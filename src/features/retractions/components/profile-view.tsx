import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import { BODY_FIGURE } from "../../../components/body-figure-geometry";
import { useTheme } from "../../../theme/use-theme";
import type { ProfileFigure } from "../domain/row-figures";
import { FigureMarker } from "./figure-marker";

const SCALE = 0.46;
const OUTLINE_WIDTH = 1.1 / SCALE;
const MARKER_SCALE = 0.55 / SCALE;
const ARM_OPACITY = 0.1;
/** The least space above the head and below the marker. */
const TOP_MARGIN = 5;
const BOTTOM_MARGIN = 9;

interface ProfileViewProps {
  readonly figure: ProfileFigure;
  readonly isHighlighted: boolean;
  readonly height: number;
}

/** The part of the body figure that holds the row's marker, with its plumb line on x = 0. */
export function ProfileView({
  figure: { markerY },
  isHighlighted,
  height,
}: ProfileViewProps): ReactNode {
  const { colors } = useTheme();
  const { plumbLineX, outlinePath, armPath } = BODY_FIGURE;
  const fitsWithHead = markerY * SCALE <= height - BOTTOM_MARGIN;
  const offsetY = fitsWithHead ? TOP_MARGIN : height / 2 - markerY * SCALE;

  return (
    <G
      transform={`translate(${-plumbLineX * SCALE} ${offsetY}) scale(${SCALE})`}
    >
      <Path
        d={outlinePath}
        fill={colors.primaryTint}
        stroke={colors.primary}
        strokeWidth={OUTLINE_WIDTH}
      />
      <Path d={armPath} fill={colors.primary} opacity={ARM_OPACITY} />
      <FigureMarker
        x={plumbLineX}
        y={markerY}
        scale={MARKER_SCALE}
        isHighlighted={isHighlighted}
      />
    </G>
  );
}
