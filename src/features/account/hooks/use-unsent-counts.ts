import {
  useGetQueueCounts,
  useQueueCounts,
} from "../../../core/queue/queue-hooks";
import { usePatientDrafts } from "../../patients/hooks/use-patient-drafts";
import type { UnsentCounts } from "../domain/unsent-counts";

export function useUnsentCounts(): UnsentCounts {
  const { drafts } = usePatientDrafts();
  return { ...useQueueCounts(), draftCount: drafts.length };
}

export function useGetUnsentCounts(): () => UnsentCounts {
  const getQueueCounts = useGetQueueCounts();
  const { drafts } = usePatientDrafts();
  return () => ({ ...getQueueCounts(), draftCount: drafts.length });
}
