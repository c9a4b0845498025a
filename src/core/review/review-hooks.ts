import { useStore } from "zustand";

import { useUserRuntime } from "../runtime-context";
import type { ReviewActions } from "./review-actions";
import type { ReviewItem } from "./review-items";

export function useReviewItems(): readonly ReviewItem[] {
  return useStore(useUserRuntime().records.reviewStore);
}

/** For a patient's id, also covers every record under that patient. */
export function useNeedsReview(recordId: string): boolean {
  return useStore(useUserRuntime().records.reviewStore, (items) =>
    items.some(
      (item) => item.recordId === recordId || item.patientId === recordId,
    ),
  );
}

export function useReviewActions(): ReviewActions {
  return useUserRuntime().reviewActions;
}
