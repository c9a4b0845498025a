import type { z } from "zod";

import {
  zCycle,
  zMedicalHistory,
  zPatient,
  zSession,
} from "../../../core/api/generated/zod.gen";
import type { ConflictField } from "../../../core/review/review-items";

type VersionName = "currentValue" | "discardedValue" | "combinedValue";
export type VersionNamesByField = Readonly<Record<string, VersionName>>;

interface FieldVersion {
  readonly name: VersionName;
  readonly value: unknown;
}

interface Choice {
  readonly isComplete: boolean;
  /** The fields that change, each with its chosen value as `discardedValue`. */
  readonly replacements: readonly ConflictField[];
}

/** A session's `notes` has the same limit as a patient's. */
const FREE_TEXT_SCHEMAS: Readonly<Record<string, z.ZodType>> = {
  notes: zPatient.shape.notes,
  precautions: zPatient.shape.precautions,
  historyText: zCycle.shape.historyText,
  gprOverview: zSession.shape.gprOverview,
  homeExercises: zSession.shape.homeExercises,
  ...Object.fromEntries(
    Object.entries(zMedicalHistory.shape).map(([section, schema]) => [
      `history.${section}`,
      schema,
    ]),
  ),
};

/** Two free texts can both be true, so they are also offered joined, within the field's limit. */
export function getFieldVersions({
  field,
  currentValue,
  discardedValue,
}: ConflictField): FieldVersion[] {
  const versions: FieldVersion[] = [
    { name: "currentValue", value: currentValue },
    { name: "discardedValue", value: discardedValue },
  ];
  const schema = FREE_TEXT_SCHEMAS[field];
  if (!schema || !currentValue || !discardedValue) return versions;

  const value = [currentValue, discardedValue].join("\n");
  return schema.safeParse(value).success
    ? [...versions, { name: "combinedValue", value }]
    : versions;
}

export function evaluateChoice(
  fields: readonly ConflictField[],
  chosenNames: VersionNamesByField,
): Choice {
  const choices = fields.flatMap((entry) =>
    getFieldVersions(entry)
      .filter(({ name }) => name === chosenNames[entry.field])
      .map((version) => ({ entry, version })),
  );
  return {
    isComplete: choices.length === fields.length,
    replacements: choices
      .filter(({ version }) => version.name !== "currentValue")
      .map(({ entry, version }) => ({
        ...entry,
        discardedValue: version.value,
      })),
  };
}
