import { flattenFields } from "../../src/core/records/fields";
import type { FieldValues } from "../../src/core/records/record-types";
import type { ReviewItem } from "../../src/core/review/review-items";
import type { SaveResult } from "../../src/core/storage/persisted-store";

/**
 * Every simulated edit writes a unique marker. The oracle knows which markers
 * must survive from what users did and saw, and nothing about the merge rules.
 */
export interface EditOracle {
  /** Returns a unique number for `formatMarker`, or for an image's `plumbLineX`. */
  createEditNumber(): number;
  /** Requires `marker` to survive once the app has reported it as saved. */
  expectMarker(marker: string, save: SaveResult | Promise<SaveResult>): void;
  /** Requires the record to end deleted, unless the user is asked again about it or an ancestor. */
  expectDeletion(
    recordId: string,
    ancestorIds: readonly string[],
    save: Promise<SaveResult>,
  ): void;
  /** Permits the loss of markers that a user saw and then replaced or deleted. */
  releaseMarkers(markers: readonly string[]): void;
  getSavedCount(): number;
  findLostMarkers(survivingMarkers: ReadonlySet<string>): string[];
  findLostDeletions(
    storedRowIds: readonly string[],
    survivingMarkers: ReadonlySet<string>,
  ): string[];
}

export function formatMarker(editNumber: number): string {
  return `edit-${editNumber}`;
}

function formatDeletionMarker(recordId: string): string {
  return `deletion-${recordId}`;
}

/** An image's marker is its `storageKey`. */
export function findMarkers(values: FieldValues): string[] {
  return Object.entries(flattenFields(values)).flatMap(([field, value]) => {
    if (field === "plumbLineX" && typeof value === "number")
      return formatMarker(value);
    if (typeof value !== "string") return [];
    return field === "storageKey" ? value : (value.match(/^edit-\d+/) ?? []);
  });
}

/** Returns the markers that only `item` holds. */
export function findReviewMarkers(item: ReviewItem): string[] {
  switch (item.type) {
    case "refused-edit":
      return findMarkers(item.values);
    case "refused-upload":
      return findMarkers(item.image).filter(
        (marker) =>
          item.reason !== "file-missing" || marker !== item.image.storageKey,
      );
    case "refused-deletion":
      return [formatDeletionMarker(item.recordId)];
    case "conflict":
      return item.fields.flatMap(({ field, discardedValue }) =>
        findMarkers({ [field]: discardedValue }),
      );
  }
}

export function createEditOracle(): EditOracle {
  const savedMarkers = new Set<string>();
  const releasedMarkers = new Set<string>();
  const deletionAncestors = new Map<string, readonly string[]>();
  let editCount = 0;

  return {
    createEditNumber: () => ++editCount,
    expectMarker(marker, save) {
      void Promise.resolve(save).then((result) => {
        if (result === "saved") savedMarkers.add(marker);
      });
    },
    expectDeletion(recordId, ancestorIds, save) {
      void save.then((result) => {
        if (result === "saved") deletionAncestors.set(recordId, ancestorIds);
      });
    },
    releaseMarkers(markers) {
      for (const marker of markers) releasedMarkers.add(marker);
    },
    getSavedCount: () => savedMarkers.size + deletionAncestors.size,
    findLostDeletions: (storedRowIds, survivingMarkers) =>
      [...deletionAncestors]
        .filter(([recordId]) => storedRowIds.includes(recordId))
        .filter(([recordId, ancestorIds]) =>
          [recordId, ...ancestorIds]
            .map(formatDeletionMarker)
            .every(
              (marker) =>
                !survivingMarkers.has(marker) && !releasedMarkers.has(marker),
            ),
        )
        .map(([recordId]) => formatDeletionMarker(recordId)),
    findLostMarkers: (survivingMarkers) =>
      [...savedMarkers].filter(
        (marker) =>
          !survivingMarkers.has(marker) && !releasedMarkers.has(marker),
      ),
  };
}
