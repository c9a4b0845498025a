// Widths are in points, at the default text size.
const PREFERRED_CELL_WIDTH = 124;
/** Fits the longest word of a label beside the check mark. */
const INLINE_CHECK_MIN_CELL_WIDTH = 122;
/** Fits the longest word of a label alone. */
const MIN_CELL_WIDTH = 100;
const MIN_FIGURE_COLUMN_WIDTH = 84;
const MAX_FIGURE_COLUMN_WIDTH = 200;
/** The column that holds the body figure at scale 1, from its toes to as far behind its plumb line. */
const FULL_SIZE_FIGURE_WIDTH = 100;
const TABLET_FIGURE_SCALE = 1.5;
const TABLET_MIN_CONTENT_WIDTH = 560;

export interface ExamLayout {
  /** Two cells do not fit beside a figure, so each cell takes a line. */
  readonly isStacked: boolean;
  /** False when the check mark moves to the cell's corner. */
  readonly hasInlineCheck: boolean;
  readonly figureColumnWidth: number;
  readonly figureScale: number;
}

/** Divides `contentWidth` among two columns of cells and the figure between them. */
export function calculateExamLayout(
  contentWidth: number,
  fontScale: number,
): ExamLayout {
  const spareWidth = contentWidth - 2 * PREFERRED_CELL_WIDTH * fontScale;
  const figureColumnWidth = Math.min(
    Math.max(spareWidth, MIN_FIGURE_COLUMN_WIDTH),
    MAX_FIGURE_COLUMN_WIDTH,
  );
  const cellWidth = (contentWidth - figureColumnWidth) / 2 / fontScale;
  const isStacked = cellWidth < MIN_CELL_WIDTH;
  const maxScale =
    contentWidth >= TABLET_MIN_CONTENT_WIDTH ? TABLET_FIGURE_SCALE : 1;

  return {
    isStacked,
    hasInlineCheck: isStacked || cellWidth >= INLINE_CHECK_MIN_CELL_WIDTH,
    figureColumnWidth,
    figureScale: Math.min(figureColumnWidth / FULL_SIZE_FIGURE_WIDTH, maxScale),
  };
}
