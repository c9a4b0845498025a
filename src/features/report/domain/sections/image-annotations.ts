import type { PatientImage } from "../../../../core/records/record-types";
import type { Formatter } from "../../../../i18n/formatter";
import { lightColors as colors } from "../../../../theme/colors";
import {
  type AnglePoints,
  calculateAngleDeg,
} from "../../../measurement/domain/angle";
import { buildAngleShape } from "../../../measurement/domain/angle-shape";
import { buildPlumbLinePath } from "../../../measurement/domain/guide-paths";
import {
  type ImageFrame,
  projectAnglePoints,
} from "../../../measurement/domain/image-frame";
import { html, type Html } from "../html";
import type { Block } from "../layout";

const MAX_SECTOR_RADIUS = 14;

const STROKES = {
  angle: { color: colors.photoAccent, width: 1.4, dashArray: "none" },
  plumbLine: { color: colors.onPhoto, width: 0.4, dashArray: "4 4" },
};

/** A light line with a dark outline shows on a white wall and on an X-ray. */
function renderOutlinedPath(
  pathData: string,
  variant: keyof typeof STROKES,
): Html {
  const { color, width, dashArray } = STROKES[variant];
  return html`<g fill="none" stroke-linecap="round" stroke-linejoin="round">
    <path
      d="${pathData}"
      stroke="${colors.emphasis}"
      stroke-width="${2 * width}"
    />
    <path
      d="${pathData}"
      stroke="${color}"
      stroke-width="${width}"
      stroke-dasharray="${dashArray}"
    />
  </g>`;
}

function renderAngle(points: AnglePoints, frame: ImageFrame): Html[] {
  const { armsPath, sectorPath } = buildAngleShape(
    projectAnglePoints(points, frame),
    MAX_SECTOR_RADIUS,
  );
  return [
    html`<path
      d="${sectorPath}"
      fill="${colors.photoAccent}"
      fill-opacity="0.6"
    />`,
    renderOutlinedPath(armsPath, "angle"),
  ];
}

/** Draws the plumb line and the measured angle over an image that fills `frame`. */
export function renderAnnotations(
  { anglePoints, plumbLineX }: PatientImage,
  frame: ImageFrame,
  { formatDegrees }: Formatter,
): Block {
  if (anglePoints === null && plumbLineX === null) return null;
  const angleDeg = calculateAngleDeg(anglePoints);
  const shapes = [
    plumbLineX !== null &&
      renderOutlinedPath(buildPlumbLinePath(frame, plumbLineX), "plumbLine"),
    anglePoints && renderAngle(anglePoints, frame),
  ];
  const angleLabel =
    angleDeg !== null &&
    html`<b class="angle-value">${formatDegrees(angleDeg)}</b>`;

  return html`<svg
      width="${Math.floor(frame.width)}"
      height="${Math.floor(frame.height)}"
    >
      ${shapes}</svg
    >${angleLabel}`;
}
