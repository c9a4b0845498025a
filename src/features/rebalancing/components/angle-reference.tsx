import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Text } from "../../../components/text";
import { TextButton } from "../../../components/text-button";
import { useRecordActions } from "../../../core/records/record-hooks";
import { spacing } from "../../../theme/tokens";
import { getMeasuredJoint, isSameJoint } from "../domain/angle-joint";
import type { PhaseTarget } from "../domain/session-phases";
import { useComparisonFormatter } from "../hooks/use-comparison-formatter";
import { useReferencePhases } from "../hooks/use-reference-phases";
import { ReferenceHint } from "./reference-hint";

interface AngleReferenceProps {
  readonly target: PhaseTarget;
  readonly joint: string;
}

/** The earlier angles. When they belong to another joint than `joint`, it names and offers that one. */
export function AngleReference({
  target,
  joint,
}: AngleReferenceProps): ReactNode {
  const { t } = useTranslation("rebalancing");
  const { formatJoints } = useComparisonFormatter();
  const { updateRecord } = useRecordActions();
  const reference = useReferencePhases(target, "angle");
  if (!reference) return null;

  const angleJoint = getMeasuredJoint(reference, "pre");
  const referenceJoints = formatJoints(reference);

  function isOtherJoint(jointLabel: string): boolean {
    return jointLabel !== "" && !isSameJoint(jointLabel, joint);
  }

  return (
    <View style={styles.reference}>
      <View style={styles.text}>
        <ReferenceHint
          reference={reference}
          metric="angle"
          editedPhase={target.phase}
        />
        {isOtherJoint(referenceJoints) && (
          <Text variant="label" color="textSecondary">
            {referenceJoints}
          </Text>
        )}
      </View>
      {isOtherJoint(angleJoint) && (
        <TextButton
          label={t("joint.reuse")}
          onPress={() => updateRecord(target, { angleJoint })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  reference: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
  },
  text: { flexGrow: 1, flexShrink: 1 },
});
