import type { Scoliosis } from "../../../core/records/record-types";

/** Twelve thoracic and five lumbar vertebrae. Index 0 is T1. */
const VERTEBRA_COUNT = 17;

interface CurveSpan {
  readonly startIndex: number;
  readonly endIndex: number;
  /** 1 bulges toward the recorded side, and -1 away from it. */
  readonly direction: 1 | -1;
}

const CURVE_SPANS: Record<NonNullable<Scoliosis["curveType"]>, CurveSpan[]> = {
  thoracic: [{ startIndex: 0, endIndex: 13, direction: 1 }],
  thoracolumbar: [{ startIndex: 5, endIndex: 17, direction: 1 }],
  lumbar: [{ startIndex: 9, endIndex: 18, direction: 1 }],
  double: [
    { startIndex: 0, endIndex: 12, direction: 1 },
    { startIndex: 8, endIndex: 18, direction: -1 },
  ],
};

function calculateSpanOffset(
  { startIndex, endIndex, direction }: CurveSpan,
  index: number,
): number {
  if (index <= startIndex || index >= endIndex) return 0;
  const fraction = (index - startIndex) / (endIndex - startIndex);
  return direction * Math.sin(Math.PI * fraction) ** 2;
}

/**
 * Returns each vertebra's offset, from -1 (the patient's left) to 1. The shape is
 * schematic: it ignores the measurements, and is straight until type and side are recorded.
 */
export function calculateVertebraOffsets({
  curveType,
  side,
}: Pick<Scoliosis, "curveType" | "side">): number[] {
  const spans = curveType && side ? CURVE_SPANS[curveType] : [];
  const sideSign = side === "left" ? -1 : 1;

  return Array.from({ length: VERTEBRA_COUNT }, (_, index) =>
    spans.reduce(
      (offset, span) => offset + sideSign * calculateSpanOffset(span, index),
      0,
    ),
  );
}
