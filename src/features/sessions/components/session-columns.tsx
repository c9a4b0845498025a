import { useNavigation } from "@react-navigation/native";
import Grid2x2Check from "lucide-react-native/icons/grid-2x2-check";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import PersonStanding from "lucide-react-native/icons/person-standing";
import Scale from "lucide-react-native/icons/scale";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Text } from "../../../components/text";
import { spacing } from "../../../theme/tokens";
import { useLayout } from "../../../theme/use-layout";
import { GprSummary } from "../../gpr/components/gpr-summary";
import { RebalancingSummary } from "../../rebalancing/components/rebalancing-summary";
import {
  findSessionPhases,
  hasBothPhases,
} from "../../rebalancing/domain/session-phases";
import { FindingsSummary } from "../../retractions/components/findings-summary";
import type { SessionRecords } from "../domain/session-records";
import { ColumnCard } from "./column-card";
import { ScoliosisColumn } from "./scoliosis-column";

const NOTE_LINE_COUNT = 4;
const BLANK_LINES_PATTERN = /\n{2,}/g;

interface SessionColumnsProps {
  readonly records: SessionRecords;
}

export function SessionColumns({
  records: { session, rebalancingRecords },
}: SessionColumnsProps): ReactNode {
  const { t } = useTranslation([
    "sessions",
    "gpr",
    "retractions",
    "rebalancing",
  ]);
  const navigation = useNavigation();
  const { isWide } = useLayout();
  const params = { patientId: session.patientId, sessionId: session.id };
  const phases = findSessionPhases(rebalancingRecords, session.id);
  const initialTab = hasBothPhases(phases) ? "compare" : undefined;

  return (
    <View style={[styles.columns, isWide && styles.sideBySide]}>
      <ColumnCard
        title={t("gpr:title")}
        icon={PersonStanding}
        onPress={() => navigation.navigate("GprOverview", params)}
      >
        <GprSummary session={session} />
      </ColumnCard>
      <ScoliosisColumn
        session={session}
        onOpen={() => navigation.navigate("Scoliosis", params)}
      />
      <ColumnCard
        title={t("retractions:title")}
        icon={Grid2x2Check}
        onPress={() => navigation.navigate("Retractions", params)}
      >
        <FindingsSummary cellIds={session.retractionCells} />
      </ColumnCard>
      <ColumnCard
        title={t("rebalancing:title")}
        icon={Scale}
        onPress={() =>
          navigation.navigate("Rebalancing", { ...params, initialTab })
        }
      >
        <RebalancingSummary phases={phases} />
      </ColumnCard>
      <ColumnCard
        title={t("notes.title")}
        icon={NotebookPen}
        onPress={() => navigation.navigate("SessionNotes", params)}
      >
        <Text
          color={session.notes ? "text" : "textSecondary"}
          numberOfLines={NOTE_LINE_COUNT}
        >
          {session.notes.replace(BLANK_LINES_PATTERN, "\n") ||
            t("notes.emptySummary")}
        </Text>
      </ColumnCard>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { gap: spacing.sm },
  sideBySide: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
});
