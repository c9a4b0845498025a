import { FlashList } from "@shopify/flash-list";
import { memo, type ReactElement, type ReactNode, useMemo } from "react";

import { ListCardItem } from "../../../components/list-card";
import { useContentPadding } from "../../../components/use-content-padding";
import type { PatientIndexEntry } from "../../../core/records/patient-index";
import { spacing } from "../../../theme/tokens";
import { usePullToRefresh } from "../../patients/hooks/use-pull-to-refresh";
import { buildActivity } from "../domain/activity";
import { type ActivityRow, buildActivityRows } from "../domain/activity-rows";
import { AbsenceRow } from "./absence-row";
import { ActivitySectionHeader } from "./activity-section-header";
import { ActivityTotals } from "./activity-totals";
import { SessionActivityRow } from "./session-activity-row";

function renderRow(row: ActivityRow, today: string): ReactElement {
  if (row.type === "header") {
    return (
      <ActivitySectionHeader
        section={row.section}
        isEmpty={row.entryCount === 0}
      />
    );
  }
  return (
    <ListCardItem index={row.index} itemCount={row.entryCount}>
      {row.type === "session" ? (
        <SessionActivityRow entry={row} section={row.section} today={today} />
      ) : (
        <AbsenceRow entry={row} today={today} />
      )}
    </ListCardItem>
  );
}

interface ActivityListProps {
  readonly patients: readonly PatientIndexEntry[];
  readonly today: string;
}

export const ActivityList = memo(function ActivityList({
  patients,
  today,
}: ActivityListProps): ReactNode {
  const padding = useContentPadding();
  const refreshControl = usePullToRefresh();
  const activity = useMemo(
    () => buildActivity(patients, today),
    [patients, today],
  );
  const rows = useMemo(() => buildActivityRows(activity), [activity]);

  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={({ item }) => renderRow(item, today)}
      contentContainerStyle={{ ...padding, paddingBottom: spacing.lg }}
      refreshControl={refreshControl}
      ListHeaderComponent={<ActivityTotals totals={activity.totals} />}
    />
  );
});
