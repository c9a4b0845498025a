import { useTranslation } from "react-i18next";

import {
  useListItems,
  usePatientSelector,
} from "../../../core/records/record-hooks";
import { useReviewItems } from "../../../core/review/review-hooks";
import {
  getSubjectKey,
  type ReviewItem,
} from "../../../core/review/review-items";
import { useFormatter } from "../../../i18n/use-formatter";
import {
  DESCRIPTION_NAMESPACES,
  type DescriptionContext,
} from "../domain/description-context";
import { getSessionId, getSubject } from "../domain/review-subject";

export function useDescriptionContext(item: ReviewItem): DescriptionContext {
  const { t, i18n } = useTranslation(DESCRIPTION_NAMESPACES);
  const sessionId = getSessionId(item);
  const storedSession = usePatientSelector(
    getSubjectKey(item).scope,
    ({ sessions }) => sessions.find(({ id }) => id === sessionId),
  );
  // A session of a deleted patient survives only in the review list.
  const refusedSession = useReviewItems()
    .map(getSubject)
    .filter((subject) => subject.collection === "sessions")
    .find(({ id }) => id === sessionId);

  return {
    t,
    i18n,
    formatter: useFormatter(),
    listItems: useListItems(),
    recordId: item.recordId,
    sessionDate: (storedSession ?? refusedSession)?.date,
  };
}
