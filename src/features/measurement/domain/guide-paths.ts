import type { ImagePoint } from "../../../core/records/record-types";
import { calculateDirection } from "./angle";
import { formatPoint, translatePoint } from "./angle-shape";
import { type ImageFrame, projectPoint } from "./image-frame";

const CELLS_PER_LONG_EDGE = 16;
const RING_RADIUS = 8;

/** Returns SVG path data in screen points. `plumbLineX` is in image pixels. */
export function buildPlumbLinePath(
  frame: ImageFrame,
  plumbLineX: number,
): string {
  const start = projectPoint({ x: plumbLineX, y: 0 }, frame);
  return `M${formatPoint(start)}v${frame.height}`;
}

/** Returns square cells, with one of the vertical lines on the plumb line. */
export function buildGridPath(frame: ImageFrame, plumbLineX: number): string {
  const { left, top, width, height, scale } = frame;
  const cellSize = Math.max(width, height) / CELLS_PER_LONG_EDGE;
  const lines: string[] = [];
  for (let x = (plumbLineX * scale) % cellSize; x < width; x += cellSize) {
    lines.push(`M${formatPoint({ x: left + x, y: top })}v${height}`);
  }
  for (let y = cellSize; y < height; y += cellSize) {
    lines.push(`M${formatPoint({ x: left, y: top + y })}h${width}`);
  }
  return lines.join("");
}

/** Returns an open ring around `point`, and a line from the ring to `handleCenter`. */
export function buildMarkerPath(
  point: ImagePoint,
  handleCenter: ImagePoint,
): string {
  const direction = calculateDirection(point, handleCenter);
  const lineStart = formatPoint(translatePoint(point, direction, RING_RADIUS));
  const ringStart = formatPoint(translatePoint(point, 0, RING_RADIUS));
  const arc = `a${RING_RADIUS} ${RING_RADIUS} 0 1 0`;
  const ring = `M${ringStart}${arc} ${-2 * RING_RADIUS} 0${arc} ${2 * RING_RADIUS} 0`;
  return `${ring}M${lineStart}L${formatPoint(handleCenter)}`;
}
