import { useStore } from "zustand";

import { useReviewItems } from "../../../core/review/review-hooks";
import { useUserRuntime } from "../../../core/runtime-context";
import { countUnsentEntries, type UnsentCounts } from "../domain/unsent-counts";

export function useUnsentCounts(): UnsentCounts {
  const queueState = useStore(useUserRuntime().queue.store);
  return countUnsentEntries(queueState, useReviewItems());
}

/** For reading the current counts after an `await`, when the rendered ones are stale. */
export function useGetUnsentCounts(): () => UnsentCounts {
  const { queue, records } = useUserRuntime();
  return () =>
    countUnsentEntries(queue.store.getState(), records.reviewStore.getState());
}
