import { useStore } from "zustand";

import { useReviewItems } from "../../../core/review/review-hooks";
import { useUserRuntime } from "../../../core/runtime-context";
import { usePatientDrafts } from "../../patients/hooks/use-patient-drafts";
import { countUnsentEntries, type UnsentCounts } from "../domain/unsent-counts";

export function useUnsentCounts(): UnsentCounts {
  const queueState = useStore(useUserRuntime().queue.store);
  const { drafts } = usePatientDrafts();
  return countUnsentEntries(queueState, useReviewItems(), drafts.length);
}

/** For reading the current counts after an `await`, when the rendered ones are stale. */
export function useGetUnsentCounts(): () => UnsentCounts {
  const { queue, records } = useUserRuntime();
  const { drafts } = usePatientDrafts();
  return () =>
    countUnsentEntries(
      queue.store.getState(),
      records.reviewStore.getState(),
      drafts.length,
    );
}
