import type { Refusal } from "../../../core/queue/queue-entry";
import type { ReviewItem } from "../../../core/review/review-items";

export type ReviewCause =
  Refusal["reason"] | "conflict" | "refused-deletion" | "invalid-image";

/** Returns why `item` needs review, which selects its explanation and its actions. */
export function getReviewCause(item: ReviewItem): ReviewCause {
  if (item.type === "conflict" || item.type === "refused-deletion")
    return item.type;
  const isInvalidImage =
    item.type === "refused-upload" && item.reason === "invalid";
  return isInvalidImage ? "invalid-image" : item.reason;
}
