import { FlashList, type FlashListRef } from "@shopify/flash-list";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import { type ReactElement, type ReactNode, useMemo, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ListCard, ListCardItem } from "../../../components/list-card";
import { ListRow } from "../../../components/list-row";
import { SectionHeader } from "../../../components/section-header";
import { useContentPadding } from "../../../components/use-content-padding";
import type { Cycle, PatientRecords } from "../../../core/records/record-types";
import { useToday } from "../../../i18n/use-today";
import { spacing } from "../../../theme/tokens";
import { useColumnCount } from "../../images/hooks/use-column-count";
import { ProgressCard } from "../../progress/components/progress-card";
import { buildCycleList, type CycleListRow } from "../domain/cycle-list";
import { CycleImageRow, CycleImagesHeader } from "./cycle-images";
import { CycleSummary } from "./cycle-summary";
import { SessionRow } from "./session-row";

/** With more sessions than this, the image grid is over a screen away from their heading. */
const SHORT_LIST_ROW_COUNT = 10;
const MIN_TILE_WIDTH = 64;

interface CycleContentProps {
  readonly records: PatientRecords;
  readonly cycle: Cycle;
}

export function CycleContent({ records, cycle }: CycleContentProps): ReactNode {
  const { t } = useTranslation("cycles");
  const today = useToday();
  const padding = useContentPadding();
  const columnCount = useColumnCount(MIN_TILE_WIDTH);
  const { rows, sessionCount, imageCount } = useMemo(
    () => buildCycleList(records, cycle.id, columnCount),
    [records, cycle.id, columnCount],
  );
  const listRef = useRef<FlashListRef<CycleListRow>>(null);
  const hasImagesShortcut =
    sessionCount > SHORT_LIST_ROW_COUNT && imageCount > 0;
  const imagesShortcut = {
    label: t("detail.goToImages"),
    onPress: () =>
      void listRef.current?.scrollToIndex({
        index: sessionCount,
        animated: false,
      }),
  };

  function renderRow(row: CycleListRow, index: number): ReactElement {
    switch (row.type) {
      case "session":
        return (
          <ListCardItem index={index} itemCount={sessionCount}>
            <SessionRow row={row.session} today={today} />
          </ListCardItem>
        );
      case "imagesHeader":
        return <CycleImagesHeader cycle={cycle} imageCount={imageCount} />;
      case "images":
        return (
          <CycleImageRow
            cycle={cycle}
            images={row.images}
            columnCount={columnCount}
          />
        );
    }
  }

  return (
    <FlashList
      ref={listRef}
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      contentContainerStyle={padding}
      // Anchoring the first row would scroll the summary away when a session is added.
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item, index }) => renderRow(item, index)}
      ListHeaderComponent={
        <View style={styles.header}>
          <CycleSummary cycle={cycle} />
          {sessionCount > 0 && (
            <ProgressCard records={records} cycleId={cycle.id} />
          )}
          <SectionHeader
            title={t("detail.sessions")}
            action={hasImagesShortcut ? imagesShortcut : undefined}
          />
          {sessionCount === 0 && (
            <ListCard>
              <ListRow
                icon={CalendarPlus}
                title={t("detail.emptyTitle")}
                subtitle={t("detail.emptyMessage")}
              />
            </ListCard>
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
});
