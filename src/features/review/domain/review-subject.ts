import { EMPTY_VALUES } from "../../../core/records/empty-values";
import { findChangedFields, pickFields } from "../../../core/records/fields";
import type { FieldValues, RowTypes } from "../../../core/records/record-types";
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

/** For an upload, these are the tags and measurements added to the image. */
export function getEnteredValues(item: ReviewItem): FieldValues {
  if (item.type === "refused-edit") return item.values;
  if (item.type !== "refused-upload") return {};
  return pickFields(
    item.image,
    findChangedFields(EMPTY_VALUES.images, item.image),
  );
}

export function getFieldNames(item: ReviewItem): string[] {
  if (item.type === "conflict") return item.fields.map(({ field }) => field);
  return Object.keys(getEnteredValues(item));
}
