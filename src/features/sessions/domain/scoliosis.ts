import type { TFunction } from "i18next";

import type { Scoliosis, Session } from "../../../core/records/record-types";
import type { DecimalRule } from "../../../i18n/decimal";
import type { Formatter } from "../../../i18n/formatter";
import { joinDetails } from "../../../i18n/text";

export const MEASUREMENT_FIELDS = [
  "cobbDeg",
  "secondCobbDeg",
  "gibbosityMm",
  "trunkRotationDeg",
] as const;

export type MeasurementField = (typeof MEASUREMENT_FIELDS)[number];

export const MEASUREMENT_RULES: Record<MeasurementField, DecimalRule> = {
  cobbDeg: { unit: "degrees", maximum: 90 },
  secondCobbDeg: { unit: "degrees", maximum: 90 },
  gibbosityMm: { unit: "millimetres", maximum: 150 },
  trunkRotationDeg: { unit: "degrees", maximum: 45 },
};

const EMPTY_SCOLIOSIS: Scoliosis = {
  curveType: null,
  side: null,
  cobbDeg: null,
  secondCobbDeg: null,
  trunkRotationDeg: null,
  gibbosityMm: null,
  notes: "",
};

interface MeasurementDescription {
  readonly field: MeasurementField;
  readonly label: string;
  readonly value: string;
}

/** Returns the stored values, including those that `getVisibleScoliosis` hides. */
export function getStoredScoliosis({ scoliosis }: Session): Scoliosis {
  return scoliosis ?? EMPTY_SCOLIOSIS;
}

/**
 * Returns the values for summaries, charts and reports: null while the overview
 * is off, and a second Cobb angle only for a double curve. Hidden values stay stored.
 */
export function getVisibleScoliosis(session: Session): Scoliosis | null {
  if (!session.scoliosisEnabled) return null;
  const scoliosis = getStoredScoliosis(session);
  return scoliosis.curveType === "double"
    ? scoliosis
    : { ...scoliosis, secondCobbDeg: null };
}

export function buildScoliosisChanges(
  session: Session,
  changes: Partial<Scoliosis>,
): Pick<Session, "scoliosis"> {
  return { scoliosis: { ...getStoredScoliosis(session), ...changes } };
}

/** "Thoracic curve · Right convexity". Empty when neither is recorded. */
export function describeCurve(
  { curveType, side }: Scoliosis,
  t: TFunction<"sessions">,
): string {
  return joinDetails([
    curveType && t(`scoliosis.curveSummaries.${curveType}`),
    side && t(`scoliosis.sideSummaries.${side}`),
  ]);
}

/** Omits the measurements that are not recorded. */
export function describeMeasurements(
  scoliosis: Scoliosis,
  t: TFunction<"sessions">,
  { formatDegrees, formatMillimetres }: Formatter,
): MeasurementDescription[] {
  const formatters = { degrees: formatDegrees, millimetres: formatMillimetres };
  return MEASUREMENT_FIELDS.filter((field) => scoliosis[field] !== null).map(
    (field) => ({
      field,
      label: t(`scoliosis.fields.${field}`),
      value: formatters[MEASUREMENT_RULES[field].unit](scoliosis[field]),
    }),
  );
}
