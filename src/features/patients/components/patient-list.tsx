import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { memo, type ReactNode, useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";

import { useContentPadding } from "../../../components/use-content-padding";
import type { PatientIndexEntry } from "../../../core/records/patient-index";
import { useToday } from "../../../i18n/use-today";
import { spacing } from "../../../theme/tokens";
import { AppLockOffer } from "../../privacy/components/app-lock-offer";
import { ReviewAnnouncement } from "../../review/components/review-announcement";
import type { PatientFilter } from "../domain/patient-search";
import { usePullToRefresh } from "../hooks/use-pull-to-refresh";
import { DraftOffers } from "./draft-offers";
import { FirstSyncCard } from "./first-sync-card";
import { PatientRow } from "./patient-row";

interface PatientListProps {
  readonly patients: readonly PatientIndexEntry[];
  readonly query: string;
  readonly filter: PatientFilter;
}

export const PatientList = memo(function PatientList({
  patients,
  query,
  filter,
}: PatientListProps): ReactNode {
  const today = useToday();
  const { paddingHorizontal } = useContentPadding();
  const refreshControl = usePullToRefresh();
  const listRef = useRef<FlashListRef<PatientIndexEntry>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, filter]);

  return (
    <FlashList
      ref={listRef}
      data={patients}
      keyExtractor={(patient) => patient.id}
      renderItem={({ item }) => <PatientRow patient={item} today={today} />}
      contentContainerStyle={{ ...styles.content, paddingHorizontal }}
      // Anchoring a row would hide the matches above it when the search widens.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={refreshControl}
      ListHeaderComponent={
        <View style={styles.notices}>
          <FirstSyncCard />
          {query === "" && (
            <>
              <DraftOffers />
              <ReviewAnnouncement />
              <AppLockOffer />
            </>
          )}
          {/* Adds one more gap, but only when a notice is shown. */}
          <View />
        </View>
      }
    />
  );
});

const styles = StyleSheet.create({
  content: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
  notices: { gap: spacing.md },
});
