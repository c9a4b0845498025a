import type { ReactNode, Ref } from "react";

import type { Phase } from "../../../core/records/record-types";
import type { InvalidValueGuardHandle } from "../../sessions/components/invalid-value-guard";
import type { PhaseTarget } from "../domain/session-phases";
import type { SessionKey } from "../hooks/use-session-phases";
import { AngleCard } from "./angle-card";
import { PainCard } from "./pain-card";
import { PostureChecklist } from "./posture-checklist";
import { PostureTotals } from "./posture-totals";

interface PhaseFormProps extends SessionKey {
  readonly phase: Phase;
  readonly angleGuardRef: Ref<InvalidValueGuardHandle>;
}

export function PhaseForm({
  patientId,
  sessionId,
  phase,
  angleGuardRef,
}: PhaseFormProps): ReactNode {
  const target: PhaseTarget = {
    collection: "rebalancing-records",
    patientId,
    sessionId,
    phase,
  };

  return (
    <>
      <PainCard target={target} />
      <AngleCard target={target} guardRef={angleGuardRef} />
      <PostureTotals target={target} />
      <PostureChecklist target={target} />
    </>
  );
}
