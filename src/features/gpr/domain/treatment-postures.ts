import type { TFunction } from "i18next";

import { POSTURE_FAMILIES } from "./posture-families";

export const TREATMENT_POSTURE_IDS = POSTURE_FAMILIES.flatMap(
  (family) => family.treatmentPostureIds,
);

/** Returns the names in family order, and skips ids that this version does not know. */
export function getTreatmentPostureNames(
  postureIds: readonly string[],
  t: TFunction<"gpr">,
): string[] {
  return TREATMENT_POSTURE_IDS.filter((id) => postureIds.includes(id)).map(
    (id) => t(`treatmentPostures.names.${id}`),
  );
}
