import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { MedicalHistory } from "../../../core/records/record-types";
import { getRecordedSections } from "../domain/medical-history";
import { SummaryCard } from "./summary-card";

interface MedicalHistoryCardProps {
  readonly history: MedicalHistory;
  readonly onPress: () => void;
}

export function MedicalHistoryCard({
  history,
  onPress,
}: MedicalHistoryCardProps): ReactNode {
  const { t } = useTranslation("patients");
  const sections = getRecordedSections(history);

  return (
    <SummaryCard
      title={t("history.title")}
      subtitle={sections.length === 0 ? t("history.empty") : undefined}
      rows={sections.map((section) => ({
        label: t(`history.sections.${section}`),
        value: history[section],
      }))}
      onPress={onPress}
    />
  );
}
