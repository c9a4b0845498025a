import type { ReactNode } from "react";
import Svg, { Line, Path } from "react-native-svg";

import { useTheme } from "../theme/use-theme";
import { BODY_FIGURE } from "./body-figure-geometry";

const STROKE_WIDTH_PT = 1.5;
const DASH_LENGTH_PT = 4;

const VARIANTS = {
  outlined: { fill: "primaryTint", stroke: "primary", opacity: 1 },
  silhouette: {
    fill: "emphasisAccent",
    stroke: "emphasisAccent",
    opacity: 0.16,
  },
} as const;

interface BodyFigureProps {
  /** From head to feet, in points. */
  readonly height: number;
  /** Extends the plumb line above the head, in points. */
  readonly topInset?: number;
  /** `silhouette` is for the `emphasis` background. */
  readonly variant?: keyof typeof VARIANTS;
}

export function BodyFigure({
  height,
  topInset = 0,
  variant = "outlined",
}: BodyFigureProps): ReactNode {
  const { colors } = useTheme();
  const { fill, stroke, opacity } = VARIANTS[variant];
  const scale = height / BODY_FIGURE.height;
  const top = -topInset / scale;

  return (
    <Svg
      aria-hidden
      width={BODY_FIGURE.width * scale}
      height={height + topInset}
      viewBox={`0 ${top} ${BODY_FIGURE.width} ${BODY_FIGURE.height - top}`}
    >
      <Path
        d={BODY_FIGURE.outlinePath}
        fill={colors[fill]}
        stroke={colors[stroke]}
        strokeWidth={STROKE_WIDTH_PT / scale}
        opacity={opacity}
      />
      <Path d={BODY_FIGURE.armPath} fill={colors[stroke]} opacity={0.1} />
      <Line
        x1={BODY_FIGURE.plumbLineX}
        x2={BODY_FIGURE.plumbLineX}
        y1={top}
        y2={BODY_FIGURE.height}
        stroke={colors[stroke]}
        strokeWidth={STROKE_WIDTH_PT / scale}
        strokeDasharray={[DASH_LENGTH_PT / scale, DASH_LENGTH_PT / scale]}
      />
    </Svg>
  );
}
