import isEqual from "fast-deep-equal";

import type { FieldValues, Row } from "./record-types";

const HISTORY_PREFIX = "history.";

/** Replaces `history` with one dotted field for each of its sections. */
export function flattenFields(values: FieldValues): FieldValues {
  const { history, ...fields } = values;
  for (const [section, text] of Object.entries(history ?? {})) {
    Object.assign(fields, { [HISTORY_PREFIX + section]: text });
  }
  return fields;
}

/** Returns a copy of `row` with the flattened `values` set. */
export function assignFields<Target extends Row>(
  row: Target,
  values: FieldValues,
): Target {
  const changes: Record<string, unknown> = {};
  for (const [field, value] of Object.entries(values)) {
    if (field.startsWith(HISTORY_PREFIX)) {
      changes.history = Object.assign({}, row.history, changes.history, {
        [field.slice(HISTORY_PREFIX.length)]: value,
      });
    } else {
      changes[field] = value;
    }
  }
  return { ...row, ...changes };
}

export function pickFields(
  values: FieldValues,
  fields: readonly string[],
): FieldValues {
  const flatValues = flattenFields(values);
  return Object.fromEntries(fields.map((field) => [field, flatValues[field]]));
}

/** Returns the fields of `baseValues` for which `values` holds a different value. */
export function findChangedFields(
  baseValues: FieldValues,
  values: FieldValues,
): string[] {
  const flatBaseValues = flattenFields(baseValues);
  return Object.entries(flattenFields(values))
    .filter(
      ([field, value]) =>
        value !== undefined &&
        field in flatBaseValues &&
        !isEqual(value, flatBaseValues[field]),
    )
    .map(([field]) => field);
}

/** Flattens `values`, trims their text and leaves out the undefined ones. */
export function normalizeFields(values: FieldValues): FieldValues {
  return Object.fromEntries(
    Object.entries(flattenFields(values))
      .filter(([, value]) => value !== undefined)
      .map(([field, value]) => [
        field,
        typeof value === "string" ? value.trim() : value,
      ]),
  );
}
