import { isRefusalStatus, parseRefusal } from "../api/error-responses";
import type { ChangeSet, WriteResult } from "../api/generated/types.gen";
import { ApiError } from "../api/http-client";
import type { SyncApi } from "../api/sync-api";
import {
  type DeleteEntry,
  type QueueLists,
  type Refusal,
  type WriteEntry,
} from "../queue/queue-entry";
import { refuseEntry } from "../queue/refusals";
import { ACCOUNT_SCOPE, type Conflict } from "../records/record-types";
import { requireSaved } from "../storage/persisted-store";
import { applyChangeSet } from "./apply-change-set";
import { findSupersededConflicts } from "./superseded-conflicts";
import type { SyncContext } from "./sync-context";
import {
  buildWriteRequest,
  findUnansweredEntries,
  selectBatch,
} from "./write-requests";

interface PushResponse {
  /** The results of the leading entries of the batch. */
  readonly results: readonly WriteResult[];
  readonly changeSet: ChangeSet | null;
}

async function sendEntries(
  api: SyncApi,
  entries: readonly WriteEntry[],
): Promise<PushResponse> {
  const requests = entries.map(buildWriteRequest);
  const singleRequest = requests.length === 1 ? requests[0] : undefined;
  try {
    if (singleRequest === undefined) return await api.sendBatch(requests);
    const changeSet = await api.sendWrite(singleRequest);
    return { results: [{ status: 200, detail: null }], changeSet };
  } catch (error) {
    const { changeSet, ...result } = parseRefusal(error);
    // The refusal of a whole batch, such as a proxy's 413, applies to no entry in particular.
    if (singleRequest === undefined)
      return sendEntries(api, entries.slice(0, Math.floor(entries.length / 2)));
    return { results: [result], changeSet };
  }
}

function buildRefusal(
  { records }: SyncContext,
  entry: WriteEntry,
  { status, detail }: WriteResult,
): Refusal {
  if (status === 410) return { reason: "deleted", detail };
  const storedRow = records.findCachedRow(entry);
  const isOutdated =
    status === 409 &&
    storedRow !== undefined &&
    storedRow.updatedAt > entry.updatedAt;
  return { reason: isOutdated ? "outdated" : "invalid", detail };
}

function buildConflictDeletion(
  { queue }: SyncContext,
  conflict: Conflict,
): DeleteEntry {
  return {
    ...queue.createIdentity(),
    method: "delete",
    scope: ACCOUNT_SCOPE,
    collection: "conflicts",
    recordId: conflict.id,
    updatedAt: conflict.updatedAt,
    patientName: null,
    cursor: null,
  };
}

function dequeueEntries(
  context: SyncContext,
  lists: QueueLists,
  { results, changeSet }: PushResponse,
): QueueLists {
  const answeredEntries = lists.writes.slice(0, results.length);
  let remaining: QueueLists = {
    ...lists,
    writes: lists.writes.slice(results.length),
  };
  for (const [index, entry] of answeredEntries.entries()) {
    const result = results[index];
    if (result && isRefusalStatus(result.status)) {
      remaining = refuseEntry(
        remaining,
        entry,
        buildRefusal(context, entry, result),
      );
    }
  }
  const deletions = findSupersededConflicts(
    changeSet?.changes.conflicts ?? [],
    lists.writes,
  ).map((conflict) => buildConflictDeletion(context, conflict));
  return { ...remaining, writes: [...remaining.writes, ...deletions] };
}

/** Sends the front of the queue. Rejects, keeping the entries, when the request fails. */
export async function pushNextBatch(context: SyncContext): Promise<void> {
  const { api, queue, records, checkpoint } = context;
  const { writes } = queue.store.getState();
  // Repeating an unanswered request as it was keeps the set of entries with an unknown outcome small.
  const unanswered = findUnansweredEntries(
    writes,
    checkpoint.store.getState().lastSentEntryId,
  );
  const entries = unanswered.length > 0 ? unanswered : selectBatch(writes);
  const scopes = [ACCOUNT_SCOPE, ...entries.map(({ scope }) => scope)];

  await records.loadScopes(scopes);
  await checkpoint.saveChanges({ lastSentEntryId: entries.at(-1)?.id ?? null });
  const response = await sendEntries(api, entries);
  const failure = response.results.find(
    ({ status }) => status !== 200 && !isRefusalStatus(status),
  );
  if (failure) throw new ApiError(failure.status);
  if (response.changeSet !== null)
    await applyChangeSet(context, response.changeSet);
  // The tombstone of an image that was never uploaded names no patient.
  for (const { method, scope } of entries) {
    if (method === "delete") await context.imageFiles.deleteUnusedFiles(scope);
  }
  records.updateQueue(scopes, (lists) =>
    dequeueEntries(context, lists, response),
  );
  await requireSaved(queue.saveState());
}
