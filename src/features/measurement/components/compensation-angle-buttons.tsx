import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../../components/button";
import { ButtonRow } from "../../../components/button-row";
import { useShowToast } from "../../../components/toast-provider";
import { useRecordActions } from "../../../core/records/record-hooks";
import type { PatientRecords, Phase } from "../../../core/records/record-types";
import type { SaveResult } from "../../../core/storage/persisted-store";
import { useFormatter } from "../../../i18n/use-formatter";
import { buildAngleChanges } from "../../rebalancing/domain/angle-joint";
import {
  findSessionPhases,
  PHASES,
} from "../../rebalancing/domain/session-phases";

interface CompensationAngleButtonsProps {
  readonly records: PatientRecords;
  readonly sessionId: string;
  readonly angleDeg: number | null;
  /** The image's phase tag, whose button is the primary one. */
  readonly taggedPhase: Phase | null;
}

/** Copies the measured angle to the session's Pre or Post compensation angle. */
export function CompensationAngleButtons({
  records,
  sessionId,
  angleDeg,
  taggedPhase,
}: CompensationAngleButtonsProps): ReactNode {
  const { t } = useTranslation("measurement");
  const { formatDegrees } = useFormatter();
  const actions = useRecordActions();
  const showToast = useShowToast();
  const patientId = records.patient.id;
  const phases = findSessionPhases(records.rebalancingRecords, sessionId);

  function isAngleUsed(phase: Phase): boolean {
    return angleDeg !== null && phases[phase]?.angleDeg === angleDeg;
  }

  function saveAngle(phase: Phase, value: number | null): Promise<SaveResult> {
    return actions.updateRecord(
      { collection: "rebalancing-records", patientId, sessionId, phase },
      buildAngleChanges(phases, phase, value),
    );
  }

  async function copyAngle(phase: Phase): Promise<void> {
    // A second tap must not replace the toast that offers Undo.
    if (isAngleUsed(phase)) return;
    const previousDeg = phases[phase]?.angleDeg ?? null;
    const angle = formatDegrees(angleDeg);
    if (previousDeg === null) {
      showToast({ message: t(`phases.${phase}.saved`, { angle }) });
    } else {
      const previousAngle = formatDegrees(previousDeg);
      showToast({
        message: t(`phases.${phase}.replaced`, { angle, previousAngle }),
        onUndo: () => saveAngle(phase, previousDeg),
      });
    }
    await saveAngle(phase, angleDeg);
  }

  return (
    <ButtonRow>
      {PHASES.map((phase) => (
        <Button
          key={phase}
          label={t(`phases.${phase}.${isAngleUsed(phase) ? "used" : "use"}`)}
          icon={isAngleUsed(phase) ? Check : undefined}
          isIconRequired={isAngleUsed(phase)}
          variant={
            phase === taggedPhase && !isAngleUsed(phase)
              ? "primary"
              : "secondary"
          }
          disabled={angleDeg === null}
          onPress={() => copyAngle(phase)}
        />
      ))}
    </ButtonRow>
  );
}
