import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";

import { useContentPadding } from "../../../components/use-content-padding";
import type { Session } from "../../../core/records/record-types";
import { useToggleMark } from "../../sessions/hooks/use-session-marks";
import { calculateExamLayout } from "../domain/exam-layout";
import { EXAM_TABLES, type TableId } from "../domain/exam-tables";
import { BodySection } from "./body-section";
import type { ExamState } from "./exam-state";
import { PictogramSection } from "./pictogram-section";
import { StackedSection } from "./stacked-section";

const SECTION_COMPONENTS = {
  sixAreas: BodySection,
  cervical: PictogramSection,
  shoulder: PictogramSection,
};

interface ExamTableProps {
  readonly session: Session;
  readonly tableId: TableId;
}

export function ExamTable({ session, tableId }: ExamTableProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const { paddingHorizontal } = useContentPadding();
  const toggleMark = useToggleMark(session);
  const exam: ExamState = {
    layout: calculateExamLayout(width - 2 * paddingHorizontal, fontScale),
    highlightedCellIds: session.retractionCells,
    toggleCell: (cellId) => toggleMark("retractionCells", cellId),
  };
  const Section = exam.layout.isStacked
    ? StackedSection
    : SECTION_COMPONENTS[tableId];

  return EXAM_TABLES[tableId].map((section) => (
    <Section key={section.columnIds[0]} exam={exam} section={section} />
  ));
}
