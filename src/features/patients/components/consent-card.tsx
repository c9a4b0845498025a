import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "../../../components/card";
import { LabelValueRow } from "../../../components/label-value-row";
import { Text } from "../../../components/text";
import type { Patient } from "../../../core/records/record-types";
import { useFormatter } from "../../../i18n/use-formatter";
import { CONSENT_FIELDS, describeConsent } from "../domain/consent";

interface ConsentCardProps {
  readonly patient: Patient;
}

export function ConsentCard({ patient }: ConsentCardProps): ReactNode {
  const { t } = useTranslation("patients");
  const formatter = useFormatter();

  return (
    <Card>
      <Text role="heading" variant="section">
        {t("consent.title")}
      </Text>
      {CONSENT_FIELDS.map((field) => (
        <LabelValueRow
          key={field}
          label={t(`consent.${field}.name`)}
          value={describeConsent(patient[field], t, formatter)}
        />
      ))}
    </Card>
  );
}
