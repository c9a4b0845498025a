import type {
  PatientRecords,
  Session,
} from "../../../core/records/record-types";
import type { RecordTarget } from "../../../core/records/record-writes";

/** A patient's records, and the session that a screen shows. */
export interface SessionRecords extends PatientRecords {
  readonly session: Session;
}

export function getSessionTarget({
  patientId,
  id,
}: Session): RecordTarget<"sessions"> {
  return { collection: "sessions", patientId, id };
}
