import isEqual from "fast-deep-equal";

import type { ValueStorage } from "../storage/value-storage";
import { buildRecordSet, type CachedRow } from "./cached-rows";
import { buildIndexEntry, type PatientIndexEntry } from "./patient-index";
import { removeOrphans } from "./record-set";
import type { Scope } from "./record-types";

const RECORDS_PREFIX = "records/";
const INDEX_PREFIX = "index/";

export type RowsByScope = ReadonlyMap<Scope, readonly CachedRow[]>;

/** The stored copy of the server's rows, and the patient index derived from it. */
interface RecordCache {
  readIndex(): Promise<PatientIndexEntry[]>;
  listScopes(): Promise<Scope[]>;
  /** A scope that is not stored has no rows. */
  readRows(scopes: readonly Scope[]): Promise<RowsByScope>;
  /** Writes the rows and their index entries in one transaction. */
  writeRows(rowsByScope: RowsByScope): Promise<void>;
}

/** The random end of the id spreads the index over 256 keys, so an update rewrites few entries. */
function getIndexKey(patientId: string): string {
  return INDEX_PREFIX + patientId.slice(-2);
}

export function createRecordCache(storage: ValueStorage): RecordCache {
  async function buildChangedBuckets(
    rowsByScope: RowsByScope,
  ): Promise<Map<string, PatientIndexEntry[]>> {
    const storedBuckets = await storage.readValues<PatientIndexEntry[]>([
      ...new Set([...rowsByScope.keys()].map(getIndexKey)),
    ]);
    const changedBuckets = new Map<string, PatientIndexEntry[]>();
    for (const [scope, rows] of rowsByScope) {
      const key = getIndexKey(scope);
      const bucket = changedBuckets.get(key) ?? storedBuckets.get(key) ?? [];
      const storedEntry = bucket.find(({ id }) => id === scope) ?? null;
      const entry = buildIndexEntry(removeOrphans(buildRecordSet(rows)));
      if (isEqual(entry, storedEntry)) continue;
      const otherEntries = bucket.filter(({ id }) => id !== scope);
      changedBuckets.set(key, entry ? [...otherEntries, entry] : otherEntries);
    }
    return changedBuckets;
  }

  return {
    async readIndex() {
      const keys = await storage.listKeys(INDEX_PREFIX);
      const buckets = await storage.readValues<PatientIndexEntry[]>(keys);
      return [...buckets.values()].flat();
    },
    async listScopes() {
      const keys = await storage.listKeys(RECORDS_PREFIX);
      return keys.map((key) => key.slice(RECORDS_PREFIX.length));
    },
    async readRows(scopes) {
      const values = await storage.readValues<CachedRow[]>(
        scopes.map((scope) => RECORDS_PREFIX + scope),
      );
      return new Map(
        scopes.map((scope) => [
          scope,
          values.get(RECORDS_PREFIX + scope) ?? [],
        ]),
      );
    },
    async writeRows(rowsByScope) {
      const values: Map<string, unknown> =
        await buildChangedBuckets(rowsByScope);
      for (const [scope, rows] of rowsByScope) {
        values.set(RECORDS_PREFIX + scope, rows);
      }
      await storage.writeValues(values);
    },
  };
}
