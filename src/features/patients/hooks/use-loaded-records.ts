import { useState } from "react";

import {
  type PatientRecordsState,
  usePatientRecords,
} from "../../../core/records/record-hooks";

/**
 * Returns the records as they first loaded. A form built on them keeps its
 * typed text when another device edits or deletes the record.
 */
export function useLoadedRecords(patientId: string): PatientRecordsState {
  const state = usePatientRecords(patientId);
  const [loadedState, setLoadedState] = useState<PatientRecordsState>();
  if (!loadedState && state.status === "ready") setLoadedState(state);

  return loadedState ?? state;
}
