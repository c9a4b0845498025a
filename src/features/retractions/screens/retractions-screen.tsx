import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { SegmentedControl } from "../../../components/segmented-control";
import type { StackScreenProps } from "../../../navigation/route-params";
import { AssessmentScreen } from "../../sessions/components/assessment-screen";
import { SessionGate } from "../../sessions/components/session-gate";
import { ExamTable } from "../components/exam-table";
import { FindingsFooter } from "../components/findings-footer";
import { TABLE_IDS, type TableId } from "../domain/exam-tables";
import { countTableFindings } from "../domain/findings";

export function RetractionsScreen({
  route,
}: StackScreenProps<"Retractions">): ReactNode {
  const { t } = useTranslation("retractions");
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
          footer={<FindingsFooter records={records} tableId={tableId} />}
        >
          <ExamTable session={records.session} tableId={tableId} />
        </AssessmentScreen>
      )}
    </SessionGate>
  );
}
