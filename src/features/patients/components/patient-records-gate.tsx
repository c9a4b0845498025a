import type { ReactNode } from "react";

import { ErrorState } from "../../../components/error-state";
import { LoadingState } from "../../../components/loading-state";
import { Screen } from "../../../components/screen";
import {
  type PatientLoadState,
  usePatientRecords,
} from "../../../core/records/record-hooks";
import type { PatientRecords } from "../../../core/records/record-types";
import { DeletedRecordScreen } from "./deleted-record-screen";

interface PatientFallbackScreenProps {
  readonly title: string;
  readonly state: Exclude<PatientLoadState, { status: "ready" }>;
}

/** Replaces a patient's screen while the records are loading, unreadable or deleted. */
export function PatientFallbackScreen({
  title,
  state,
}: PatientFallbackScreenProps): ReactNode {
  if (state.status === "missing") {
    return <DeletedRecordScreen title={title} recordType="patient" />;
  }
  return (
    <Screen title={title}>
      {state.status === "failed" ? (
        <ErrorState onRetry={state.retry} />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}

interface PatientRecordsGateProps {
  readonly patientId: string;
  /** The title of the fallback screen. */
  readonly title: string;
  /** Renders a whole `Screen`, again after each edit of the patient's records. */
  readonly children: (records: PatientRecords) => ReactNode;
}

export function PatientRecordsGate({
  patientId,
  title,
  children,
}: PatientRecordsGateProps): ReactNode {
  const state = usePatientRecords(patientId);

  if (state.status === "ready") return children(state);
  return <PatientFallbackScreen title={title} state={state} />;
}
