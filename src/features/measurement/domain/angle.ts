import type {
  ImagePoint,
  PatientImage,
} from "../../../core/records/record-types";
import { roundToOneDecimal } from "../../../i18n/decimal";

/** The vertex is the second point. */
export type AnglePoints = NonNullable<PatientImage["anglePoints"]>;

export function calculateDistance(start: ImagePoint, end: ImagePoint): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

/** Returns radians, clockwise from the positive x axis, because y grows downwards. */
export function calculateDirection(start: ImagePoint, end: ImagePoint): number {
  return Math.atan2(end.y - start.y, end.x - start.x);
}

export function calculateShortestArm([
  start,
  vertex,
  end,
]: AnglePoints): number {
  return Math.min(
    calculateDistance(vertex, start),
    calculateDistance(vertex, end),
  );
}

/** Returns the clockwise rotation from the first arm to the second, from -π to π. */
export function calculateSweep([start, vertex, end]: AnglePoints): number {
  const difference =
    calculateDirection(vertex, end) - calculateDirection(vertex, start);
  return Math.atan2(Math.sin(difference), Math.cos(difference));
}

/** Returns 0 to 180 with one decimal, or null when `points` is null or an arm has no length. */
export function calculateAngleDeg(points: AnglePoints | null): number | null {
  if (points === null || calculateShortestArm(points) === 0) return null;
  return roundToOneDecimal((Math.abs(calculateSweep(points)) * 180) / Math.PI);
}
