import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "../../../components/badge";
import { ConfirmationSheet } from "../../../components/confirmation-sheet";
import { ListCard } from "../../../components/list-card";
import { ListRow } from "../../../components/list-row";
import type { PatientIndexEntry } from "../../../core/records/patient-index";
import { useFormatter } from "../../../i18n/use-formatter";
import { PatientAvatar } from "../../images/components/patient-avatar";
import { describeBirthDate } from "../domain/patient-details";
import { formatFullName } from "../domain/patient-name";

interface DuplicateSheetProps {
  readonly duplicates: readonly PatientIndexEntry[];
  readonly onConfirm: () => Promise<void>;
  readonly onCancel: () => void;
}

export function DuplicateSheet({
  duplicates,
  onConfirm,
  onCancel,
}: DuplicateSheetProps): ReactNode {
  const { t } = useTranslation(["patients", "common"]);
  const formatter = useFormatter();

  return (
    <ConfirmationSheet
      title={t("duplicate.title")}
      message={t("duplicate.message")}
      confirmLabel={t("duplicate.confirm")}
      cancelLabel={t("common:discard.cancel")}
      onConfirm={onConfirm}
      onCancel={onCancel}
    >
      <ListCard>
        {duplicates.map((patient) => (
          <ListRow
            key={patient.id}
            leading={<PatientAvatar patient={patient} size="row" />}
            title={formatFullName(patient)}
            subtitle={describeBirthDate(patient.birthDate, t, formatter)}
            trailing={patient.archived && <Badge label={t("archive.status")} />}
          />
        ))}
      </ListCard>
    </ConfirmationSheet>
  );
}
