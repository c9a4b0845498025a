import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { createThemedStyles } from "../../../theme/create-themed-styles";
import { sizes } from "../../../theme/tokens";
import type { ExamRow, ExamSection } from "../domain/exam-tables";
import { getRowHighlights } from "../domain/findings";
import { ExamCellToggle } from "./exam-cell-toggle";
import type { ExamState } from "./exam-state";

const CELL_MIN_HEIGHT = 58;

interface ConnectedRowProps extends PropsWithChildren {
  readonly exam: ExamState;
  readonly row: ExamRow;
  readonly columnIds: ExamSection["columnIds"];
}

/** Puts `children` between the row's two cells, and draws a line to each highlighted cell. */
export function ConnectedRow({
  exam,
  row,
  columnIds,
  children,
}: ConnectedRowProps): ReactNode {
  const { t } = useTranslation("retractions");
  const styles = useStyles();
  const { figureColumnWidth, figureScale } = exam.layout;
  const highlights = getRowHighlights(row, exam.highlightedCellIds);

  function renderCell(columnIndex: 0 | 1): ReactNode {
    return (
      <View style={styles.cellColumn}>
        <ExamCellToggle
          exam={exam}
          cell={row.cells[columnIndex]}
          columnName={t(`columns.${columnIds[columnIndex]}`)}
          style={[styles.cell, { minHeight: CELL_MIN_HEIGHT * figureScale }]}
        />
      </View>
    );
  }

  return (
    <View style={styles.row}>
      {renderCell(0)}
      <View style={[styles.figureColumn, { width: figureColumnWidth }]}>
        <View style={[styles.connector, highlights[0] && styles.connected]} />
        {children}
        <View style={[styles.connector, highlights[1] && styles.connected]} />
      </View>
      {renderCell(1)}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: "row" },
  cellColumn: { flex: 1 },
  cell: { flexGrow: 1 },
  figureColumn: { flexDirection: "row", alignItems: "center" },
  connector: { flex: 1, height: 2 * sizes.border },
  connected: { backgroundColor: colors.primary },
}));
