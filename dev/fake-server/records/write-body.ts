import { zScoliosisWrite } from "../../../src/core/api/generated/zod.gen";
import type { Fields, RecordKey } from "../server-state";
import { formatTimestamp } from "../timestamps";
import { createFieldError, isJsonObject, parseInput } from "../validation";
import { COLLECTIONS } from "./collections";
import { listFieldPaths, type IncomingRow } from "./merge-row";

const ENVELOPE_FIELDS = [
  "id",
  "updatedAt",
  "baseValues",
  "cachedServerUpdatedAt",
];

/** The generated schemas leave an omitted nullable field undefined; the server stores null. */
function pickFields(values: Fields, shape: object): Record<string, unknown> {
  return Object.fromEntries(
    Object.keys(shape)
      .filter((field) => !ENVELOPE_FIELDS.includes(field))
      .map((field) => [field, values[field] ?? null]),
  );
}

export function parseWriteBody(key: RecordKey, input: unknown): IncomingRow {
  const { writeSchema } = COLLECTIONS[key.collection];
  const body = parseInput(writeSchema, input, "body");
  if (body.id && body.id !== key.id) {
    throw createFieldError(["body", "id"], "must equal the id in the path");
  }

  const fields = pickFields(body, writeSchema.shape);
  if (isJsonObject(fields.scoliosis)) {
    fields.scoliosis = pickFields(fields.scoliosis, zScoliosisWrite.shape);
  }

  const { updatedAt, baseValues = null, cachedServerUpdatedAt } = body;
  const fieldPaths = listFieldPaths(fields);
  if (
    Object.keys(baseValues ?? {}).some((path) => !fieldPaths.includes(path))
  ) {
    throw createFieldError(["body", "baseValues"], "has an unknown field");
  }
  return {
    fields,
    updatedAt,
    baseValues,
    cachedServerUpdatedAt: cachedServerUpdatedAt
      ? formatTimestamp(cachedServerUpdatedAt)
      : null,
  };
}
