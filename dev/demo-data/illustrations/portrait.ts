import { drawBodyPart } from "./figure";
import { drawHeadFront } from "./head";
import type { Appearance } from "./appearance";

const BUST_SHAPE =
  "M-10.5,60 V76 C-12,86 -44,84 -48,116 H48 C44,84 12,86 10.5,76 V60Z";

export function drawPortrait(appearance: Appearance): string {
  const { skinColor, topColor } = appearance;
  const top = `<path d="M-60,78 H-17 C-15,100 15,100 17,78 H60 V120 H-60Z" fill="${topColor}"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-66 -22 132 132" width="720" height="720">
      <rect x="-66" y="-22" width="132" height="132" fill="#FBF8F2"/>
      <rect x="-66" y="-22" width="132" height="132" fill="${topColor}" opacity=".26"/>
      <circle cy="42" r="54" fill="#FFF" opacity=".35"/>
      ${drawBodyPart("bust", BUST_SHAPE, skinColor, top)}
      ${drawHeadFront(appearance)}
    </svg>`;
}
