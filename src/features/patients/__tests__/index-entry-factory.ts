import { buildPatient } from "../../../../dev/fakes/row-factories";
import type { PatientIndexEntry } from "../../../core/records/patient-index";

export function buildPatientEntry(
  overrides: Partial<PatientIndexEntry> = {},
): PatientIndexEntry {
  return {
    ...buildPatient(),
    openCycleStartDate: null,
    latestSession: null,
    earlierSessions: [],
    ...overrides,
  };
}
