import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { SegmentedControl } from "../../../components/segmented-control";
import type { StackScreenProps } from "../../../navigation/route-params";
import { useLayout } from "../../../theme/use-layout";
import { AssessmentScreen } from "../../sessions/components/assessment-screen";
import { SessionGate } from "../../sessions/components/session-gate";
import { ExamTable } from "../components/exam-table";
import { FindingsBar } from "../components/findings-bar";
import { TABLE_IDS, type TableId } from "../domain/exam-tables";
import { countTableFindings } from "../domain/findings";

export function RetractionsScreen({
  route,
}: StackScreenProps<"Retractions">): ReactNode {
  const { t } = useTranslation("retractions");
  // With enlarged text, a fixed footer would leave too little room for the table.
  const { isCompact } = useLayout();
  const [tableId, setTableId] = useState<TableId>("sixAreas");

  return (
    <SessionGate {...route.params} title={t("title")}>
      {(records) => (
        <AssessmentScreen
          records={records}
          title={t("title")}
          contentKey={tableId}
          accessory={
            <SegmentedControl
              options={TABLE_IDS.map((id) => ({
                value: id,
                label: t(`tables.${id}`),
                count: countTableFindings(records.session.retractionCells, id),
              }))}
              value={tableId}
              onChange={setTableId}
            />
          }
          footer={
            !isCompact && <FindingsBar records={records} tableId={tableId} />
          }
        >
          {isCompact && <FindingsBar records={records} tableId={tableId} />}
          <ExamTable session={records.session} tableId={tableId} />
        </AssessmentScreen>
      )}
    </SessionGate>
  );
}
