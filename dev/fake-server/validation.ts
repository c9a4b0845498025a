import type { ZodType } from "zod";

import type { FieldError } from "../../src/core/api/generated/types.gen";
import { zPutPatientPath } from "../../src/core/api/generated/zod.gen";
import { HttpError, type HttpRequest } from "./http";

const MAX_JSON_BODY_BYTES = 2 * 1024 * 1024;
const LONE_SURROGATE_PATTERN = /\p{Surrogate}/u;
const ONE_DECIMAL_FIELDS = new Set<unknown>([
  "angleDeg",
  "cobbDeg",
  "secondCobbDeg",
  "trunkRotationDeg",
  "gibbosityMm",
]);

type InputSource = "body" | "header" | "path" | "query";

export function isJsonObject(value: unknown): value is Record<string, unknown> {
  return typeof value === "object" && value !== null;
}

export function createFieldError(
  loc: FieldError["loc"],
  msg: string,
): HttpError {
  return new HttpError(422, `${loc.slice(1).join(".")}: ${msg}`, [
    { loc, msg, type: "value_error" },
  ]);
}

/** Checks the constraints that the OpenAPI document cannot express. */
function assertStorable(value: unknown, loc: FieldError["loc"]): void {
  if (typeof value === "string") {
    if (value.includes("\0") || LONE_SURROGATE_PATTERN.test(value)) {
      throw createFieldError(loc, "must not contain NUL or a lone surrogate");
    }
  } else if (typeof value === "number") {
    const hasOneDecimal = Number(value.toFixed(1)) === value;
    if (ONE_DECIMAL_FIELDS.has(loc.at(-1)) && !hasOneDecimal) {
      throw createFieldError(loc, "must have at most one decimal");
    }
  } else if (isJsonObject(value)) {
    for (const key of Object.keys(value)) {
      assertStorable(value[key], loc.concat(key));
    }
  }
}

export function parseShape<Output>(
  schema: ZodType<Output>,
  input: unknown,
  source: InputSource,
): Output {
  const result = schema.safeParse(input);
  if (!result.success) {
    const [issue] = result.error.issues;
    throw createFieldError(
      [source, ...(issue?.path.map(String) ?? [])],
      issue?.message ?? "is invalid",
    );
  }
  return result.data;
}

export function parseInput<Output>(
  schema: ZodType<Output>,
  input: unknown,
  source: InputSource,
): Output {
  const output = parseShape(schema, input, source);
  assertStorable(output, [source]);
  return output;
}

/** Returns the id of a `/{collection}/{id}` path. */
export function parsePathId(request: HttpRequest): string {
  const id = request.path.split("/")[2];
  return parseShape(zPutPatientPath, { id }, "path").id;
}

export function readJsonBody(request: HttpRequest): unknown {
  const text = String(request.body);
  if (Buffer.byteLength(text) > MAX_JSON_BODY_BYTES) {
    throw new HttpError(413, `body exceeds ${MAX_JSON_BODY_BYTES} bytes`);
  }
  try {
    return JSON.parse(text);
  } catch {
    // The parser's own message quotes the body, which may hold patient text.
    throw createFieldError(["body"], "must be valid JSON");
  }
}

/** Accepts `email` and `code` as people type them, with capitals or spaces. */
export function parseAuthBody<Output>(
  schema: ZodType<Output>,
  request: HttpRequest,
): Output {
  const body = readJsonBody(request);
  if (isJsonObject(body) && typeof body.email === "string") {
    body.email = body.email.trim().toLowerCase();
  }
  if (isJsonObject(body) && typeof body.code === "string") {
    body.code = body.code.replace(/\s/g, "");
  }
  return parseInput(schema, body, "body");
}
