import type { StateStorage } from "../storage/persisted-store";
import type { ValueStorage } from "../storage/value-storage";
import {
  sortBySequence,
  type QueueEntry,
  type QueueLists,
  type RefusedEntry,
} from "./queue-entry";

const QUEUE_PREFIX = "queue/";

export interface QueueState extends QueueLists {
  /** Counts the changes other than an append to `writes`. */
  readonly revision: number;
}

function isRefused(entry: QueueEntry): entry is RefusedEntry {
  return "refusal" in entry;
}

function mapEntriesByKey(
  entries: readonly QueueEntry[],
): Map<string, QueueEntry> {
  return new Map(entries.map((entry) => [QUEUE_PREFIX + entry.id, entry]));
}

function listEntries({ writes, uploads, refused }: QueueLists): QueueEntry[] {
  return [...writes, ...uploads, ...refused];
}

/** Removals come last, so an interrupted write of several transactions drops no entry. */
function findChangedValues(
  state: QueueState,
  storedState: QueueState,
): Map<string, QueueEntry | null> {
  if (state.revision === storedState.revision) {
    return mapEntriesByKey(state.writes.slice(storedState.writes.length));
  }
  const entries = mapEntriesByKey(listEntries(state));
  const storedEntries = mapEntriesByKey(listEntries(storedState));
  const changedValues = new Map<string, QueueEntry | null>();
  for (const [key, entry] of entries) {
    if (entry !== storedEntries.get(key)) changedValues.set(key, entry);
  }
  for (const key of storedEntries.keys()) {
    if (!entries.has(key)) changedValues.set(key, null);
  }
  return changedValues;
}

/** Stores each entry under its own key, so an edit writes one value however long the queue is. */
export function createQueueStorage(
  storage: ValueStorage,
): StateStorage<QueueState> {
  return {
    async readState() {
      const keys = await storage.listKeys(QUEUE_PREFIX);
      const values = await storage.readValues<QueueEntry>(keys);
      const entries = sortBySequence(values.values());
      const unsentEntries = entries.filter((entry) => !isRefused(entry));
      return {
        writes: unsentEntries.filter((entry) => entry.method !== "upload"),
        uploads: unsentEntries.filter((entry) => entry.method === "upload"),
        refused: entries.filter(isRefused),
        revision: 0,
      };
    },
    writeState: (state, storedState) =>
      storage.writeValues(findChangedValues(state, storedState)),
  };
}
