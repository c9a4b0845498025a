import type { ImagePoint } from "../../src/core/records/record-types";

const ARM_LENGTH_PX = 1000;

export interface KnownAngle {
  readonly orientation: "portrait" | "landscape";
  readonly width: number;
  readonly height: number;
  readonly angleDeg: number;
  /** Image pixels by the name of the handle that belongs there. */
  readonly marks: Readonly<Record<string, ImagePoint>>;
}

function buildMarks(
  vertex: ImagePoint,
  firstArmDeg: number,
  secondArmDeg: number,
): KnownAngle["marks"] {
  function getArmEnd(directionDeg: number): ImagePoint {
    const radians = (directionDeg * Math.PI) / 180;
    return {
      x: vertex.x + ARM_LENGTH_PX * Math.cos(radians),
      y: vertex.y - ARM_LENGTH_PX * Math.sin(radians),
    };
  }
  return {
    "Point A": getArmEnd(firstArmDeg),
    "Point B": vertex,
    "Point C": getArmEnd(secondArmDeg),
  };
}

export const KNOWN_ANGLES: readonly KnownAngle[] = [
  {
    orientation: "portrait",
    width: 1536,
    height: 2048,
    angleDeg: 62.5,
    marks: buildMarks({ x: 300, y: 1500 }, 80, 17.5),
  },
  {
    orientation: "landscape",
    width: 2048,
    height: 1152,
    angleDeg: 117.3,
    marks: buildMarks({ x: 1050, y: 950 }, 152.3, 35),
  },
];
