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

export function hasScoliosisValues(scoliosis: Scoliosis): boolean {
  return Object.values(scoliosis).some(
    (value) => value !== null && value !== "",
  );
}

/** Returns the measurements that apply to the curve, in form order. */
export function getMeasurementFields({
  curveType,
}: Scoliosis): MeasurementField[] {
  return MEASUREMENT_FIELDS.filter(
    (field) => field !== "secondCobbDeg" || curveType === "double",
  );
}

/** Returns the newest value of `field`. `earlierSessions` must be ordered newest first. */
export function findLastMeasurement(
  earlierSessions: readonly Session[],
  field: MeasurementField,
): { date: string; value: number } | undefined {
  for (const session of earlierSessions) {
    const value = getVisibleScoliosis(session)?.[field] ?? null;
    if (value !== null) return { date: session.date, value };
  }
  return undefined;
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

export function formatMeasurement(
  field: MeasurementField,
  value: number | null,
  formatter: Formatter,
): string {
  return MEASUREMENT_RULES[field].unit === "degrees"
    ? formatter.formatDegrees(value)
    : formatter.formatMillimetres(value);
}

/** Omits the measurements that are not recorded. */
export function describeMeasurements(
  scoliosis: Scoliosis,
  t: TFunction<"sessions">,
  formatter: Formatter,
): MeasurementDescription[] {
  return MEASUREMENT_FIELDS.filter((field) => scoliosis[field] !== null).map(
    (field) => ({
      field,
      label: t(`scoliosis.fields.${field}`),
      value: formatMeasurement(field, scoliosis[field], formatter),
    }),
  );
}
