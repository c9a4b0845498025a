import type { ReactNode } from "react";

import { DeletedRecordScreen } from "../../patients/components/deleted-record-screen";
import { PatientRecordsGate } from "../../patients/components/patient-records-gate";
import type { SessionRecords } from "../domain/session-records";

interface SessionGateProps {
  readonly patientId: string;
  readonly sessionId: string;
  /** The title of the fallback screen. */
  readonly title: string;
  /** Renders a whole screen, again after each edit of the patient's records. */
  readonly children: (records: SessionRecords) => ReactNode;
}

/** Replaces a session's screen while its records are loading, unreadable or deleted. */
export function SessionGate({
  patientId,
  sessionId,
  title,
  children,
}: SessionGateProps): ReactNode {
  return (
    <PatientRecordsGate patientId={patientId} title={title}>
      {(records) => {
        const session = records.sessions.find(({ id }) => id === sessionId);
        if (session) return children({ ...records, session });
        return <DeletedRecordScreen title={title} recordType="session" />;
      }}
    </PatientRecordsGate>
  );
}
