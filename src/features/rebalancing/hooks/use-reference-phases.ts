import { usePatientSelector } from "../../../core/records/record-hooks";
import type { Metric } from "../domain/compare-phases";
import {
  findReferencePhases,
  type ReferencePhases,
} from "../domain/reference-phases";
import type { PhaseTarget } from "../domain/session-phases";

export function useReferencePhases(
  target: PhaseTarget,
  metric: Metric,
): ReferencePhases | undefined {
  return usePatientSelector(target.patientId, (records) =>
    findReferencePhases(records, target, metric),
  );
}
