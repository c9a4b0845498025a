import {
  drawBodyPart,
  drawCreases,
  drawMarkers,
  SHORTS_COLOR,
  type Figure,
} from "./figure";
import { drawHeadBack, drawHeadFront } from "./head";
import type { Appearance } from "./appearance";
import {
  interpolateKeyframes,
  mirrorOutline,
  mirrorWarp,
  traceOutline,
  warpPath,
  type Keyframes,
  type Warp,
} from "./paths";

const BODY_OUTLINE = mirrorOutline(`
  0,56 10,60 10.5,79 16,91 33,99 49,106 57,122 60,152 63,190 67,215 68,245 68,266
  72,282 70,300 65,307 61,298 57,286 58,266 54,240 48,205 45,178 42.5,146 40.5,146
  39,168 35,192 34,210 38,235 46,262 48,288 45,325 38,365 35,388 36,412 36,435
  30,475 25,506 27,520 32,533 27,538 13,538 9,533 11,518 11,503 10,470 7,435 9,405
  8,385 7,360 4,325 2.5,298 0,291`);
const TOP_OUTLINE = `
  21,94 24,94 32,98 33,101 34,123 41,144 39.5,168 35.5,192 34.5,210 39,236 37,239 0,242`;
const SHORTS_SHAPE =
  "M-42,230 L42,230 L50,265 L52,322 L0,326 L-52,322 L-50,265Z";
const SHOULDER_Y = 100;
const VIEW_DETAILS = {
  front: {
    drawHead: drawHeadFront,
    neckline: "0,124 15,116",
    creases:
      "M5,101 Q11,98 18,99 M15,390 Q22,397 29,390 M16,533 L16,537 M21,533 L22,537",
  },
  back: {
    drawHead: drawHeadBack,
    neckline: "0,110 14,105",
    creases:
      "M13,124 Q11,146 20,156 Q28,150 31,138 M14,389 Q22,392 30,389 M18,494 L18,522",
  },
};

/** Toward the patient's right in the thorax, and toward their left in the lumbar spine. */
const LATERAL_OFFSETS: Keyframes = [
  [60, 3],
  [100, 5],
  [150, 10],
  [185, 4],
  [215, -4],
  [262, -5],
  [385, -1],
  [508, 0],
];
const TILT_SLOPES: Keyframes = [
  [60, 0],
  [100, -0.11],
  [190, -0.08],
  [250, 0.04],
  [385, 0],
];

/** `deviation` runs from 0 (symmetric) to 1. */
export function drawFrontalFigure(
  appearance: Appearance,
  deviation: number,
  view: "front" | "back",
): Figure {
  const { drawHead, neckline, creases } = VIEW_DETAILS[view];
  const amplitude = view === "back" ? deviation : -deviation;
  const warp: Warp = ({ x, y }) => {
    // The arms hang from the shoulders instead of following the spine.
    const isForearm = y > 195 && y < 310 && Math.abs(x) > (y < 230 ? 44 : 53);
    const anchorY = isForearm ? SHOULDER_Y : y;
    const abductionX = isForearm ? Math.sign(x) * (y - 195) * 0.05 : 0;
    return {
      x:
        x +
        abductionX +
        amplitude * interpolateKeyframes(LATERAL_OFFSETS, anchorY),
      y: y + amplitude * interpolateKeyframes(TILT_SLOPES, anchorY) * x,
    };
  };
  const neck = warp({ x: 0, y: 70 });
  const landmarks = [
    warp({ x: 0, y: 97 }),
    warp({ x: 0, y: 152 }),
    warp({ x: 0, y: 218 }),
  ] as const;
  const sideMarkers = [warp, mirrorWarp(warp)].flatMap((sideWarp) => [
    sideWarp({ x: 45, y: 110 }),
    sideWarp({ x: 27, y: 252 }),
  ]);
  const clothing = `
    <path d="${warpPath(SHORTS_SHAPE, warp)}" fill="${SHORTS_COLOR}"/>
    <path d="${traceOutline(mirrorOutline(neckline + TOP_OUTLINE), warp)}" fill="${appearance.topColor}"/>`;

  const markup = `
    ${drawBodyPart("body", traceOutline(BODY_OUTLINE, warp), appearance.skinColor, clothing)}
    ${drawCreases(warpPath(creases, warp) + warpPath(creases, mirrorWarp(warp)))}
    <g transform="translate(${neck.x}) rotate(${-5 * amplitude} 0 70)">${drawHead(appearance)}</g>
    ${drawMarkers([...landmarks, ...sideMarkers])}`;
  return { markup, landmarks };
}
