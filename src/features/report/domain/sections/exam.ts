import type { Session } from "../../../../core/records/record-types";
import {
  EXAM_TABLES,
  type ExamSection,
  TABLE_IDS,
} from "../../../retractions/domain/exam-tables";
import { type Block, renderFieldGroup, renderNameList } from "../layout";
import type { ReportContext } from "../report-context";

/** Prints one row for each exam table, with its highlighted cells grouped by column. */
export function renderExam(
  { retractionCells }: Session,
  { i18n }: ReportContext,
): Block {
  const t = i18n.getFixedT(null, "retractions");

  function renderFindings({ columnIds, rows }: ExamSection): Block[] {
    return columnIds.map((columnId, columnIndex) => {
      const names = rows
        .flatMap(({ cells }) => cells[columnIndex] ?? [])
        .filter(({ id }) => retractionCells.includes(id))
        .map(({ id }) => t(`cells.${id}`));
      // The cells of a side column name their side already.
      const isSide = columnId === "left" || columnId === "right";
      return renderNameList(names, isSide ? null : t(`columns.${columnId}`));
    });
  }

  return renderFieldGroup(
    t("title"),
    TABLE_IDS.map((tableId) =>
      renderFieldGroup(
        t(`tables.${tableId}`),
        EXAM_TABLES[tableId].flatMap(renderFindings),
      ),
    ),
  );
}
