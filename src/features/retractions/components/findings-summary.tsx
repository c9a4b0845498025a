import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Text } from "../../../components/text";
import { formatTablePrefix, getFindings } from "../domain/findings";

interface FindingsSummaryProps {
  readonly cellIds: readonly string[];
}

/** The body of the session's retractions column: one "table: cell" line for each finding. */
export function FindingsSummary({ cellIds }: FindingsSummaryProps): ReactNode {
  const { t } = useTranslation("retractions");
  const findings = getFindings(cellIds);

  if (findings.length === 0) {
    return <Text color="textSecondary">{t("noFindings")}</Text>;
  }
  return findings.map(({ id, tableId }) => (
    <Text key={id}>
      <Text color="textSecondary">{formatTablePrefix(tableId, t)}</Text>{" "}
      {t(`cells.${id}`)}
    </Text>
  ));
}
