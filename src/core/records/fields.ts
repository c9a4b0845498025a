import isEqual from "fast-deep-equal";

import type { FieldValues, Row } from "./record-types";

const HISTORY_PREFIX = "history.";
/** Matches NUL or a lone surrogate. A surrogate pair is captured, to be kept. */
const UNSTORABLE_CHARACTER_PATTERN =
  /([\ud800-\udbff][\udc00-\udfff])|[\0\ud800-\udfff]/g;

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

/** Pasted text can hold invisible characters that the server refuses and the user cannot find. */
function sanitizeText(text: string): string {
  return text.replace(UNSTORABLE_CHARACTER_PATTERN, "$1").trim();
}

function normalizeValue(value: unknown): unknown {
  if (typeof value === "string") return sanitizeText(value);
  const isNestedObject =
    typeof value === "object" && value !== null && !Array.isArray(value);
  return isNestedObject ? normalizeFields({ ...value }) : value;
}

/** Flattens `values`, normalizes their text and leaves out the undefined ones. */
export function normalizeFields(values: FieldValues): FieldValues {
  return Object.fromEntries(
    Object.entries(flattenFields(values))
      .filter(([, value]) => value !== undefined)
      .map(([field, value]) => [field, normalizeValue(value)]),
  );
}
