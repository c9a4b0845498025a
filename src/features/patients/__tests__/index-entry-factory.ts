import { buildPatient } from "../../../../dev/fakes/row-factories";
import {
  buildNameKey,
  type PatientIndexEntry,
} from "../../../core/records/patient-index";

export function buildPatientEntry(
  overrides: Partial<PatientIndexEntry> = {},
): PatientIndexEntry {
  const patient = { ...buildPatient(), ...overrides };
  return {
    nameKey: buildNameKey(patient),
    openCycleStartDate: null,
    latestSession: null,
    earlierSessions: [],
    ...patient,
  };
}
