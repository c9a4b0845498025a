import { countDaysBetween } from "../../../i18n/calendar-date";
import type { Formatter } from "../../../i18n/formatter";

/** In em. Above the mean for dates and numbers, in the app's font and in the report's system fonts. */
const CHARACTER_WIDTH = 0.6;
const MAX_DATE_LABEL_COUNT = 6;
/** Below this step between labelled sessions, rounding makes the gaps visibly uneven. */
const MIN_FRACTIONAL_STEP = 2;
/** Beyond this span, a date without its year is ambiguous. */
const MAX_DAYS_WITHOUT_YEAR = 300;

export interface ChartLabel {
  readonly text: string;
  readonly x: number;
  /** The baseline. */
  readonly y: number;
  readonly anchor: "middle" | "end";
}

interface DateAxis {
  readonly width: number;
  readonly baselineY: number;
  readonly fontSize: number;
  getX(index: number): number;
}

export function estimateTextWidth(text: string, fontSize: number): number {
  return text.length * fontSize * CHARACTER_WIDTH;
}

/** Spreads `labelCount` indexes from 0, about `step` apart. */
function spreadIndexes(step: number, labelCount: number): number[] {
  return Array.from({ length: labelCount }, (_label, labelIndex) =>
    Math.round(labelIndex * step),
  );
}

function hasOverlap(labels: readonly ChartLabel[], fontSize: number): boolean {
  return labels.some((label, index) => {
    const nextLabel = labels[index + 1];
    if (!nextLabel) return false;
    const halfWidths =
      estimateTextWidth(label.text + nextLabel.text, fontSize) / 2;
    return nextLabel.x - label.x < halfWidths + fontSize;
  });
}

/** Labels as many evenly spread sessions as fit inside `width` without touching. */
export function layOutDateLabels(
  dates: readonly string[],
  { width, baselineY, fontSize, getX }: DateAxis,
  { formatDate, formatShortDate }: Formatter,
): ChartLabel[] {
  const [firstDate] = dates;
  const lastDate = dates.at(-1);
  if (!firstDate || !lastDate) return [];
  const hasYear = countDaysBetween(firstDate, lastDate) > MAX_DAYS_WITHOUT_YEAR;
  const lastIndex = dates.length - 1;

  function buildLabel(date: string, index: number): ChartLabel {
    const text = hasYear ? formatDate(date) : formatShortDate(date);
    const halfWidth = estimateTextWidth(text, fontSize) / 2;
    const x = Math.min(Math.max(getX(index), halfWidth), width - halfWidth);
    return { text, x, y: baselineY, anchor: "middle" };
  }

  const maxLabelCount = Math.min(dates.length, MAX_DATE_LABEL_COUNT);
  for (let labelCount = maxLabelCount; labelCount > 1; labelCount -= 1) {
    const step = lastIndex / (labelCount - 1);
    if (!Number.isInteger(step) && step < MIN_FRACTIONAL_STEP) continue;
    const indexes = spreadIndexes(step, labelCount);
    const labels = dates.flatMap((date, index) =>
      indexes.includes(index) ? buildLabel(date, index) : [],
    );
    if (!hasOverlap(labels, fontSize)) return labels;
  }
  return [buildLabel(lastDate, lastIndex)];
}
