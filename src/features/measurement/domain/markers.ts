import type {
  ImagePoint,
  PatientImage,
} from "../../../core/records/record-types";
import type { ImageSize } from "../../../core/services/media-services";
import { roundToOneDecimal } from "../../../i18n/decimal";
import { clampValue } from "./image-frame";

export const TOOLS = ["angle", "plumbLine"] as const;
export type Tool = (typeof TOOLS)[number];

/** A marker is a point that the user can move. */
export const TOOL_MARKER_IDS = {
  angle: ["start", "vertex", "end"],
  plumbLine: ["plumbLine"],
} as const;
export type MarkerId = (typeof TOOL_MARKER_IDS)[Tool][number];
export type Markers = Readonly<Record<MarkerId, ImagePoint>>;

export const TOOL_FIELDS = {
  angle: "anglePoints",
  plumbLine: "plumbLineX",
} as const;
type Annotations = Pick<PatientImage, (typeof TOOL_FIELDS)[Tool]>;

/** A plumb line that was never moved hangs in the middle. */
export function getPlumbLineX({ plumbLineX, width }: PatientImage): number {
  return plumbLineX ?? width / 2;
}

/** Keeps the result on the image, to a tenth of a pixel. */
export function movePoint(
  point: ImagePoint,
  offset: ImagePoint,
  { width, height }: ImageSize,
): ImagePoint {
  return {
    x: roundToOneDecimal(clampValue(point.x + offset.x, 0, width)),
    y: roundToOneDecimal(clampValue(point.y + offset.y, 0, height)),
  };
}

/** Returns the stored positions, or else the initial ones. `plumbMarkerY` is never stored. */
export function getMarkers(
  image: PatientImage,
  plumbMarkerY: number | null,
): Markers {
  function scalePoint(x: number, y: number): ImagePoint {
    return { x: Math.round(x * image.width), y: Math.round(y * image.height) };
  }
  const [start, vertex, end] = image.anglePoints ?? [
    scalePoint(0.4, 0.3),
    scalePoint(0.4, 0.6),
    scalePoint(0.7, 0.6),
  ];
  const ankleY = scalePoint(0.5, 0.85).y;
  const plumbLine = { x: getPlumbLineX(image), y: plumbMarkerY ?? ankleY };
  return { start, vertex, end, plumbLine };
}

export function buildAnnotation(
  tool: Tool,
  { start, vertex, end, plumbLine }: Markers,
): Partial<Annotations> {
  return tool === "angle"
    ? { anglePoints: [start, vertex, end] }
    : { plumbLineX: plumbLine.x };
}
