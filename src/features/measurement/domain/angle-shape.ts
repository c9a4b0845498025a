import type { ImagePoint } from "../../../core/records/record-types";
import {
  type AnglePoints,
  calculateDirection,
  calculateShortestArm,
  calculateSweep,
} from "./angle";

/** SVG path data. */
interface AngleShape {
  readonly armsPath: string;
  /** The closed sector between the arms. */
  readonly sectorPath: string;
}

export function translatePoint(
  origin: ImagePoint,
  directionRad: number,
  distance: number,
): ImagePoint {
  return {
    x: origin.x + distance * Math.cos(directionRad),
    y: origin.y + distance * Math.sin(directionRad),
  };
}

export function formatPoint({ x, y }: ImagePoint): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

/** `maxSectorRadius` and the result have the unit of `points`. */
export function buildAngleShape(
  points: AnglePoints,
  maxSectorRadius: number,
): AngleShape {
  const [start, vertex] = points;
  const radius = Math.min(maxSectorRadius, calculateShortestArm(points));
  const direction = calculateDirection(vertex, start);
  const sweep = calculateSweep(points);
  const arcStart = formatPoint(translatePoint(vertex, direction, radius));
  const arcEnd = formatPoint(translatePoint(vertex, direction + sweep, radius));
  const radii = formatPoint({ x: radius, y: radius });

  return {
    armsPath: `M${points.map(formatPoint).join("L")}`,
    sectorPath: `M${formatPoint(vertex)}L${arcStart}A${radii} 0 0 ${sweep > 0 ? 1 : 0} ${arcEnd}Z`,
  };
}
