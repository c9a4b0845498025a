import { useNavigation } from "@react-navigation/native";
import CalendarRange from "lucide-react-native/icons/calendar-range";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ListCard } from "../../../components/list-card";
import { ListRow } from "../../../components/list-row";
import { SectionHeader } from "../../../components/section-header";
import { useListItems } from "../../../core/records/record-hooks";
import type { PatientRecords } from "../../../core/records/record-types";
import { joinDetails } from "../../../i18n/text";
import { useFormatter } from "../../../i18n/use-formatter";
import { sortCyclesNewestFirst } from "../domain/cycle-order";
import { formatCycleTitle } from "../domain/cycle-title";
import { countCycleSessions } from "../domain/session-count";
import { CycleStatusBadge } from "./cycle-status-badge";

interface CyclesSectionProps {
  readonly records: PatientRecords;
}

export function CyclesSection({ records }: CyclesSectionProps): ReactNode {
  const { t } = useTranslation("cycles");
  const { formatDate } = useFormatter();
  const navigation = useNavigation();
  const listItems = useListItems();
  const patientId = records.patient.id;

  function openCycleForm(): void {
    navigation.navigate("CycleForm", { patientId });
  }

  return (
    <>
      <SectionHeader
        title={t("section.title")}
        action={{
          label: t("section.add"),
          icon: Plus,
          "aria-label": t("section.addLabel"),
          onPress: openCycleForm,
        }}
      />
      <ListCard>
        {records.cycles.length === 0 && (
          <ListRow
            icon={CalendarRange}
            title={t("section.emptyTitle")}
            subtitle={t("section.emptyMessage")}
            onPress={openCycleForm}
          />
        )}
        {sortCyclesNewestFirst(records.cycles).map((cycle) => (
          <ListRow
            key={cycle.id}
            title={formatCycleTitle(cycle, listItems)}
            subtitle={joinDetails([
              t(`start.${cycle.status}`, { date: formatDate(cycle.startDate) }),
              t("sessionCount", {
                count: countCycleSessions(records.sessions, cycle.id),
              }),
            ])}
            trailing={<CycleStatusBadge status={cycle.status} />}
            onPress={() =>
              navigation.navigate("CycleDetail", {
                patientId,
                cycleId: cycle.id,
              })
            }
          />
        ))}
      </ListCard>
    </>
  );
}
