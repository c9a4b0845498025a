import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Tile } from "../../../components/icon-tile";
import { ListRow } from "../../../components/list-row";
import { Text } from "../../../components/text";
import { useNeedsReview } from "../../../core/review/review-hooks";
import { useFormatter } from "../../../i18n/use-formatter";
import { useLayout } from "../../../theme/use-layout";
import { ChangeBadge } from "../../rebalancing/components/change-badge";
import { comparePhases } from "../../rebalancing/domain/compare-phases";
import { NeedsReviewBadge } from "../../review/components/needs-review-badge";
import { describeSession, type SessionRowData } from "../domain/session-rows";

interface SessionRowProps {
  readonly row: SessionRowData;
  readonly today: string;
}

export function SessionRow({ row, today }: SessionRowProps): ReactNode {
  const { t } = useTranslation(["cycles", "sessions"]);
  const { formatRelativeDate } = useFormatter();
  const { isNarrow } = useLayout();
  const navigation = useNavigation();
  const { patientId, sessionId, sessionNumber } = row;
  const needsReview = useNeedsReview(sessionId);
  const { pain } = comparePhases(row.phases);

  return (
    <ListRow
      leading={
        <Tile>
          <Text
            variant="section"
            color="primary"
            aria-label={t("sessions:numberedTitle", { number: sessionNumber })}
          >
            {sessionNumber}
          </Text>
        </Tile>
      }
      title={formatRelativeDate(row.date, today)}
      subtitle={describeSession(pain, row.imageCount, t)}
      trailing={
        needsReview ? (
          <NeedsReviewBadge recordId={sessionId} />
        ) : (
          <ChangeBadge comparison={pain} />
        )
      }
      // On a small phone, the chevron would make the date wrap.
      hasChevron={!isNarrow}
      onPress={() => navigation.navigate("Session", { patientId, sessionId })}
    />
  );
}
