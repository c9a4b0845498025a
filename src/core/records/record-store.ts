import isEqual from "fast-deep-equal";

import { buildView } from "../queue/apply-entries";
import type { WriteQueue } from "../queue/write-queue";
import { splitIntoBatches } from "../storage/grouping";
import { createTaskQueue } from "../storage/task-queue";
import type { ValueStorage } from "../storage/value-storage";
import type { CachedRow } from "./cached-rows";
import type { PatientIndexEntry } from "./patient-index";
import { createRecordCache, type RowsByScope } from "./record-cache";
import type { RecordSet } from "./record-set";
import { ACCOUNT_SCOPE, type RecordKey, type Scope } from "./record-types";
import { createRecordViews, type RecordViews } from "./record-views";

/** Bounds the memory, and the time without a yield, of work that spans many patients. */
const SCOPE_BATCH_SIZE = 50;

type RowsUpdate = (
  rows: readonly CachedRow[],
  scope: Scope,
) => readonly CachedRow[];

/** Connects the in-memory views to the stored cache. Every method rejects on a storage error. */
export interface RecordStore extends RecordViews {
  /** Reads the queue, the index, the account scope and the patients that need review. */
  loadIndex(): Promise<void>;
  loadScopes(scopes: readonly Scope[]): Promise<void>;
  /** Reads a view without keeping it in memory. */
  readView(scope: Scope): Promise<RecordSet>;
  /** The scope of `key` must be loaded. */
  findCachedRow(key: RecordKey): CachedRow | undefined;
  /** Passes every scope to `collect`, without keeping any, and concatenates the results. */
  scanScopes<Item>(
    collect: (scope: Scope, rows: readonly CachedRow[]) => readonly Item[],
  ): Promise<Item[]>;
  /** Stores the updated rows of `scopes`, then shows them. */
  updateCache(scopes: readonly Scope[], update: RowsUpdate): Promise<void>;
}

export function createRecordStore(
  storage: ValueStorage,
  queue: WriteQueue,
): RecordStore {
  const cache = createRecordCache(storage);
  const views = createRecordViews(queue);
  // A load that overlapped an update of the same scope would keep stale rows.
  const enqueueTask = createTaskQueue();

  function findUnloadedScopes(scopes: readonly Scope[]): Scope[] {
    return [...new Set(scopes)].filter((scope) => !views.getCachedRows(scope));
  }

  async function readRows(scopes: readonly Scope[]): Promise<RowsByScope> {
    const storedRows = await cache.readRows(findUnloadedScopes(scopes));
    return new Map(
      scopes.map((scope) => [
        scope,
        views.getCachedRows(scope) ?? storedRows.get(scope) ?? [],
      ]),
    );
  }

  async function loadScopes(scopes: readonly Scope[]): Promise<void> {
    if (findUnloadedScopes(scopes).length === 0) return;
    await enqueueTask(async () => {
      views.addScopes(await readRows(findUnloadedScopes(scopes)));
    });
  }

  function loadConflictScopes(): Promise<void> {
    const { conflicts } = views.getView(ACCOUNT_SCOPE);
    return loadScopes(conflicts.flatMap(({ patientId }) => patientId ?? []));
  }

  async function loadIndex(): Promise<void> {
    await queue.loadState();
    const index = new Map<Scope, PatientIndexEntry | null>();
    for (const entry of await cache.readIndex()) index.set(entry.id, entry);
    const { writes, refused } = queue.store.getState();
    const requiredScopes = [
      ACCOUNT_SCOPE,
      ...refused.map(({ scope }) => scope),
    ];
    for (const { scope, indexEntry } of writes) {
      if (indexEntry === undefined) requiredScopes.push(scope);
      else index.set(scope, indexEntry);
    }
    views.setIndex(index);
    await loadScopes(requiredScopes);
    await loadConflictScopes();
  }

  async function updateBatch(
    scopes: readonly Scope[],
    update: RowsUpdate,
  ): Promise<void> {
    const changedRows = new Map<Scope, readonly CachedRow[]>();
    for (const [scope, rows] of await readRows(scopes)) {
      const updatedRows = update(rows, scope);
      // A pull returns again the rows that the preceding push has stored.
      if (!isEqual(updatedRows, rows)) changedRows.set(scope, updatedRows);
    }
    await cache.writeRows(changedRows);
    views.updateScopes(changedRows);
  }

  return {
    ...views,
    loadIndex,
    loadScopes,
    async readView(scope) {
      const rowsByScope = await enqueueTask(() => readRows([scope]));
      return buildView(
        scope,
        rowsByScope.get(scope) ?? [],
        queue.store.getState(),
      );
    },
    findCachedRow: ({ scope, recordId }) =>
      views.getCachedRows(scope)?.find((row) => row.id === recordId),
    async scanScopes(collect) {
      const queuedScopes = queue.store
        .getState()
        .writes.map(({ scope }) => scope);
      const scopes = new Set([...queuedScopes, ...(await cache.listScopes())]);
      const results = [];
      for (const batch of splitIntoBatches([...scopes], SCOPE_BATCH_SIZE)) {
        for (const [scope, rows] of await enqueueTask(() => readRows(batch))) {
          results.push(collect(scope, rows));
        }
      }
      return results.flatMap((items) => items);
    },
    async updateCache(scopes, update) {
      for (const batch of splitIntoBatches(scopes, SCOPE_BATCH_SIZE)) {
        await enqueueTask(() => updateBatch(batch, update));
      }
      await loadConflictScopes();
    },
  };
}
