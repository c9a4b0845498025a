import type { TFunction } from "i18next";

import {
  EXAM_TABLES,
  type ExamCell,
  type ExamRow,
  TABLE_IDS,
  type TableId,
} from "./exam-tables";

interface Finding extends ExamCell {
  readonly tableId: TableId;
}

/** Whether each cell of a row is highlighted, in column order. */
export type RowHighlights = readonly [boolean, boolean];

const ALL_FINDINGS: readonly Finding[] = TABLE_IDS.flatMap((tableId) =>
  EXAM_TABLES[tableId]
    .flatMap(({ rows }) => rows)
    .flatMap(({ cells }) => cells)
    .map((cell) => ({ ...cell, tableId })),
);

/**
 * Returns the highlighted cells in table order, after those of `firstTableId`.
 * Skips ids that this version does not know.
 */
export function getFindings(
  cellIds: readonly string[],
  firstTableId?: TableId,
): Finding[] {
  const findings = ALL_FINDINGS.filter(({ id }) => cellIds.includes(id));
  return [
    ...findings.filter(({ tableId }) => tableId === firstTableId),
    ...findings.filter(({ tableId }) => tableId !== firstTableId),
  ];
}

export function countTableFindings(
  cellIds: readonly string[],
  tableId: TableId,
): number {
  return getFindings(cellIds).filter((finding) => finding.tableId === tableId)
    .length;
}

/** "6 areas:" */
export function formatTablePrefix(
  tableId: TableId,
  t: TFunction<"retractions">,
): string {
  return t("tablePrefix", { table: t(`tables.${tableId}`) });
}

/** "6 areas: Flat back" */
export function formatFinding(
  { id, tableId }: Finding,
  t: TFunction<"retractions">,
): string {
  return `${formatTablePrefix(tableId, t)} ${t(`cells.${id}`)}`;
}

export function describeFindings(
  cellIds: readonly string[],
  t: TFunction<"retractions">,
): string[] {
  return getFindings(cellIds).map((finding) => formatFinding(finding, t));
}

export function getRowHighlights(
  { cells: [firstCell, secondCell] }: ExamRow,
  cellIds: readonly string[],
): RowHighlights {
  return [cellIds.includes(firstCell.id), cellIds.includes(secondCell.id)];
}
