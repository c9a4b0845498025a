import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import type { PatientImage } from "../../../core/records/record-types";
import { useTheme } from "../../../theme/use-theme";
import type { AnglePoints } from "../domain/angle";
import { buildAngleShape } from "../domain/angle-shape";
import { buildGridPath, buildPlumbLinePath } from "../domain/guide-paths";
import { type ImageFrame, projectAnglePoints } from "../domain/image-frame";
import { getPlumbLineX } from "../domain/markers";
import { OutlinedPath } from "./outlined-path";

const SECTOR_RADIUS_RATIO = 0.08;
const SECTOR_OPACITY = 0.45;

interface AngleDrawingProps {
  readonly points: AnglePoints;
  readonly frame: ImageFrame;
  readonly isMeasured: boolean;
}

function AngleDrawing({
  points,
  frame,
  isMeasured,
}: AngleDrawingProps): ReactNode {
  const { colors } = useTheme();
  const { armsPath, sectorPath } = buildAngleShape(
    projectAnglePoints(points, frame),
    frame.width * SECTOR_RADIUS_RATIO,
  );

  if (!isMeasured) {
    return <OutlinedPath path={armsPath} variant="angle" isDashed />;
  }
  return (
    <>
      <Path
        d={sectorPath}
        fill={colors.photoAccent}
        fillOpacity={SECTOR_OPACITY}
        stroke={colors.photoAccent}
      />
      <OutlinedPath path={armsPath} variant="angle" />
    </>
  );
}

interface AnnotationOverlayProps extends PropsWithChildren {
  readonly image: PatientImage;
  readonly frame: ImageFrame;
  readonly hasGrid: boolean;
  /** False while `image.anglePoints` are the tool's initial positions. */
  readonly isAngleMeasured?: boolean;
}

/** Draws the grid, the plumb line, the angle and SVG `children` over the parent view. */
export function AnnotationOverlay({
  image,
  frame,
  hasGrid,
  isAngleMeasured = true,
  children,
}: AnnotationOverlayProps): ReactNode {
  const { anglePoints, plumbLineX } = image;

  // On Android even an empty Svg allocates a bitmap of its size.
  if (!hasGrid && anglePoints === null && plumbLineX === null) return null;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Svg width="100%" height="100%">
        {hasGrid && (
          <OutlinedPath
            path={buildGridPath(frame, getPlumbLineX(image))}
            variant="grid"
          />
        )}
        {plumbLineX !== null && (
          <OutlinedPath
            path={buildPlumbLinePath(frame, plumbLineX)}
            variant="guide"
            isDashed
          />
        )}
        {anglePoints && (
          <AngleDrawing
            points={anglePoints}
            frame={frame}
            isMeasured={isAngleMeasured}
          />
        )}
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: "none" },
});
