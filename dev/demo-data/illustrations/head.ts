import { drawBodyPart, drawCreases, FEATURE_COLOR, LIP_COLOR } from "./figure";
import type { Appearance } from "./appearance";

const HEAD_SHAPE =
  "M0,3 C16,3 24,15 24,33 C24,54 13,71 0,71 C-13,71 -24,54 -24,33 C-24,15 -16,3 0,3Z";
const CROWN_SHAPE = "M-24,39 C-31,14 -19,-2 0,-2 C19,-2 31,14 24,39";
const HAIRLINE_SHAPES = {
  bun: "C21,27 10,24 5,15 C-3,25 -20,25 -24,39Z",
  short: "C21,32 21,24 17,18 C6,22 -8,21 -17,17 C-21,24 -21,32 -24,39Z",
};
const NAPE_SHAPE = "C21,54 12,63 0,63 C-12,63 -21,54 -24,39Z";

function drawSkull({ skinColor }: Appearance): string {
  return `
    <ellipse cx="-24" cy="41" rx="3.6" ry="6.5" fill="${skinColor}"/>
    <ellipse cx="24" cy="41" rx="3.6" ry="6.5" fill="${skinColor}"/>
    ${drawBodyPart("head", HEAD_SHAPE, skinColor)}`;
}

export function drawHeadFront(appearance: Appearance): string {
  const { hairColor, hairStyle } = appearance;
  return `
    ${hairStyle === "bun" ? `<ellipse cy="-3" rx="12" ry="9" fill="${hairColor}"/>` : ""}
    <path d="M-10.5,64 V72 Q0,82 10.5,72 V64Z" fill="#4A1F14" opacity=".15"/>
    ${drawSkull(appearance)}
    <path d="${CROWN_SHAPE}${HAIRLINE_SHAPES[hairStyle]}" fill="${hairColor}"/>
    <g fill="${FEATURE_COLOR}">
      <ellipse cx="-9" cy="38" rx="1.7" ry="2.1"/><ellipse cx="9" cy="38" rx="1.7" ry="2.1"/>
    </g>
    <g fill="#E0645A" opacity=".16">
      <circle cx="-13.5" cy="48" r="4.5"/><circle cx="13.5" cy="48" r="4.5"/>
    </g>
    <g fill="none" stroke-width="1.4" stroke-linecap="round">
      <path d="M-14,33 Q-10,30 -5,32 M14,33 Q10,30 5,32" stroke="${hairColor}"/>
      <path d="M-6,56 Q0,60.5 6,56" stroke="${LIP_COLOR}"/>
    </g>
    ${drawCreases("M-3,48.5 Q0,51 3,48.5", 0.35)}`;
}

export function drawHeadBack(appearance: Appearance): string {
  const { hairColor, hairStyle } = appearance;
  const bun = `<circle cy="12" r="13" fill="${hairColor}" stroke="#FFF" stroke-opacity=".18"/>`;
  return `
    ${drawSkull(appearance)}
    <path d="${CROWN_SHAPE}${NAPE_SHAPE}" fill="${hairColor}"/>
    ${hairStyle === "bun" ? bun : ""}`;
}
