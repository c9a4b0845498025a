import {
  drawBodyPart,
  drawCreases,
  drawMarkers,
  FEATURE_COLOR,
  LIP_COLOR,
  SHORTS_COLOR,
  type Figure,
} from "./figure";
import type { Appearance } from "./appearance";
import {
  interpolateKeyframes,
  traceOutline,
  warpPath,
  type Keyframes,
  type Warp,
} from "./paths";

const BODY_OUTLINE = `
  49,2 66,7 76,22 76,40 69,55 65,68 68,83 78,100 86,125 86,150 80,180 73,208
  75,230 84,251 87,272 82,293 78,312 75,345 69,378 70,398 76,424 75,450 68,484
  65,508 69,527 66,537 52,538 30,538 10,538 5,534 18,527 36,514 46,496 45,460
  42,422 39,400 35,385 34,366 27,330 26,296 27,268 24,240 24,215 24,190 20,160
  21,137 29,113 39,95 41,82 37,72 26,71 22,65 21,56 21,51 16,46 21,35 21,28
  24,16 34,6`;
const ARM_OUTLINE = `
  57,103 69,111 72,132 70,165 67,198 63,225 53,262 53,284 47,305 41,303 38,284
  41,262 43,228 46,198 44,165 42,132 46,112`;
const HAIR_OUTLINES = {
  bun: `
    21,22 25,9 37,1 52,-1 68,4 76,13 85,9 94,16 94,28 85,34 79,33 77,45 68,59
    61,52 57,37 48,33 42,36 36,23 28,20`,
  short: `
    20,17 23,6 36,0 52,-1 68,4 78,20 78,40 69,57 62,51 57,36 48,34 44,41 40,30
    36,19 27,19`,
};
const TOP_SHAPE =
  "M0,128 L28,118 Q44,112 50,96 L62,90 L100,104 L110,150 L110,232 L0,238 L0,180Z";
const SHORTS_SHAPE = "M0,236 L110,230 L110,324 L0,320Z";
const CENTER_X = 53;
const WIDTH_SCALE = 1.06;

/** Forward head, rounded upper back, arched lower back and locked knees. */
const SAGITTAL_OFFSETS: Keyframes = [
  [0, -23],
  [70, -25],
  [95, -10],
  [125, 5],
  [150, 10],
  [180, 4],
  [210, -8],
  [235, -8],
  [268, 0],
  [385, 6],
  [508, 0],
];
const HEIGHT_LOSSES: Keyframes = [
  [70, 9],
  [150, 3],
  [268, 0],
];

/** Draws the patient's left side. `deviation` runs from 0 (aligned) to 1. */
export function drawSideFigure(
  appearance: Appearance,
  deviation: number,
): Figure {
  const { skinColor, hairColor, hairStyle, topColor } = appearance;
  const warp: Warp = ({ x, y }) => ({
    x:
      (x - CENTER_X) * WIDTH_SCALE +
      deviation * interpolateKeyframes(SAGITTAL_OFFSETS, y),
    y: y + deviation * interpolateKeyframes(HEIGHT_LOSSES, y),
  });
  // The arm hangs from the shoulder instead of following the spine.
  const armWarp: Warp = ({ x, y }) => ({
    x: x - CENTER_X - deviation * (y / 22),
    y: y + deviation * 6,
  });
  const ear = warp({ x: 51, y: 42 });
  const shoulder = armWarp({ x: 55, y: 113 });
  const hip = warp({ x: 59, y: 266 });
  const arm = traceOutline(ARM_OUTLINE, armWarp);
  const eye = warp({ x: 27.5, y: 35 });
  const clothing = `
    <path d="${warpPath(SHORTS_SHAPE, warp)}" fill="${SHORTS_COLOR}"/>
    <path d="${warpPath(TOP_SHAPE, warp)}" fill="${topColor}"/>`;

  const markup = `
    ${drawBodyPart("body", traceOutline(BODY_OUTLINE, warp), skinColor, clothing)}
    ${drawBodyPart("arm", arm, skinColor)}
    ${drawCreases(arm, 0.14)}
    <path d="${traceOutline(HAIR_OUTLINES[hairStyle], warp)}" fill="${hairColor}"/>
    <ellipse cx="${ear.x + 1}" cy="${ear.y}" rx="4.6" ry="7" fill="${skinColor}"/>
    ${drawCreases(warpPath("M51,38 Q56,38 53,46 M37,71 Q48,67 50,54 M39,378 Q43,386 41,394", warp))}
    <ellipse cx="${eye.x}" cy="${eye.y}" rx="1.4" ry="1.8" fill="${FEATURE_COLOR}"/>
    <g fill="none" stroke-width="1.3" stroke-linecap="round">
      <path d="${warpPath("M23.5,30 Q28,28 32,30", warp)}" stroke="${hairColor}"/>
      <path d="${warpPath("M21.7,57 Q25,58 27.5,56.5", warp)}" stroke="${LIP_COLOR}"/>
    </g>
    ${drawMarkers([shoulder, hip, warp({ x: 53, y: 386 }), warp({ x: 56, y: 514 })])}`;
  return { markup, landmarks: [ear, shoulder, hip] };
}
