import type { TFunction } from "i18next";

import type { PatientImage } from "../../../core/records/record-types";
import type { Formatter } from "../../../i18n/formatter";
import { joinDetails } from "../../../i18n/text";
import { calculateAngleDeg } from "../../measurement/domain/angle";

export const IMAGE_VIEWS = ["front", "back", "left", "right"] as const;

/** Returns text such as "Left side · Pre · 62.5°", or "" for an image without tags or angle. */
export function describeImage(
  { view, phase, anglePoints }: PatientImage,
  t: TFunction<"images">,
  { formatDegrees }: Formatter,
): string {
  const angleDeg = calculateAngleDeg(anglePoints);

  return joinDetails([
    view && t(`views.${view}`),
    phase && t(`phases.${phase}`),
    angleDeg === null ? null : formatDegrees(angleDeg),
  ]);
}
