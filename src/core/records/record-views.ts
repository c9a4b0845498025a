import isEqual from "fast-deep-equal";
import { createStore, type StoreApi } from "zustand/vanilla";

import { applyEntry, buildView } from "../queue/apply-entries";
import type { WriteEntry } from "../queue/queue-entry";
import type { QueueUpdate, WriteQueue } from "../queue/write-queue";
import { buildReviewItems, type ReviewItem } from "../review/review-items";
import type { CachedRow } from "./cached-rows";
import {
  buildIndexEntry,
  type PatientIndexEntry,
  type PatientName,
} from "./patient-index";
import type { RowsByScope } from "./record-cache";
import { EMPTY_RECORD_SET, shareStructure, type RecordSet } from "./record-set";
import type { Scope } from "./record-types";

export type LoadStatus = "loading" | "failed" | "ready";

export interface ScopeState {
  readonly status: LoadStatus;
  /** Empty until `status` is `ready`. */
  readonly view: RecordSet;
}

/** The in-memory state that screens read: the cache with the queue applied on top. */
export interface RecordViews {
  readonly indexStore: StoreApi<readonly PatientIndexEntry[]>;
  readonly reviewStore: StoreApi<readonly ReviewItem[]>;
  getScopeStore(scope: Scope): StoreApi<ScopeState>;
  getView(scope: Scope): RecordSet;
  /** Returns undefined when `scope` is not loaded. */
  getCachedRows(scope: Scope): readonly CachedRow[] | undefined;
  /** Also knows a loaded patient who was deleted since. */
  getPatientName(scope: Scope): PatientName | null;
  /** Skips loaded scopes, whose entries come from their views. */
  setIndex(entries: ReadonlyMap<Scope, PatientIndexEntry | null>): void;
  /** Keeps the rows in memory, which makes their scopes loaded. */
  addScopes(rowsByScope: RowsByScope): void;
  /** Shows changed rows. For a scope that is not loaded, only the index changes. */
  updateScopes(rowsByScope: RowsByScope): void;
  /** The scope of `entry` must be loaded. The cost does not depend on the queue's length. */
  appendWrite(entry: WriteEntry): void;
  /** Applies `update` to the queue and rebuilds the loaded views among `scopes`. */
  updateQueue(scopes: readonly Scope[], update: QueueUpdate): void;
}

export function createRecordViews(queue: WriteQueue): RecordViews {
  const indexStore = createStore<readonly PatientIndexEntry[]>(() => []);
  const reviewStore = createStore<readonly ReviewItem[]>(() => []);
  const scopeStores = new Map<Scope, StoreApi<ScopeState>>();
  const loadedRows = new Map<Scope, readonly CachedRow[]>();
  const patientNames = new Map<Scope, PatientName>();
  const indexEntries = new Map<Scope, PatientIndexEntry>();
  let hasIndexChanged = false;

  function getScopeStore(scope: Scope): StoreApi<ScopeState> {
    const store =
      scopeStores.get(scope) ??
      createStore<ScopeState>(() => ({
        status: "loading",
        view: EMPTY_RECORD_SET,
      }));
    scopeStores.set(scope, store);
    return store;
  }

  function getView(scope: Scope): RecordSet {
    return getScopeStore(scope).getState().view;
  }

  function setIndexEntry(scope: Scope, entry: PatientIndexEntry | null): void {
    if (isEqual(entry, indexEntries.get(scope) ?? null)) return;
    if (entry === null) indexEntries.delete(scope);
    else indexEntries.set(scope, entry);
    hasIndexChanged = true;
  }

  function setView(scope: Scope, view: RecordSet): void {
    const entry = buildIndexEntry(view);
    setIndexEntry(scope, entry);
    if (!loadedRows.has(scope)) return;
    if (entry !== null) {
      patientNames.set(scope, {
        firstName: entry.firstName,
        lastName: entry.lastName,
      });
    }
    getScopeStore(scope).setState({
      status: "ready",
      view: shareStructure(getView(scope), view),
    });
  }

  function publishDerivedState(): void {
    if (hasIndexChanged)
      indexStore.setState(Array.from(indexEntries.values()), true);
    hasIndexChanged = false;
    const items = buildReviewItems(queue.store.getState(), getView);
    if (!isEqual(items, reviewStore.getState()))
      reviewStore.setState(items, true);
  }

  function updateScopes(rowsByScope: RowsByScope): void {
    for (const [scope, rows] of rowsByScope) {
      if (loadedRows.has(scope)) loadedRows.set(scope, rows);
      setView(scope, buildView(scope, rows, queue.store.getState()));
    }
    publishDerivedState();
  }

  return {
    indexStore,
    reviewStore,
    getScopeStore,
    getView,
    getCachedRows: (scope) => loadedRows.get(scope),
    getPatientName: (scope) => patientNames.get(scope) ?? null,
    setIndex(entries) {
      entries.forEach((entry, scope) => {
        if (!loadedRows.has(scope)) setIndexEntry(scope, entry);
      });
      publishDerivedState();
    },
    addScopes(rowsByScope) {
      for (const [scope, rows] of rowsByScope) loadedRows.set(scope, rows);
      updateScopes(rowsByScope);
    },
    updateScopes,
    appendWrite(entry) {
      setView(entry.scope, applyEntry(getView(entry.scope), entry));
      queue.appendWrite({
        ...entry,
        indexEntry: indexEntries.get(entry.scope) ?? null,
      });
      publishDerivedState();
    },
    updateQueue(scopes, update) {
      queue.updateLists(update);
      const changedScopes = new Set(scopes);
      updateScopes(
        new Map([...loadedRows].filter(([scope]) => changedScopes.has(scope))),
      );
    },
  };
}
