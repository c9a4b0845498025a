import type {
  ChangeSet,
  RestoreDetectedDetail,
  WriteResult,
} from "./generated/types.gen";
import {
  zErrorResponse,
  zRestoreDetectedResponse,
  zStaleWriteResponse,
  zValidationErrorResponse,
} from "./generated/zod.gen";
import { ApiError } from "./http-client";

/** These 4xx statuses say nothing about the content of the request. */
const RETRYABLE_CLIENT_STATUSES = [401, 408, 412, 429];

interface RefusalResponse extends WriteResult {
  /** The stored row, which a 409 on a PUT includes. */
  readonly changeSet: ChangeSet | null;
}

export function isRefusalStatus(status: number): boolean {
  return (
    status >= 400 && status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(status)
  );
}

function parseDetail(body: unknown): string | null {
  const fieldErrors = zValidationErrorResponse.safeParse(body).data?.detail;
  return (
    fieldErrors?.map(({ loc, msg }) => `${loc.at(-1)}: ${msg}`).join("; ") ??
    zErrorResponse.safeParse(body).data?.detail ??
    null
  );
}

/** Rethrows `error` unless the server refused the request on its content. */
export function parseRefusal(error: unknown): RefusalResponse {
  if (
    !(error instanceof ApiError) ||
    error.status === null ||
    !isRefusalStatus(error.status)
  ) {
    throw error;
  }
  return {
    status: error.status,
    detail: parseDetail(error.body),
    changeSet:
      zStaleWriteResponse.safeParse(error.body).data?.detail.changeSet ?? null,
  };
}

/** Rethrows `error` unless it reports that the server was restored from a backup. */
export function parseRestoreNotice(error: unknown): RestoreDetectedDetail {
  if (!(error instanceof ApiError) || error.status !== 412) throw error;
  return zRestoreDetectedResponse.parse(error.body).detail;
}
