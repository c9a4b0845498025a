import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../../components/button";
import { type Choice, RadioChips } from "../../../components/radio-chips";
import { Field } from "../../../components/field";
import { TextField } from "../../../components/text-field";
import { usePatientSelector } from "../../../core/records/record-hooks";
import { useAutosaveField } from "../../../core/records/use-autosave-field";
import { getJointLabel, isSameJoint } from "../domain/angle-joint";
import {
  joinJointLabel,
  type JointLabelParts,
  listMovementSuggestions,
  MAX_JOINT_LABEL_LENGTH,
  splitJointLabel,
} from "../domain/joint-suggestions";
import type { PhaseTarget } from "../domain/session-phases";
import { useSessionPhases } from "../hooks/use-session-phases";

interface JointEditorProps {
  readonly target: PhaseTarget;
  readonly onDone: () => void;
}

function buildChoice(label: string): Choice<string> {
  return { value: label, label };
}

/** The free-text joint label, which the chips fill in. It saves as it changes. */
export function JointEditor({ target, onDone }: JointEditorProps): ReactNode {
  const { t } = useTranslation(["rebalancing", "common"]);
  const sideNames = [t("joint.sides.left"), t("joint.sides.right")];
  const standardMovements = Object.values(
    t("joint.suggestions", { returnObjects: true }),
  );
  const movements =
    usePatientSelector(target.patientId, ({ rebalancingRecords }) =>
      listMovementSuggestions(
        standardMovements,
        rebalancingRecords.filter(
          ({ sessionId }) => sessionId !== target.sessionId,
        ),
        sideNames,
      ),
    ) ?? [];

  const phases = useSessionPhases(target, (sessionPhases) => sessionPhases);
  const { error, ...input } = useAutosaveField<"rebalancing-records", string>(
    target,
    {
      formatText: (row) =>
        getJointLabel({ ...phases, [row.phase]: row }, row.phase),
      parseText: (angleJoint) =>
        angleJoint.length > MAX_JOINT_LABEL_LENGTH
          ? {
              error: t("common:validation.tooLong", {
                maximum: MAX_JOINT_LABEL_LENGTH,
              }),
            }
          : { changes: { angleJoint } },
    },
  );
  const parts = splitJointLabel(input.value, sideNames);

  function saveParts(changes: Partial<JointLabelParts>): void {
    // Typed text is saved first, so it survives if the side makes the label too long.
    input.onBlur();
    input.onChangeText(joinJointLabel({ ...parts, ...changes }));
    input.onBlur();
  }

  return (
    <>
      <TextField
        {...input}
        label={t("joint.inputLabel")}
        placeholder={t("joint.inputPlaceholder")}
        error={error ?? undefined}
        maxLength={MAX_JOINT_LABEL_LENGTH}
        autoComplete="off"
        enterKeyHint="done"
      />
      <Field label={t("joint.suggestionsLabel")}>
        <RadioChips
          label={t("joint.suggestionsLabel")}
          options={movements.map(buildChoice)}
          value={
            movements.find((movement) =>
              isSameJoint(movement, parts.movement),
            ) ?? null
          }
          onChange={(movement) => saveParts({ movement })}
        />
      </Field>
      <Field label={t("joint.sideLabel")}>
        <RadioChips
          label={t("joint.sideLabel")}
          options={sideNames.map(buildChoice)}
          value={parts.side}
          onChange={(side) =>
            saveParts({ side: side === parts.side ? null : side })
          }
        />
      </Field>
      <Button
        label={t("common:actions.done")}
        disabled={error !== null}
        onPress={onDone}
      />
    </>
  );
}
