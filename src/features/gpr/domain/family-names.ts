import type { TFunction } from "i18next";

import { type FamilyId, POSTURE_FAMILIES } from "./posture-families";

/** "Open hip angle, arms closed" */
export function getFamilyName(familyId: FamilyId, t: TFunction<"gpr">): string {
  return t("families.fullName", {
    hip: t(`families.names.${familyId}.hip`),
    arms: t(`families.names.${familyId}.arms`),
  });
}

/** Returns the names in family order, and skips ids that this version does not know. */
export function getFamilyNames(
  familyIds: readonly string[],
  t: TFunction<"gpr">,
): string[] {
  return POSTURE_FAMILIES.filter(({ id }) => familyIds.includes(id)).map(
    ({ id }) => getFamilyName(id, t),
  );
}
