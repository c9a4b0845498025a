import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Text } from "../../../components/text";
import { spacing } from "../../../theme/tokens";
import { getRowHighlights } from "../domain/findings";
import { ExamCellToggle } from "./exam-cell-toggle";
import type { ExamSectionProps } from "./exam-state";
import { RowPictogram } from "./row-pictogram";

const COLUMN_INDEXES = [0, 1] as const;

/** For enlarged text: each row is a heading above two full-width cells. */
export function StackedSection({
  exam,
  section: { columnIds, rows },
}: ExamSectionProps): ReactNode {
  const { t } = useTranslation("retractions");

  return rows.map((row) => (
    <View key={row.id} style={styles.row}>
      <View style={styles.header}>
        <RowPictogram
          rowId={row.id}
          highlights={getRowHighlights(row, exam.highlightedCellIds)}
        />
        <Text role="heading" variant="section" style={styles.title}>
          {t(`rows.${row.id}`)}
        </Text>
      </View>
      {COLUMN_INDEXES.map((columnIndex) => (
        <ExamCellToggle
          key={columnIndex}
          exam={exam}
          cell={row.cells[columnIndex]}
          columnName={t(`columns.${columnIds[columnIndex]}`)}
        />
      ))}
    </View>
  ));
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingBottom: spacing.md },
  header: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  title: { flex: 1 },
});
