import type { ColorName } from "../../../theme/colors";
import { buildCircleData, buildLineData, type LinePoints } from "./path-data";
import type { LineName } from "./progress-series";

const MAX_BAND_WIDTH = 8;
const BAND_SHARE_OF_SPACING = 0.7;
/** A point between two gaps has no line, so it keeps a marker at any density. */
const ISOLATED_MARKER_RADIUS = 2;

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

function keepIsolatedPoints(points: LinePoints): LinePoints {
  return points.filter(
    (_point, index) => !points[index - 1] && !points[index + 1],
  );
}

/** Returns a line and its markers. Pre and a second curve are dashed and hollow, so colour is not the only cue. */
export function buildLinePaths(
  name: LineName,
  points: LinePoints,
  sessionSpacing = Infinity,
): ChartPath[] {
  const { strokeWidth, markerRadius, dashArray } =
    getLineWeight(sessionSpacing);
  const isSecondary = name === "pre" || name === "secondCobbDeg";
  const stroke = isSecondary ? "controlBorder" : "primary";
  const markerData =
    markerRadius === null
      ? buildCircleData(keepIsolatedPoints(points), ISOLATED_MARKER_RADIUS)
      : buildCircleData(points, markerRadius);

  const paths: ChartPath[] = [
    {
      d: buildLineData(points),
      stroke,
      strokeWidth,
      fill: null,
      dashArray: isSecondary ? dashArray : undefined,
    },
    {
      d: markerData,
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
  const strokeWidth = Math.min(
    Math.ceil(sessionSpacing * BAND_SHARE_OF_SPACING),
    MAX_BAND_WIDTH,
  );
  return d === ""
    ? []
    : [{ d, stroke: "primaryTint", strokeWidth, fill: null }];
}
