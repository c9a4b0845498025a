import isEqual from "fast-deep-equal";

import { zMedicalHistory } from "../../../src/core/api/generated/zod.gen";
import type { Fields, Row } from "../server-state";
import { isJsonObject } from "../validation";

const HISTORY_PREFIX = "history.";
const HISTORY_PATHS = Object.keys(zMedicalHistory.shape).map(
  (section) => HISTORY_PREFIX + section,
);

export interface IncomingRow {
  readonly fields: Fields;
  readonly updatedAt: string;
  readonly baseValues: Fields | null;
  readonly cachedServerUpdatedAt: string | null;
}

type MergeResult =
  | { readonly status: "stale" }
  | {
      readonly status: "merged";
      readonly row: Row;
      readonly discardedValues: Fields;
    };

/** Lists the units of a merge: each field, and each section of `history`. */
export function listFieldPaths(fields: Fields): string[] {
  return Object.keys(fields).flatMap((field) =>
    field === "history" ? HISTORY_PATHS : field,
  );
}

function getValue(fields: Fields, path: string): unknown {
  return path.startsWith(HISTORY_PREFIX) && isJsonObject(fields.history)
    ? fields.history[path.slice(HISTORY_PREFIX.length)]
    : fields[path];
}

function replaceValue(row: Row, path: string, value: unknown): Row {
  if (path.startsWith(HISTORY_PREFIX) && isJsonObject(row.history)) {
    const section = path.slice(HISTORY_PREFIX.length);
    return { ...row, history: { ...row.history, [section]: value } };
  }
  return { ...row, [path]: value };
}

function getNewerTimestamp(
  storedRow: Row | undefined,
  { updatedAt }: IncomingRow,
): string {
  return storedRow && storedRow.updatedAt > updatedAt
    ? storedRow.updatedAt
    : updatedAt;
}

/** An image that was uploaded again after a restore has a new timestamp, but no edit to lose. */
function isUneditedImage(storedRow: Row, editableFields: Fields): boolean {
  return (
    typeof storedRow.takenAt === "string" &&
    storedRow.updatedAt <= storedRow.takenAt &&
    Object.keys(editableFields).every((field) => storedRow[field] === null)
  );
}

function mergeFields(
  storedRow: Row,
  incoming: IncomingRow,
  paths: readonly string[],
): MergeResult {
  const isIncomingNewer = incoming.updatedAt >= storedRow.updatedAt;
  const discardedValues: Record<string, unknown> = {};
  let row: Row = {
    ...storedRow,
    updatedAt: getNewerTimestamp(storedRow, incoming),
  };
  for (const path of paths) {
    const storedValue = getValue(storedRow, path);
    const newValue = getValue(incoming.fields, path);
    const isConflict =
      !isEqual(storedValue, newValue) &&
      !isEqual(storedValue, incoming.baseValues?.[path]);
    if (!isConflict || isIncomingNewer) row = replaceValue(row, path, newValue);
    if (isConflict) {
      discardedValues[path] = isIncomingNewer ? storedValue : newValue;
    }
  }
  return { status: "merged", row, discardedValues };
}

export function mergeRow(
  storedRow: Row | undefined,
  incoming: IncomingRow,
): MergeResult {
  const { fields, updatedAt, baseValues, cachedServerUpdatedAt } = incoming;
  const replacement: MergeResult = {
    status: "merged",
    row: {
      ...storedRow,
      ...fields,
      updatedAt: getNewerTimestamp(storedRow, incoming),
    },
    discardedValues: {},
  };
  if (!storedRow) return replacement;
  if (baseValues) {
    return mergeFields(storedRow, incoming, Object.keys(baseValues));
  }
  if (cachedServerUpdatedAt) {
    return String(storedRow.serverUpdatedAt) < cachedServerUpdatedAt ||
      isUneditedImage(storedRow, fields)
      ? replacement
      : mergeFields(storedRow, incoming, listFieldPaths(fields));
  }
  return updatedAt >= storedRow.updatedAt ? replacement : { status: "stale" };
}
