import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Text } from "../../../components/text";
import { TextButton } from "../../../components/text-button";
import { joinDetails } from "../../../i18n/text";
import { sizes, spacing, typography } from "../../../theme/tokens";
import { useLayout } from "../../../theme/use-layout";
import type { SessionRecords } from "../../sessions/domain/session-records";
import { useCopyLastMarks } from "../../sessions/hooks/use-session-marks";
import type { TableId } from "../domain/exam-tables";
import { formatFinding, getFindings } from "../domain/findings";

const SUMMARY_LINE_COUNT = 2;

interface FindingsBarProps {
  readonly records: SessionRecords;
  /** The visible table. Its findings come first, so that a truncated summary still follows each tap. */
  readonly tableId: TableId;
}

/** The count, "Same as last" and, unless the text is enlarged, the summary. */
export function FindingsBar({ records, tableId }: FindingsBarProps): ReactNode {
  const { t } = useTranslation("retractions");
  const { isCompact } = useLayout();
  const copyAction = useCopyLastMarks(records, "retractionCells");
  const labels = getFindings(records.session.retractionCells, tableId).map(
    (finding) => formatFinding(finding, t),
  );
  const hasFindings = labels.length > 0;

  return (
    <View style={!isCompact && styles.footer}>
      <View style={styles.header}>
        <Text variant="label" color="textSecondary">
          {hasFindings
            ? t("findingCount", { count: labels.length })
            : t("noFindings")}
        </Text>
        {copyAction && <TextButton {...copyAction} />}
      </View>
      {!isCompact && (
        <Text
          color={hasFindings ? "text" : "textSecondary"}
          numberOfLines={SUMMARY_LINE_COUNT}
          style={styles.summary}
        >
          {hasFindings ? joinDetails(labels) : t("instruction")}
        </Text>
      )}
    </View>
  );
}

// The header is as tall as a touch target. Negative margins return that padding to the layout.
const styles = StyleSheet.create({
  footer: { marginTop: -spacing.md, marginBottom: -spacing.xs },
  header: {
    zIndex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.md,
  },
  // A constant height keeps the footer from growing over a cell between two taps.
  summary: {
    minHeight: SUMMARY_LINE_COUNT * typography.body.lineHeight,
    marginTop: -spacing.md,
  },
});
