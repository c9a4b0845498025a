import type { ImagePoint } from "../../../core/records/record-types";
import type { ImageSize } from "../../../core/services/media-services";
import { calculateDistance } from "./angle";

/** The side of a handle's touch target, in screen points. */
export const HANDLE_SIZE = 48;

const PREFERRED_OFFSET: ImagePoint = { x: 38, y: 38 };

// A finger covers what lies below its tip, so positions above the point come last.
const HANDLE_OFFSETS: readonly ImagePoint[] = [
  PREFERRED_OFFSET,
  { x: -38, y: 38 },
  { x: 54, y: 0 },
  { x: -54, y: 0 },
  { x: 44, y: -32 },
  { x: -44, y: -32 },
];

export function addPoints(first: ImagePoint, second: ImagePoint): ImagePoint {
  return { x: first.x + second.x, y: first.y + second.y };
}

function isHandleInside({ x, y }: ImagePoint, viewport: ImageSize): boolean {
  const edgeDistance = Math.min(x, y, viewport.width - x, viewport.height - y);
  return edgeDistance >= HANDLE_SIZE / 2;
}

/** Gives each marker a handle beside its point: inside `viewport`, and clear of the others where possible. */
export function layOutHandles<Marker extends { readonly point: ImagePoint }>(
  markers: readonly Marker[],
  viewport: ImageSize,
): (Marker & { readonly handleOffset: ImagePoint })[] {
  const obstacles = markers.map(({ point }) => point);

  return markers.map((marker) => {
    const insideOffsets = HANDLE_OFFSETS.filter((offset) =>
      isHandleInside(addPoints(marker.point, offset), viewport),
    );
    const clearOffset = insideOffsets.find((offset) => {
      const center = addPoints(marker.point, offset);
      return obstacles.every(
        (obstacle) => calculateDistance(obstacle, center) >= HANDLE_SIZE,
      );
    });
    const handleOffset = clearOffset ?? insideOffsets[0] ?? PREFERRED_OFFSET;
    obstacles.push(addPoints(marker.point, handleOffset));
    return { ...marker, handleOffset };
  });
}
