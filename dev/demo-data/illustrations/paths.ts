import type { ImagePoint } from "../../../src/core/api/generated/types.gen";

/** Moves a point of the upright figure to where a posture puts it. */
export type Warp = (point: ImagePoint) => ImagePoint;

/** Pairs of a height and the value there, in ascending order of height. */
export type Keyframes = readonly (readonly [y: number, value: number])[];

export function interpolateKeyframes(keyframes: Keyframes, y: number): number {
  const previous = keyframes.findLast(([keyY]) => keyY <= y);
  const next = keyframes.find(([keyY]) => keyY > y);
  if (!previous || !next) return (previous ?? next)?.[1] ?? 0;
  const ratio = (y - previous[0]) / (next[0] - previous[0]);
  return previous[1] + (next[1] - previous[1]) * ratio;
}

/** Parses SVG's `points` syntax: `x,y x,y …`. */
function parsePoints(points: string): ImagePoint[] {
  return Array.from(points.matchAll(/([-\d.]+),([-\d.]+)/g), ([, x, y]) => ({
    x: Number(x),
    y: Number(y),
  }));
}

function formatPoint({ x, y }: ImagePoint): string {
  return `${x.toFixed(1)},${y.toFixed(1)}`;
}

/** Completes the right half of an outline with its reflection in x = 0. */
export function mirrorOutline(rightHalf: string): string {
  const leftHalf = parsePoints(rightHalf)
    .filter(({ x }) => x !== 0)
    .map(({ x, y }) => formatPoint({ x: -x, y }))
    .reverse();
  return [rightHalf, ...leftHalf].join(" ");
}

export function mirrorWarp(warp: Warp): Warp {
  return ({ x, y }) => warp({ x: -x, y });
}

/** `pathData` must use absolute commands with `x,y` pairs only. */
export function warpPath(pathData: string, warp: Warp): string {
  return pathData.replace(/[-\d.]+,[-\d.]+/g, (pair) =>
    parsePoints(pair).map(warp).map(formatPoint).join(),
  );
}

/** Returns the path data of a closed Catmull-Rom spline through `outline`. */
export function traceOutline(outline: string, warp: Warp): string {
  const points = parsePoints(outline).map(warp);
  const segments = points.map((start, index) => {
    const [before = start, end = start, after = start] = [-1, 1, 2].map(
      (offset) => points.at((index + offset) % points.length),
    );
    const controlPoints = [
      {
        x: start.x + (end.x - before.x) / 6,
        y: start.y + (end.y - before.y) / 6,
      },
      {
        x: end.x - (after.x - start.x) / 6,
        y: end.y - (after.y - start.y) / 6,
      },
    ];
    const move = index === 0 ? `M${formatPoint(start)}` : "";
    return `${move}C${[...controlPoints, end].map(formatPoint).join(" ")}`;
  });
  return `${segments.join("")}Z`;
}
