import type { ExamLayout } from "../domain/exam-layout";
import type { ExamSection } from "../domain/exam-tables";

export interface ExamState {
  readonly layout: ExamLayout;
  readonly highlightedCellIds: readonly string[];
  toggleCell(cellId: string): void;
}

/** The props that the body, pictogram and stacked layouts share. */
export interface ExamSectionProps {
  readonly exam: ExamState;
  readonly section: ExamSection;
}
