import { addWeeks } from "date-fns/addWeeks";

import {
  buildCycle,
  buildPatient,
  buildRebalancingRecord,
  buildSession,
} from "../../../../dev/fakes/row-factories";
import type { Session } from "../../../core/api/generated";
import { toCalendarDate } from "../../../i18n/calendar-date";
import { PHASES } from "../domain/session-phases";
import type { PhaseValues } from "./build-phases";

export interface SessionValues {
  session?: Partial<Session>;
  pre?: PhaseValues;
  post?: PhaseValues;
}

/** Builds one patient with an open cycle of weekly sessions from 5 December 2026. */
export function buildCycleRows(sessionValues: readonly SessionValues[]) {
  const patient = buildPatient();
  const patientId = patient.id;
  const cycle = buildCycle({ patientId });
  const sessions = sessionValues.map(({ session }, index) =>
    buildSession({
      patientId,
      cycleId: cycle.id,
      date: toCalendarDate(addWeeks(new Date(2026, 11, 5), index)),
      ...session,
    }),
  );
  const rebalancingRecords = sessions.flatMap(({ id: sessionId }, index) =>
    PHASES.flatMap((phase) => {
      const values = sessionValues[index]?.[phase];
      return values
        ? buildRebalancingRecord({ patientId, sessionId, phase, ...values })
        : [];
    }),
  );
  const rows = {
    patients: [patient],
    cycles: [cycle],
    sessions,
    rebalancingRecords,
  };
  return { patientId, cycleId: cycle.id, rows };
}
