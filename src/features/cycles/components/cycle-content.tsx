import { FlashList, type FlashListRef } from "@shopify/flash-list";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import { type ReactNode, useMemo, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ListCard, ListCardItem } from "../../../components/list-card";
import { ListRow } from "../../../components/list-row";
import { SectionHeader } from "../../../components/section-header";
import { useContentPadding } from "../../../components/use-content-padding";
import type { Cycle, PatientRecords } from "../../../core/records/record-types";
import { useToday } from "../../../i18n/use-today";
import { spacing } from "../../../theme/tokens";
import { ImageSection } from "../../images/components/image-section";
import { ProgressCard } from "../../progress/components/progress-card";
import { buildSessionRows, type SessionRowData } from "../domain/session-rows";
import { CycleSummary } from "./cycle-summary";
import { SessionRow } from "./session-row";

/** With more sessions than this, the image grid is over a screen away from their heading. */
const SHORT_LIST_ROW_COUNT = 10;

interface CycleContentProps {
  readonly records: PatientRecords;
  readonly cycle: Cycle;
}

export function CycleContent({ records, cycle }: CycleContentProps): ReactNode {
  const { t } = useTranslation("cycles");
  const today = useToday();
  const padding = useContentPadding();
  const rows = useMemo(
    () => buildSessionRows(records, cycle.id),
    [records, cycle.id],
  );
  const listRef = useRef<FlashListRef<SessionRowData>>(null);

  const hasDistantImages =
    rows.length > SHORT_LIST_ROW_COUNT &&
    rows.some(({ imageCount }) => imageCount > 0);
  const imagesShortcut = {
    label: t("detail.goToImages"),
    onPress: () => listRef.current?.scrollToEnd({ animated: false }),
  };

  return (
    <FlashList
      ref={listRef}
      data={rows}
      keyExtractor={(row) => row.sessionId}
      contentContainerStyle={padding}
      // Anchoring the first row would scroll the summary away when a session is added.
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item, index }) => (
        <ListCardItem index={index} itemCount={rows.length}>
          <SessionRow row={item} today={today} />
        </ListCardItem>
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          <CycleSummary cycle={cycle} />
          {rows.length > 0 && (
            <ProgressCard records={records} cycleId={cycle.id} />
          )}
          <SectionHeader
            title={t("detail.sessions")}
            action={hasDistantImages ? imagesShortcut : undefined}
          />
        </View>
      }
      ListEmptyComponent={
        <ListCard>
          <ListRow
            icon={CalendarPlus}
            title={t("detail.emptyTitle")}
            subtitle={t("detail.emptyMessage")}
          />
        </ListCard>
      }
      ListFooterComponent={
        <View style={styles.footer}>
          <ImageSection records={records} cycleId={cycle.id} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  footer: { gap: spacing.md, paddingTop: spacing.md },
});
