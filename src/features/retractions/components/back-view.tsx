import type { ReactNode } from "react";
import { Ellipse, G, Path } from "react-native-svg";

import { useTheme } from "../../../theme/use-theme";
import type { RowHighlights } from "../domain/findings";
import type { BackFigure, HalfPose } from "../domain/row-figures";
import { FigureMarker } from "./figure-marker";

const ARM_WIDTH = 6;
const OUTLINE_WIDTH = 1.1;
const MARKER_SCALE = 0.55;
const MIRROR_TRANSFORM = "scale(-1 1)";
const NOSE_PATH = "M4.5 9.5L8.6 15.2L4 18Z";

interface SilhouetteProps {
  readonly leftPose: HalfPose;
  readonly rightPose: HalfPose;
  readonly color: string;
  /** Enlarges the shape by this much on every side. */
  readonly spread: number;
}

function getHalfTorsoPath({ shoulder: [x, y] }: HalfPose): string {
  return `M-1 18H3.2V22Q4 25.5 ${x} ${y - ARM_WIDTH / 2}V${y}Q11 48 10.5 56L11.5 70H-1Z`;
}

function getArmPath({ shoulder, elbow, wrist }: HalfPose): string {
  return `M${shoulder.join(" ")}L${elbow.join(" ")}L${wrist.join(" ")}`;
}

function Silhouette({
  leftPose,
  rightPose,
  color,
  spread,
}: SilhouetteProps): ReactNode {
  const headTiltDeg = rightPose.headTiltDeg - leftPose.headTiltDeg;

  function renderHalf(pose: HalfPose): ReactNode {
    return (
      <>
        <Path d={getHalfTorsoPath(pose)} />
        <Path
          d={getArmPath(pose)}
          fill="none"
          strokeWidth={ARM_WIDTH + 2 * spread}
        />
        {pose.isHeadTurned && <Path d={NOSE_PATH} />}
      </>
    );
  }

  return (
    <G
      fill={color}
      stroke={color}
      strokeWidth={2 * spread}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <G transform={MIRROR_TRANSFORM}>{renderHalf(leftPose)}</G>
      {renderHalf(rightPose)}
      <Ellipse
        cx={0}
        cy={12.5}
        rx={6}
        ry={7.5}
        transform={`rotate(${headTiltDeg} 0 21)`}
      />
    </G>
  );
}

interface BackViewProps {
  readonly figure: BackFigure;
  readonly highlights: RowHighlights;
}

/** Seen from behind, the patient's left is on the left of the screen, beside its cell. */
export function BackView({
  figure: { zoom, neutralPose, highlightedPose },
  highlights: [isLeftHighlighted, isRightHighlighted],
}: BackViewProps): ReactNode {
  const { colors } = useTheme();
  const poses = {
    leftPose: isLeftHighlighted ? highlightedPose : neutralPose,
    rightPose: isRightHighlighted ? highlightedPose : neutralPose,
  };
  const [leftX, leftY] = poses.leftPose.marker;
  const [rightX, rightY] = poses.rightPose.marker;
  const markerScale = MARKER_SCALE / zoom;

  // A larger silhouette under the filled one outlines the union of the shapes.
  return (
    <G transform={`scale(${zoom})`}>
      <Silhouette
        {...poses}
        color={colors.primary}
        spread={OUTLINE_WIDTH / zoom}
      />
      <Silhouette {...poses} color={colors.primaryTint} spread={0} />
      <FigureMarker
        x={-leftX}
        y={leftY}
        scale={markerScale}
        isHighlighted={isLeftHighlighted}
      />
      <FigureMarker
        x={rightX}
        y={rightY}
        scale={markerScale}
        isHighlighted={isRightHighlighted}
      />
    </G>
  );
}
