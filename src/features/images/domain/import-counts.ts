import type { TFunction } from "i18next";

export interface ImportCounts {
  readonly importedCount: number;
  /** Corrupt files, and files that did not fit on the disk. */
  readonly failedCount: number;
  /** Cloud photos that the picker could not download. */
  readonly unavailableCount: number;
}

export function countSkippedImages(counts: ImportCounts): number {
  return counts.failedCount + counts.unavailableCount;
}

export function describeImport(
  counts: ImportCounts,
  t: TFunction<"images">,
): string {
  const { importedCount } = counts;
  const count = countSkippedImages(counts);

  if (count === 0) return t("import.allAdded", { count: importedCount });
  if (importedCount === 0) return t("import.noneAdded", { count });
  return t("import.someAdded", { count, total: count + importedCount });
}
