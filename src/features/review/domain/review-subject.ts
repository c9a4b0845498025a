import type { RowTypes } from "../../../core/records/record-types";
import type { ReviewItem } from "../../../core/review/review-items";

/** A record that is gone may lack fields, or hold their empty values. */
export type ReviewSubject = {
  [Name in keyof RowTypes]: { readonly collection: Name } & Partial<
    RowTypes[Name]
  >;
}[keyof RowTypes];

/** Returns the record that `item` concerns, typed by its collection. */
export function getSubject({ collection, record }: ReviewItem): ReviewSubject {
  return { ...record, collection };
}

export function getSessionId(item: ReviewItem): string | undefined {
  const subject = getSubject(item);
  if (subject.collection === "sessions") return item.recordId;
  return ("sessionId" in subject && subject.sessionId) || undefined;
}

export function getFieldNames(item: ReviewItem): string[] {
  if (item.type === "conflict") return item.fields.map(({ field }) => field);
  return item.type === "refused-edit" ? Object.keys(item.values) : [];
}
