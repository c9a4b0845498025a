import type {
  Image,
  ImagePoint,
} from "../../../src/core/api/generated/types.gen";
import { drawFrontalFigure } from "./frontal-figure";
import type { Appearance } from "./appearance";
import { drawSideFigure } from "./side-figure";

export type ImageView = NonNullable<Image["view"]>;

interface PosturePhoto extends Pick<Image, "anglePoints" | "plumbLineX"> {
  readonly svg: string;
}

const PIXELS_PER_UNIT = 2.5;
const FIGURE_ORIGIN = { x: 240, y: 56 };

const WALL_BAR_RUNGS = Array.from(
  { length: 13 },
  (_, index) =>
    `<rect y="${92 + index * 34}" width="62" height="6" fill="#D9B588"/>`,
).join("");

const PLANT_LEAVES = [-42, 38, -22, 18, -3]
  .map(
    (angleDeg, index) =>
      `<path d="M0,0 C-19,-45 -15,-85 0,-${100 + index * 11} C15,-85 19,-45 0,0Z" transform="rotate(${angleDeg * 0.8})" fill="${index % 2 ? "#6FA287" : "#4F8670"}"/>`,
  )
  .join("");

const CLINIC_ROOM = `
  <linearGradient id="wall" x2="1" y2=".4"><stop stop-color="#F6F2EA"/><stop offset="1" stop-color="#E3DDD1"/></linearGradient>
  <linearGradient id="floor" x2="0" y2="1"><stop stop-color="#CDAE88"/><stop offset="1" stop-color="#DEC3A0"/></linearGradient>
  <radialGradient id="shadow"><stop stop-opacity=".35"/><stop offset="1" stop-opacity="0"/></radialGradient>
  <rect width="480" height="640" fill="url(#wall)"/>
  <rect x="112" y="24" width="256" height="522" rx="5" fill="#DCEBEA"/>
  <path d="M117,44 V530" stroke="#8FB2B4" stroke-width="10" stroke-dasharray=".8 15.2"/>
  <path d="M121,44 V530" stroke="#8FB2B4" stroke-width="18" stroke-dasharray=".8 79.2"/>
  <rect y="540" width="480" height="16" fill="#FBFAF6"/>
  <rect y="556" width="480" height="84" fill="url(#floor)"/>
  <path d="M40,556 L-20,640 M120,556 L84,640 M200,556 L188,640 M280,556 L292,640 M360,556 L396,640 M440,556 L500,640" stroke="#B8976F" opacity=".5"/>
  ${WALL_BAR_RUNGS}
  <rect x="58" y="70" width="11" height="492" rx="3" fill="#C79E6C"/>
  <g transform="translate(428 530)">
    <ellipse cx="4" cy="46" rx="36" ry="7" fill="url(#shadow)"/>
    ${PLANT_LEAVES}
    <path d="M-24,-6 H24 L18,46 H-18Z" fill="#C98A6B"/>
  </g>
  <path d="M146,574 H334 L352,616 H128Z" fill="#7FA9AE"/>
  <ellipse cx="240" cy="594" rx="72" ry="10" fill="url(#shadow)"/>`;

/** `deviation` runs from 0 (aligned) to 1. */
export function drawPosturePhoto(
  appearance: Appearance,
  view: ImageView,
  deviation: number,
): PosturePhoto {
  const { markup, landmarks } =
    view === "front" || view === "back"
      ? drawFrontalFigure(appearance, deviation, view)
      : drawSideFigure(appearance, deviation);
  const scaleX = view === "right" ? -1 : 1;
  const convertToPixels = ({ x, y }: ImagePoint): ImagePoint => ({
    x: Math.round((FIGURE_ORIGIN.x + x * scaleX) * PIXELS_PER_UNIT),
    y: Math.round((FIGURE_ORIGIN.y + y) * PIXELS_PER_UNIT),
  });
  const [start, vertex, end] = landmarks;

  return {
    svg: `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 480 640" width="${480 * PIXELS_PER_UNIT}" height="${640 * PIXELS_PER_UNIT}">
      ${CLINIC_ROOM}
      <g transform="translate(${FIGURE_ORIGIN.x} ${FIGURE_ORIGIN.y}) scale(${scaleX} 1)">${markup}</g>
    </svg>`,
    anglePoints: [
      convertToPixels(start),
      convertToPixels(vertex),
      convertToPixels(end),
    ],
    plumbLineX: FIGURE_ORIGIN.x * PIXELS_PER_UNIT,
  };
}
