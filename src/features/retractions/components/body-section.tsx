import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";

import { BodyFigure } from "../../../components/body-figure";
import { BODY_FIGURE } from "../../../components/body-figure-geometry";
import { spacing } from "../../../theme/tokens";
import type { ExamRow } from "../domain/exam-tables";
import { getRowHighlights } from "../domain/findings";
import { ROW_FIGURES } from "../domain/row-figures";
import { ColumnHeadings } from "./column-headings";
import { ConnectedRow } from "./connected-row";
import type { ExamSectionProps } from "./exam-state";
import { FigureMarker, MARKER_HALO_RADIUS } from "./figure-marker";

/** The distance between the closest markers, in the units of `BODY_FIGURE`. */
const ROW_HEIGHT = 66;
const MARKER_SIZE = 2 * MARKER_HALO_RADIUS;

/** Returns the top of the row that is centred on its marker, in the units of `BODY_FIGURE`. */
function getRowTop({ id }: ExamRow): number {
  const figure = ROW_FIGURES[id];
  if (figure.view !== "profile") {
    throw new Error(`row ${id} must have a profile figure, got ${figure.view}`);
  }
  return figure.markerY - ROW_HEIGHT / 2;
}

/** One body figure, with each row level with its area. A longer label makes its row grow. */
export function BodySection({
  exam,
  section: { columnIds, rows },
}: ExamSectionProps): ReactNode {
  const { figureScale, figureColumnWidth } = exam.layout;

  return (
    <View style={styles.section}>
      <View
        style={[
          styles.figure,
          { marginLeft: -BODY_FIGURE.plumbLineX * figureScale },
        ]}
      >
        <BodyFigure
          height={BODY_FIGURE.height * figureScale}
          topInset={spacing.sm}
        />
      </View>
      {rows.map((row, rowIndex) => {
        const previousRow = rows[rowIndex - 1];
        const previousBottom = previousRow
          ? getRowTop(previousRow) + ROW_HEIGHT
          : 0;
        const gapHeight = (getRowTop(row) - previousBottom) * figureScale;
        const highlights = getRowHighlights(row, exam.highlightedCellIds);
        return (
          <View key={row.id}>
            <View
              style={[
                !previousRow && styles.headings,
                { minHeight: gapHeight },
              ]}
            >
              {!previousRow && (
                <ColumnHeadings columnIds={columnIds} gap={figureColumnWidth} />
              )}
            </View>
            <View style={[styles.row, { minHeight: ROW_HEIGHT * figureScale }]}>
              <ConnectedRow exam={exam} row={row} columnIds={columnIds}>
                <View aria-hidden style={styles.marker}>
                  <Svg width={MARKER_SIZE} height={MARKER_SIZE}>
                    <FigureMarker
                      x={MARKER_HALO_RADIUS}
                      y={MARKER_HALO_RADIUS}
                      isHighlighted={highlights.includes(true)}
                    />
                  </Svg>
                </View>
              </ConnectedRow>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: -spacing.xs },
  figure: { position: "absolute", top: -spacing.sm, left: "50%" },
  headings: { justifyContent: "flex-end", paddingBottom: spacing.sm },
  row: { justifyContent: "center", paddingVertical: spacing.xs / 2 },
  // The marker takes no width, so that both connectors reach its centre.
  marker: { marginHorizontal: -MARKER_HALO_RADIUS },
});
