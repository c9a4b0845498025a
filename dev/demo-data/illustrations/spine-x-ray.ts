import { mirrorOutline, traceOutline } from "./paths";

const CERVICAL_COUNT = 3;
const THORACIC_COUNT = 12;
const VERTEBRA_COUNT = 20;
const CURVE_START_Y = 80;
const CURVE_END_Y = 490;

const TORSO_OUTLINE = mirrorOutline(`
  0,-30 42,-20 48,46 110,76 180,100 208,180 262,330 232,350 176,240 150,200 142,230 134,310 120,400 144,490 166,580
  166,680 0,690`);
const HALF_SKELETON = `
  <path d="M14,96 C50,104 84,78 136,92" fill="none" stroke-width="9" stroke-opacity=".5"/>
  <path d="M132,120 C132,96 166,96 170,122 L256,340 H238 L150,144 C138,140 132,132 132,120Z"/>
  <path d="M30,500 C44,454 104,446 126,482 C134,512 106,540 102,572 C92,594 78,628 52,630 C32,626 20,612 3,610 V592 C40,592 68,574 62,548 C56,532 34,530 30,500Z"/>
  <path d="M88,584 C86,558 120,556 124,580 L148,592 L144,660 H116 L114,612 C100,604 90,598 88,584Z"/>
  <path d="M0,492 H34 C38,520 18,552 0,570" />
  <ellipse cx="52" cy="607" rx="15" ry="11" fill="#18222B" fill-opacity=".9"/>`;

/** One sine period: convex to the right in the thorax, then to the left. */
function getSpineX(y: number, amplitude: number): number {
  const ratio = (y - CURVE_START_Y) / (CURVE_END_Y - CURVE_START_Y);
  if (ratio <= 0 || ratio >= 1) return 0;
  return (
    amplitude *
    Math.sin(2 * Math.PI * ratio) *
    Math.sqrt(Math.sin(Math.PI * ratio))
  );
}

function drawRibPair(ribIndex: number, x: number, y: number): string {
  const span = 52 + 68 * Math.sin(((ribIndex + 0.4) / 14) * Math.PI);
  return [-1, 1]
    .map((direction) => {
      const endX = x * 0.3 + direction * span;
      return `<path d="M${x + direction * 16},${y} C${x + direction * span * 0.5},${y - 16 + ribIndex * 1.6} ${endX},${y + ribIndex} ${endX},${y + 30 + ribIndex * 1.5}" fill="none" stroke-width="7" stroke-opacity=".3"/>`;
    })
    .join("");
}

function drawVertebra(index: number, amplitude: number): string {
  const y = 22 + index * 16.4 + index ** 2 * 0.385;
  const x = getSpineX(y, amplitude);
  const slope =
    (getSpineX(y + 5, amplitude) - getSpineX(y - 5, amplitude)) / 10;
  const width = 26 + index * 1.05;
  const height = 12.5 + index * 0.62;
  const ribIndex = index - CERVICAL_COUNT;
  return `
    ${ribIndex >= 0 && ribIndex < THORACIC_COUNT ? drawRibPair(ribIndex, x, y) : ""}
    <g transform="translate(${x} ${y}) rotate(${(-Math.atan(slope) * 180) / Math.PI})">
      <path d="M${-width * 0.76},-1 H${width * 0.76}" stroke-width="5" stroke-opacity=".25"/>
      <rect x="${-width / 2}" y="${-height / 2}" width="${width}" height="${height}" rx="4" fill-opacity=".58"/>
      <ellipse cx="${-width * 0.3}" cy="-2" rx="2.6" ry="3.4"/>
      <ellipse cx="${width * 0.3}" cy="-2" rx="2.6" ry="3.4"/>
      <ellipse cx="${-x * 0.15}" cy="3" rx="2" ry="${height * 0.3}" fill-opacity=".7"/>
    </g>`;
}

/** Draws a double curve from behind. `cobbDeg` sets its size, not an exact angle. */
export function drawSpineXRay(cobbDeg: number): string {
  const vertebrae = Array.from({ length: VERTEBRA_COUNT }, (_, index) =>
    drawVertebra(index, cobbDeg * 0.75),
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-240 0 480 640" width="900" height="1200">
      <radialGradient id="tissue" r=".62"><stop stop-color="#51626F"/><stop offset="1" stop-color="#141C24"/></radialGradient>
      <radialGradient id="lung"><stop offset=".55" stop-color="#090E13" stop-opacity=".85"/><stop offset="1" stop-color="#090E13" stop-opacity="0"/></radialGradient>
      <rect x="-240" width="480" height="640" fill="#06090D"/>
      <path d="${traceOutline(TORSO_OUTLINE, (point) => point)}" fill="url(#tissue)"/>
      <ellipse cx="-64" cy="200" rx="62" ry="122" fill="url(#lung)"/>
      <ellipse cx="72" cy="196" rx="60" ry="118" fill="url(#lung)"/>
      <g fill="#DCE8F0" fill-opacity=".3" stroke="#DCE8F0" stroke-opacity=".45" stroke-width="1.4" stroke-linecap="round">
        ${HALF_SKELETON}
        <g transform="scale(-1 1)">${HALF_SKELETON}</g>
        ${vertebrae.join("")}
      </g>
      <path d="M196,50 V24 H205 C216,24 216,38 205,38 H196 M204,38 L214,50" fill="none" stroke="#FFF" stroke-width="3"/>
    </svg>`;
}
