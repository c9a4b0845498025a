import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Text } from "../../../components/text";
import { spacing } from "../../../theme/tokens";
import { getRowHighlights } from "../domain/findings";
import { ColumnHeadings } from "./column-headings";
import { ConnectedRow } from "./connected-row";
import type { ExamSectionProps } from "./exam-state";
import { RowPictogram } from "./row-pictogram";

/** Each row has a captioned pictogram between its two cells. */
export function PictogramSection({
  exam,
  section: { columnIds, rows },
}: ExamSectionProps): ReactNode {
  const { t } = useTranslation("retractions");
  const { figureScale, figureColumnWidth } = exam.layout;

  return (
    <View style={styles.section}>
      <View style={styles.headings}>
        <ColumnHeadings columnIds={columnIds} gap={figureColumnWidth} />
      </View>
      {rows.map((row) => (
        <View key={row.id} style={styles.row}>
          <ConnectedRow exam={exam} row={row} columnIds={columnIds}>
            <RowPictogram
              rowId={row.id}
              highlights={getRowHighlights(row, exam.highlightedCellIds)}
              scale={figureScale}
            />
          </ConnectedRow>
          <Text
            aria-hidden
            variant="footnote"
            color="textSecondary"
            align="center"
          >
            {t(`rows.${row.id}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
  row: { gap: spacing.xs / 2 },
  headings: { paddingBottom: spacing.xs },
});
