import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Text } from "../../../components/text";
import type { Phase } from "../../../core/records/record-types";
import { joinDetails } from "../../../i18n/text";
import { useFormatter } from "../../../i18n/use-formatter";
import { getMetricValue, type Metric } from "../domain/compare-phases";
import type { ReferencePhases } from "../domain/reference-phases";
import { PHASES } from "../domain/session-phases";
import { useComparisonFormatter } from "../hooks/use-comparison-formatter";

interface ReferenceHintProps {
  readonly reference: ReferencePhases;
  readonly metric: Metric;
  readonly editedPhase: Phase;
}

/** Earlier measurements, as text only: a measurement is never copied. */
export function ReferenceHint({
  reference,
  metric,
  editedPhase,
}: ReferenceHintProps): ReactNode {
  const { t } = useTranslation("rebalancing");
  const { formatDate } = useFormatter();
  const { formatValue } = useComparisonFormatter();

  const values = PHASES.map((phase) => {
    const value = getMetricValue(reference[phase], metric);
    if (value === null) return null;
    return t("hints.phaseValue", {
      phase: t(`tabs.${phase}`),
      value: formatValue(metric, value),
    });
  });

  return (
    <Text variant="caption" color="textSecondary">
      {t(`hints.${editedPhase}`, {
        date: formatDate(reference.date),
        values: joinDetails(values),
      })}
    </Text>
  );
}
