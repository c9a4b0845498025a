import type { ReactNode, Ref } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "../../../components/card";
import { DecimalField } from "../../../components/decimal-field";
import { Field } from "../../../components/field";
import { Text } from "../../../components/text";
import { useAutosaveDecimal } from "../../../components/use-autosave-decimal";
import { spacing } from "../../../theme/tokens";
import { useLayout } from "../../../theme/use-layout";
import {
  InvalidValueGuard,
  type InvalidValueGuardHandle,
} from "../../sessions/components/invalid-value-guard";
import { buildAngleChanges, getJointLabel } from "../domain/angle-joint";
import { MAX_ANGLE_DEG } from "../domain/compare-phases";
import type { PhaseTarget } from "../domain/session-phases";
import { useSessionPhases } from "../hooks/use-session-phases";
import { AngleReference } from "./angle-reference";
import { JointField } from "./joint-field";

/** Fits "179.5°" at the default text size. */
const ANGLE_FIELD_WIDTH = 104;

interface AngleCardProps {
  readonly target: PhaseTarget;
  readonly guardRef: Ref<InvalidValueGuardHandle>;
}

export function AngleCard({ target, guardRef }: AngleCardProps): ReactNode {
  const { t } = useTranslation("rebalancing");
  const { isNarrow, fontScale } = useLayout();
  const { phase } = target;
  const joint = useSessionPhases(target, (phases) =>
    getJointLabel(phases, phase),
  );
  // Selecting the edited row as well would render this card again for each ticked posture.
  const pre = useSessionPhases(target, (phases) =>
    phase === "post" ? phases.pre : null,
  );
  const { error, ...angleInput } = useAutosaveDecimal(target, {
    unit: "degrees",
    maximum: MAX_ANGLE_DEG,
    getValue: (row) => row.angleDeg,
    buildChanges: (angleDeg, row) =>
      buildAngleChanges({ pre, post: null, [phase]: row }, phase, angleDeg),
  });

  return (
    <Card>
      <Text role="heading" variant="section">
        {t("metrics.angle")}
      </Text>
      {/* The angle field is too narrow for its error, which therefore spans both fields. */}
      <Field label={t("metrics.angle")} isLabelHidden error={error}>
        <View style={[styles.fields, !isNarrow && styles.row]}>
          <View style={!isNarrow && styles.joint}>
            <JointField target={target} joint={joint} />
          </View>
          <View style={!isNarrow && { width: ANGLE_FIELD_WIDTH * fontScale }}>
            <DecimalField
              {...angleInput}
              label={t("metrics.angle")}
              isLabelHidden
              accessibilityHint={error}
              isInvalid={error !== undefined}
            />
          </View>
        </View>
      </Field>
      <AngleReference target={target} joint={joint} />
      <InvalidValueGuard
        ref={guardRef}
        label={t("metrics.angle")}
        error={error}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.sm },
  row: { flexDirection: "row", alignItems: "center" },
  joint: { flex: 1 },
});
