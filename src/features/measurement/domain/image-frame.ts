import type { ImagePoint } from "../../../core/records/record-types";
import type { ImageSize } from "../../../core/services/media-services";
import type { AnglePoints } from "./angle";

/** Where an image is drawn within a viewport, in screen points. */
export interface ImageFrame extends ImageSize {
  readonly left: number;
  readonly top: number;
  /** Screen points per image pixel. */
  readonly scale: number;
}

export function clampValue(
  value: number,
  minimum: number,
  maximum: number,
): number {
  return Math.min(Math.max(value, minimum), maximum);
}

function centerImage(
  image: ImageSize,
  viewport: ImageSize,
  selectScale: (widthScale: number, heightScale: number) => number,
): ImageFrame {
  const scale = selectScale(
    viewport.width / image.width,
    viewport.height / image.height,
  );
  const width = image.width * scale;
  const height = image.height * scale;
  const left = (viewport.width - width) / 2;
  return { left, top: (viewport.height - height) / 2, width, height, scale };
}

/** Shows the whole image, centred. */
export function fitImage(image: ImageSize, viewport: ImageSize): ImageFrame {
  return centerImage(image, viewport, Math.min);
}

/** Fills the viewport, with the pixel column `focusX` as near to its centre as the edges allow. */
export function cropImage(
  image: ImageSize,
  viewport: ImageSize,
  focusX: number,
): ImageFrame {
  const frame = centerImage(image, viewport, Math.max);
  const left = viewport.width / 2 - focusX * frame.scale;
  return { ...frame, left: clampValue(left, viewport.width - frame.width, 0) };
}

/** Converts image pixels to screen points. */
export function projectPoint(
  { x, y }: ImagePoint,
  { left, top, scale }: ImageFrame,
): ImagePoint {
  return { x: left + x * scale, y: top + y * scale };
}

export function projectAnglePoints(
  [start, vertex, end]: AnglePoints,
  frame: ImageFrame,
): AnglePoints {
  return [
    projectPoint(start, frame),
    projectPoint(vertex, frame),
    projectPoint(end, frame),
  ];
}
