import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { CheckboxRow } from "../../../components/checkbox-row";
import { ListCard } from "../../../components/list-card";
import { useListItems } from "../../../core/records/record-hooks";
import type { PatientRecords } from "../../../core/records/record-types";
import { useFormatter } from "../../../i18n/use-formatter";
import { sortCyclesNewestFirst } from "../../cycles/domain/cycle-order";
import { formatCycleTitle } from "../../cycles/domain/cycle-title";
import { countCycleSessions } from "../../cycles/domain/session-count";
import { describeCycle } from "../domain/describe-cycle";
import { setRecordsIncluded } from "../domain/report-options";
import type { OptionsProps } from "./options-props";
import { SelectionHeader } from "./selection-header";

interface CycleOptionsProps extends OptionsProps {
  readonly records: PatientRecords;
}

export function CycleOptions({
  records: { cycles, sessions },
  options,
  onChange,
}: CycleOptionsProps): ReactNode {
  const { t } = useTranslation("cycles");
  const formatter = useFormatter();
  const listItems = useListItems();

  return (
    <>
      <SelectionHeader
        collection="cycles"
        rows={cycles}
        options={options}
        onChange={onChange}
      />
      <ListCard>
        {sortCyclesNewestFirst(cycles).map((cycle) => (
          <CheckboxRow
            key={cycle.id}
            label={formatCycleTitle(cycle, listItems)}
            description={describeCycle(
              cycle,
              countCycleSessions(sessions, cycle.id),
              t,
              formatter,
            )}
            isChecked={!options.excludedIds.has(cycle.id)}
            onChange={(isChecked) =>
              onChange(setRecordsIncluded(options, [cycle.id], isChecked))
            }
          />
        ))}
      </ListCard>
    </>
  );
}
