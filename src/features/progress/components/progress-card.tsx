import ChartLine from "lucide-react-native/icons/chart-line";
import { type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "../../../components/card";
import { RadioChips } from "../../../components/radio-chips";
import { Field } from "../../../components/field";
import { ListCard } from "../../../components/list-card";
import { ListRow } from "../../../components/list-row";
import { Text } from "../../../components/text";
import type { PatientRecords } from "../../../core/records/record-types";
import {
  buildProgressSeries,
  type ProgressMetric,
} from "../domain/progress-series";
import { ProgressChart } from "./progress-chart";

interface ProgressCardProps {
  readonly records: Pick<PatientRecords, "sessions" | "rebalancingRecords">;
  readonly cycleId: string;
}

/** The charts of a cycle, one at a time. It offers only the metrics and joints that have a value. */
export function ProgressCard({
  records: { sessions, rebalancingRecords },
  cycleId,
}: ProgressCardProps): ReactNode {
  const { t } = useTranslation("progress");
  const [chosenMetric, setChosenMetric] = useState<ProgressMetric>();
  const [chosenJoint, setChosenJoint] = useState<string>();
  const allSeries = useMemo(
    () => buildProgressSeries({ sessions, rebalancingRecords }, cycleId),
    [sessions, rebalancingRecords, cycleId],
  );

  const metricSeries = allSeries.filter(
    ({ metric }) => metric === chosenMetric,
  );
  const series =
    metricSeries.find(({ joint }) => joint === chosenJoint) ??
    metricSeries[0] ??
    allSeries[0];
  if (!series) {
    return (
      <ListCard>
        <ListRow
          icon={ChartLine}
          title={t("empty.title")}
          subtitle={t("empty.message")}
        />
      </ListCard>
    );
  }

  const metrics = [...new Set(allSeries.map(({ metric }) => metric))];
  const jointOptions = allSeries
    .filter(({ metric }) => metric === series.metric)
    .map(({ joint }) => ({ value: joint, label: joint || t("unnamedJoint") }));
  const subject = series.metric === "tests" ? t("titles.tests") : series.joint;

  return (
    <Card>
      <RadioChips
        label={t("metricChoice")}
        options={metrics.map((value) => ({
          value,
          label: t(`metrics.${value}`),
        }))}
        value={series.metric}
        onChange={setChosenMetric}
      />
      {jointOptions.length > 1 && (
        <Field label={t("jointChoice")}>
          <RadioChips
            label={t("jointChoice")}
            options={jointOptions}
            value={series.joint}
            onChange={setChosenJoint}
          />
        </Field>
      )}
      {jointOptions.length === 1 && subject !== "" && (
        <Text variant="label" color="textSecondary">
          {subject}
        </Text>
      )}
      <ProgressChart series={series} />
    </Card>
  );
}
