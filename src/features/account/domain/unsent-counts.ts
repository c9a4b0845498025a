const UNSENT_COUNT_KEYS = [
  "editCount",
  "imageCount",
  "refusalCount",
  "draftCount",
] as const;

type UnsentCountKey = (typeof UNSENT_COUNT_KEYS)[number];

/** Counts what only this device holds. Conflicts are on the server, and do not count. */
export type UnsentCounts = Readonly<Record<UnsentCountKey, number>>;

export function getNonZeroKeys(counts: UnsentCounts): UnsentCountKey[] {
  return UNSENT_COUNT_KEYS.filter((key) => counts[key] > 0);
}

export function hasUnsentEntries(counts: UnsentCounts): boolean {
  return getNonZeroKeys(counts).length > 0;
}
