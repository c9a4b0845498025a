import { roundToOneDecimal } from "../../../i18n/decimal";

interface Point {
  readonly x: number;
  readonly y: number;
}

/** Null is a gap. */
export type LinePoints = readonly (Point | null)[];

function formatPoint({ x, y }: Point): string {
  return `${roundToOneDecimal(x)} ${roundToOneDecimal(y)}`;
}

/** Returns SVG path data that joins neighbouring points and breaks at each gap. */
export function buildLineData(points: LinePoints): string {
  return points
    .map((point, index) => {
      if (!point) return "";
      return `${points[index - 1] ? "L" : "M"}${formatPoint(point)}`;
    })
    .join("");
}

export function buildCircleData({ x, y }: Point, radius: number): string {
  const start = formatPoint({ x: x - radius, y });
  const halfCircle = `a${radius} ${radius} 0 1 0`;
  return `M${start}${halfCircle} ${2 * radius} 0${halfCircle} ${-2 * radius} 0Z`;
}
