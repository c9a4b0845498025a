import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { CheckboxRow } from "../../../components/checkbox-row";
import { ListCard } from "../../../components/list-card";
import { SectionHeader } from "../../../components/section-header";
import type { SessionRecords } from "../../sessions/domain/session-records";
import {
  useCopyLastMarks,
  useToggleMark,
} from "../../sessions/hooks/use-session-marks";
import { TREATMENT_POSTURE_IDS } from "../domain/treatment-postures";

interface TreatmentPosturesSectionProps {
  readonly records: SessionRecords;
}

export function TreatmentPosturesSection({
  records,
}: TreatmentPosturesSectionProps): ReactNode {
  const { t } = useTranslation("gpr");
  const toggleMark = useToggleMark(records.session);
  const copyAction = useCopyLastMarks(records, "treatmentPostureIds");

  return (
    <>
      <SectionHeader title={t("treatmentPostures.title")} action={copyAction} />
      <ListCard>
        {TREATMENT_POSTURE_IDS.map((id) => (
          <CheckboxRow
            key={id}
            label={t(`treatmentPostures.names.${id}`)}
            isChecked={records.session.treatmentPostureIds.includes(id)}
            onChange={() => toggleMark("treatmentPostureIds", id)}
          />
        ))}
      </ListCard>
    </>
  );
}
