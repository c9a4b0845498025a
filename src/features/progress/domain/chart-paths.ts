import type { ColorName } from "../../../theme/colors";
import { buildCircleData, buildLineData, type LinePoints } from "./path-data";
import type { LineName } from "./progress-series";

const MAX_BAND_WIDTH = 8;
const MIN_MARKER_RADIUS = 2;

/** One SVG `<path>`, to be drawn with round line joins. A null colour is `none`. */
export interface ChartPath {
  readonly d: string;
  readonly stroke: ColorName;
  readonly strokeWidth: number;
  readonly fill: ColorName | null;
  readonly dashArray?: string;
}

interface LineWeight {
  readonly strokeWidth: number;
  /** Null marks isolated points only. */
  readonly markerRadius: number | null;
  readonly dashArray?: string;
}

/** Marks get lighter as `sessionSpacing`, the distance between two sessions, shrinks. */
function getLineWeight(sessionSpacing: number): LineWeight {
  if (sessionSpacing >= 20)
    return { strokeWidth: 2, markerRadius: 4, dashArray: "3 4" };
  if (sessionSpacing >= 9)
    return { strokeWidth: 1.5, markerRadius: 2.5, dashArray: "3 3" };
  if (sessionSpacing >= 3)
    return { strokeWidth: 1.5, markerRadius: null, dashArray: "2 2" };
  return { strokeWidth: 1, markerRadius: null };
}

/** A point between two gaps has no line and twice the room, so it gets a marker at any density. */
function buildMarkerData(points: LinePoints, sessionSpacing: number): string {
  const joinedRadius = getLineWeight(sessionSpacing).markerRadius;
  const isolatedRadius =
    getLineWeight(2 * sessionSpacing).markerRadius ?? MIN_MARKER_RADIUS;
  return points
    .map((point, index) => {
      const isJoined = points[index - 1] ?? points[index + 1];
      const radius = isJoined ? joinedRadius : isolatedRadius;
      return point && radius ? buildCircleData(point, radius) : "";
    })
    .join("");
}

/** Returns a line and its markers. Pre and a second curve are dashed and hollow, so colour is not the only cue. */
export function buildLinePaths(
  name: LineName,
  points: LinePoints,
  sessionSpacing = Infinity,
): ChartPath[] {
  const { strokeWidth, dashArray } = getLineWeight(sessionSpacing);
  const isSecondary = name === "pre" || name === "secondCobbDeg";
  const stroke = isSecondary ? "controlBorder" : "primary";

  const paths: ChartPath[] = [
    {
      d: buildLineData(points),
      stroke,
      strokeWidth,
      fill: null,
      dashArray: isSecondary ? dashArray : undefined,
    },
    {
      d: buildMarkerData(points, sessionSpacing),
      stroke,
      strokeWidth,
      fill: isSecondary ? "surface" : stroke,
    },
  ];
  return paths.filter((path) => path.d !== "");
}

/** Returns the bands that join each session's Pre to its Post. */
export function buildBandPaths(
  prePoints: LinePoints,
  postPoints: LinePoints,
  sessionSpacing: number,
): ChartPath[] {
  const d = prePoints
    .map((prePoint, index) => {
      const postPoint = postPoints[index];
      return prePoint && postPoint ? buildLineData([prePoint, postPoint]) : "";
    })
    .join("");
  // Dense bands merge into one area.
  const strokeWidth = Math.min(Math.ceil(sessionSpacing), MAX_BAND_WIDTH);
  return d === ""
    ? []
    : [{ d, stroke: "primaryTint", strokeWidth, fill: null }];
}
