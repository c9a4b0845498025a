import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "../../../components/card";
import { RadioChips } from "../../../components/radio-chips";
import { Field } from "../../../components/field";
import { useRecordActions } from "../../../core/records/record-hooks";
import type { Scoliosis, Session } from "../../../core/records/record-types";
import { spacing } from "../../../theme/tokens";
import { useLayout } from "../../../theme/use-layout";
import { buildScoliosisChanges, getStoredScoliosis } from "../domain/scoliosis";
import { getSessionTarget } from "../domain/session-records";
import { SpineDiagram } from "./spine-diagram";

const CURVE_TYPES = ["thoracic", "lumbar", "thoracolumbar", "double"] as const;
const SIDES = ["left", "right"] as const;

interface CurveCardProps {
  readonly session: Session;
}

/** Pressing a selected chip clears its field. */
export function CurveCard({ session }: CurveCardProps): ReactNode {
  const { t } = useTranslation("sessions");
  const { isNarrow } = useLayout();
  const { updateRecord } = useRecordActions();
  const scoliosis = getStoredScoliosis(session);
  const { curveType, side } = scoliosis;

  function saveChanges(changes: Partial<Scoliosis>): void {
    void updateRecord(getSessionTarget(session), (row) =>
      buildScoliosisChanges(row, changes),
    );
  }

  return (
    <Card style={!isNarrow && styles.row}>
      <View style={[styles.fields, !isNarrow && styles.fill]}>
        <Field label={t("scoliosis.fields.curveType")}>
          <RadioChips
            label={t("scoliosis.fields.curveType")}
            options={CURVE_TYPES.map((value) => ({
              value,
              label: t(`scoliosis.curveTypes.${value}`),
            }))}
            value={curveType}
            onChange={(value) =>
              saveChanges({ curveType: value === curveType ? null : value })
            }
          />
        </Field>
        <Field
          label={t("scoliosis.fields.side")}
          hint={t(
            curveType === "double"
              ? "scoliosis.doubleSideHint"
              : "scoliosis.sideHint",
          )}
        >
          <RadioChips
            label={t("scoliosis.fields.side")}
            options={SIDES.map((value) => ({
              value,
              label: t(`scoliosis.sides.${value}`),
            }))}
            value={side}
            onChange={(value) =>
              saveChanges({ side: value === side ? null : value })
            }
          />
        </Field>
      </View>
      <SpineDiagram scoliosis={scoliosis} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  fields: { gap: spacing.md },
  fill: { flex: 1 },
});
