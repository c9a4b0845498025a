import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { TextField } from "../../../components/text-field";
import { zScoliosis } from "../../../core/api/generated/zod.gen";
import type { Session } from "../../../core/records/record-types";
import { useAutosaveField } from "../../../core/records/use-autosave-field";
import { buildScoliosisChanges, getStoredScoliosis } from "../domain/scoliosis";
import { getSessionTarget } from "../domain/session-records";

interface ScoliosisNotesFieldProps {
  readonly session: Session;
}

export function ScoliosisNotesField({
  session,
}: ScoliosisNotesFieldProps): ReactNode {
  const { t } = useTranslation("sessions");
  const { value, onChangeText, onBlur } = useAutosaveField(
    getSessionTarget(session),
    {
      formatText: (row) => getStoredScoliosis(row).notes,
      parseText: (text, row) => ({
        changes: buildScoliosisChanges(row, { notes: text.trim() }),
      }),
    },
  );

  return (
    <TextField
      multiline
      isLabelHidden
      label={t("scoliosis.fields.notes")}
      placeholder={t("scoliosis.notesPlaceholder")}
      maxLength={zScoliosis.shape.notes.maxLength ?? undefined}
      value={value}
      onChangeText={onChangeText}
      onBlur={onBlur}
    />
  );
}
