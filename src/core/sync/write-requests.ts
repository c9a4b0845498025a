import type { WriteRequest } from "../api/sync-api";
import type { DeleteEntry, WriteEntry } from "../queue/queue-entry";
import { PATIENT_COLLECTIONS } from "../records/record-set";

const MAX_BATCH_WRITE_COUNT = 200;
/** A UTF-16 code unit takes at most 3 bytes in UTF-8, so the body stays under 1 MB, a common proxy limit. */
const MAX_BATCH_TEXT_LENGTH = 330_000;
/** Stands for a null cursor, because a DELETE without `since` is unconditional. */
const EARLIEST_CURSOR = "1970-01-01T00:00:00.000Z";

/** Whether the server refuses `entry` after another device's write under the same patient. */
export function isConditionalDeletion(entry: DeleteEntry): boolean {
  return PATIENT_COLLECTIONS.includes(entry.collection);
}

export function buildWriteRequest(entry: WriteEntry): WriteRequest {
  const target = {
    collection: entry.collection,
    id: entry.recordId,
    idempotencyKey: entry.id,
  };
  if (entry.method === "delete") {
    const since = isConditionalDeletion(entry)
      ? (entry.cursor ?? EARLIEST_CURSOR)
      : null;
    return { ...target, method: "delete", since };
  }
  const { row, updatedAt, baseValues, cachedServerUpdatedAt } = entry;
  const mergeBase =
    cachedServerUpdatedAt === undefined
      ? { baseValues }
      : { cachedServerUpdatedAt };
  return {
    ...target,
    method: "put",
    body: { ...row, updatedAt, ...mergeBase },
  };
}

/** Returns the leading entries of `writes` that fit in one request, and at least one. */
export function selectBatch(writes: readonly WriteEntry[]): WriteEntry[] {
  const batch: WriteEntry[] = [];
  let textLength = 0;
  for (const entry of writes.slice(0, MAX_BATCH_WRITE_COUNT)) {
    textLength += JSON.stringify(buildWriteRequest(entry)).length;
    if (batch.length > 0 && textLength > MAX_BATCH_TEXT_LENGTH) break;
    batch.push(entry);
  }
  return batch;
}

/** Returns the entries that the server may have applied without its response arriving. */
export function findUnansweredEntries(
  writes: readonly WriteEntry[],
  lastSentEntryId: string | null,
): WriteEntry[] {
  const candidates = writes.slice(0, MAX_BATCH_WRITE_COUNT);
  return candidates.slice(
    0,
    candidates.findIndex(({ id }) => id === lastSentEntryId) + 1,
  );
}
