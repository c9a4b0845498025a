import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "../../../components/badge";
import { useNeedsReview } from "../../../core/review/review-hooks";

interface NeedsReviewBadgeProps {
  /** A patient's id also covers every record under that patient. */
  readonly recordId: string;
}

/** Renders nothing unless the record is in the review list. */
export function NeedsReviewBadge({
  recordId,
}: NeedsReviewBadgeProps): ReactNode {
  const { t } = useTranslation("review");
  const needsReview = useNeedsReview(recordId);

  if (!needsReview) return null;
  return <Badge label={t("badge")} tone="warning" icon={CircleAlert} />;
}
