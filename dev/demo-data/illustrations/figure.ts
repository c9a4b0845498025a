import type { ImagePoint } from "../../../src/core/api/generated/types.gen";

export const SHORTS_COLOR = "#27384A";
export const FEATURE_COLOR = "#3A2A26";
export const LIP_COLOR = "#A8524B";

/** A standing body, 540 units tall and centred on x = 0. */
export interface Figure {
  readonly markup: string;
  readonly landmarks: readonly [ImagePoint, ImagePoint, ImagePoint];
}

/** Fills `outline`, clips `clothing` to it, and shades the edge that faces away from the light. */
export function drawBodyPart(
  id: string,
  outline: string,
  color: string,
  clothing = "",
): string {
  return `
    <clipPath id="${id}"><path d="${outline}"/></clipPath>
    <path d="${outline}" fill="${color}"/>
    <g clip-path="url(#${id})">
      ${clothing}
      <path d="M-200,-50H200V600H-200Z${outline}" transform="translate(-4.5)" fill-rule="evenodd" fill="#4A1F14" opacity=".13"/>
    </g>`;
}

export function drawCreases(pathData: string, opacity = 0.2): string {
  return `<path d="${pathData}" fill="none" stroke="#4A1F14" stroke-width=".9" stroke-linecap="round" opacity="${opacity}"/>`;
}

/** Draws the stickers that a therapist puts on bony landmarks. */
export function drawMarkers(points: readonly ImagePoint[]): string {
  return points
    .map(
      ({ x, y }) =>
        `<circle cx="${x}" cy="${y}" r="2" fill="#FFF" stroke="#0E7490" stroke-width=".9"/>`,
    )
    .join("");
}
