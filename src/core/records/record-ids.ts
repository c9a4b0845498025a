import { v5 as createNameBasedUuid, v7 as createTimeOrderedUuid } from "uuid";

import type { Phase } from "./record-types";

/** Changing this value would give every derived id a duplicate row. */
const ID_NAMESPACE = "6f1d2c84-5b0e-4a57-9c3a-8e7b41d09f26";

/** Ids sort in creation order, which orders two sessions or cycles of the same date. */
export function createRecordId(): string {
  return createTimeOrderedUuid();
}

/** Every device derives the same id, so a session has one record for each phase. */
export function getRebalancingRecordId(
  sessionId: string,
  phase: Phase,
): string {
  return createNameBasedUuid(`${sessionId}:${phase}`, ID_NAMESPACE);
}

/** `key` is like `bodyArea:lumbar`. Every device derives the same id. */
export function getStandardListItemId(key: string): string {
  return createNameBasedUuid(key, ID_NAMESPACE);
}
