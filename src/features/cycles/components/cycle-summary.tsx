import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Text } from "../../../components/text";
import { useListItems } from "../../../core/records/record-hooks";
import type { Cycle } from "../../../core/records/record-types";
import { joinDetails } from "../../../i18n/text";
import { useFormatter } from "../../../i18n/use-formatter";
import { spacing } from "../../../theme/tokens";
import { useLayout } from "../../../theme/use-layout";
import { ExpandableText } from "../../patients/components/expandable-text";
import { NeedsReviewBadge } from "../../review/components/needs-review-badge";
import { formatCycleTitle } from "../domain/cycle-title";
import { CycleStatusBadge } from "./cycle-status-badge";

interface CycleSummaryProps {
  readonly cycle: Cycle;
}

export function CycleSummary({ cycle }: CycleSummaryProps): ReactNode {
  const { t } = useTranslation("cycles");
  const { formatDate } = useFormatter();
  const { isCompact } = useLayout();
  const listItems = useListItems();

  return (
    <View style={styles.summary}>
      <View style={isCompact ? styles.titleColumn : styles.titleRow}>
        <Text role="heading" variant="heading" style={styles.title}>
          {formatCycleTitle(cycle, listItems)}
        </Text>
        <NeedsReviewBadge recordId={cycle.id} />
        <CycleStatusBadge status={cycle.status} />
      </View>
      <ExpandableText
        variant="caption"
        color="textSecondary"
        text={joinDetails([
          t(`start.${cycle.status}`, { date: formatDate(cycle.startDate) }),
          cycle.historyText,
        ])}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs },
  titleRow: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  titleColumn: { alignItems: "flex-start", gap: spacing.xs },
  title: { maxWidth: "100%", flexGrow: 1, flexShrink: 1 },
});
