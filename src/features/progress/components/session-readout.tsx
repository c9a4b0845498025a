import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import List from "lucide-react-native/icons/list";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconButton } from "../../../components/icon-button";
import { Text } from "../../../components/text";
import { useAnnouncement } from "../../../components/use-announcement";
import { joinDetails } from "../../../i18n/text";
import { spacing } from "../../../theme/tokens";
import { useLayout } from "../../../theme/use-layout";
import {
  getRecordedIndexes,
  type ProgressSeries,
} from "../domain/progress-series";
import { useProgressFormatter } from "../hooks/use-progress-formatter";
import { ValuesSheet } from "./values-sheet";

interface SessionReadoutProps {
  readonly series: ProgressSeries;
  /** Null shows the latest session that has a value. */
  readonly selectedIndex: number | null;
  readonly onSelect: (sessionIndex: number | null) => void;
}

/** One session's exact values, with buttons that do what the chart's gestures do. */
export function SessionReadout({
  series,
  selectedIndex,
  onSelect,
}: SessionReadoutProps): ReactNode {
  const { t } = useTranslation("progress");
  const { describeSession, describeValues } = useProgressFormatter();
  const { isCompact } = useLayout();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const indexes = getRecordedIndexes(series);
  const shownIndex = selectedIndex ?? Math.max(...indexes);
  const previousIndex =
    indexes.filter((index) => index < shownIndex).at(-1) ?? null;
  const nextIndex = indexes.find((index) => index > shownIndex) ?? null;
  const session = describeSession(series, shownIndex);
  const values = describeValues(series, shownIndex);
  useAnnouncement(
    selectedIndex === null ? undefined : joinDetails([session, values]),
  );

  return (
    <View style={[styles.readout, !isCompact && styles.row]}>
      <View accessible style={styles.text}>
        <Text variant="caption" color="textSecondary">
          {session}
        </Text>
        <Text variant="bodyStrong">{values}</Text>
      </View>
      {indexes.length > 1 && (
        <View style={styles.buttons}>
          <IconButton
            icon={ChevronLeft}
            label={t("previousSession")}
            disabled={previousIndex === null}
            onPress={() => onSelect(previousIndex)}
          />
          <IconButton
            icon={ChevronRight}
            label={t("nextSession")}
            disabled={nextIndex === null}
            onPress={() => onSelect(nextIndex)}
          />
          <IconButton
            icon={List}
            label={t("allValues")}
            onPress={() => setIsSheetOpen(true)}
          />
        </View>
      )}
      {isSheetOpen && (
        <ValuesSheet series={series} onClose={() => setIsSheetOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { marginBottom: -spacing.sm },
  row: { flexDirection: "row", alignItems: "center" },
  text: { flexGrow: 1, flexShrink: 1 },
  buttons: {
    flexDirection: "row",
    justifyContent: "flex-end",
    marginRight: -spacing.md,
  },
});
