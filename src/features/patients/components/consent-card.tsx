import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Patient } from "../../../core/records/record-types";
import { useFormatter } from "../../../i18n/use-formatter";
import { CONSENT_FIELDS, describeConsent } from "../domain/consent";
import { SummaryCard } from "./summary-card";

interface ConsentCardProps {
  readonly patient: Patient;
  readonly onPress: () => void;
}

export function ConsentCard({ patient, onPress }: ConsentCardProps): ReactNode {
  const { t } = useTranslation("patients");
  const formatter = useFormatter();

  return (
    <SummaryCard
      title={t("consent.title")}
      rows={CONSENT_FIELDS.map((field) => ({
        label: t(`consent.${field}.name`),
        value: describeConsent(patient[field], t, formatter),
      }))}
      onPress={onPress}
    />
  );
}
