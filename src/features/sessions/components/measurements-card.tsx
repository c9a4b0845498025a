import { type ReactNode, type Ref, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, type TextInput, View } from "react-native";

import { Card } from "../../../components/card";
import { DecimalField } from "../../../components/decimal-field";
import { useAutosaveDecimal } from "../../../components/use-autosave-decimal";
import { useFormatter } from "../../../i18n/use-formatter";
import { spacing } from "../../../theme/tokens";
import { useLayout } from "../../../theme/use-layout";
import {
  buildScoliosisChanges,
  findLastMeasurement,
  formatMeasurement,
  getMeasurementFields,
  getStoredScoliosis,
  MEASUREMENT_RULES,
  type MeasurementField,
} from "../domain/scoliosis";
import { getEarlierSessions } from "../domain/session-order";
import {
  getSessionTarget,
  type SessionRecords,
} from "../domain/session-records";
import { InvalidValueGuard } from "./invalid-value-guard";

interface MeasurementsCardProps {
  readonly records: SessionRecords;
}

interface MeasurementInputProps extends MeasurementsCardProps {
  readonly field: MeasurementField;
  readonly ref: Ref<TextInput>;
  /** Undefined for the last field. */
  readonly onNext: (() => void) | undefined;
}

function MeasurementInput({
  records: { session, sessions },
  field,
  ref,
  onNext,
}: MeasurementInputProps): ReactNode {
  const { t } = useTranslation("sessions");
  const formatter = useFormatter();
  const inputProps = useAutosaveDecimal(getSessionTarget(session), {
    ...MEASUREMENT_RULES[field],
    getValue: (row) => getStoredScoliosis(row)[field],
    buildChanges: (value, row) =>
      buildScoliosisChanges(row, { [field]: value }),
  });
  const lastMeasurement = findLastMeasurement(
    getEarlierSessions(sessions, session),
    field,
  );
  const label = t(`scoliosis.fields.${field}`);

  return (
    <>
      <DecimalField
        {...inputProps}
        ref={ref}
        label={label}
        hint={
          lastMeasurement &&
          t("scoliosis.lastValue", {
            value: formatMeasurement(field, lastMeasurement.value, formatter),
            date: formatter.formatDate(lastMeasurement.date),
          })
        }
        enterKeyHint={onNext ? "next" : "done"}
        submitBehavior={onNext ? "submit" : "blurAndSubmit"}
        onSubmitEditing={onNext}
      />
      <InvalidValueGuard label={label} error={inputProps.error} />
    </>
  );
}

export function MeasurementsCard({
  records,
}: MeasurementsCardProps): ReactNode {
  const { isCompact, isWide } = useLayout();
  const inputs = useRef<Partial<Record<MeasurementField, TextInput | null>>>(
    {},
  );
  const fields = getMeasurementFields(getStoredScoliosis(records.session));
  const hasOddFieldCount = fields.length % 2 === 1;
  const isSingleRow = isWide && hasOddFieldCount;

  return (
    <Card style={styles.card}>
      {fields.map((field, index) => {
        const nextField = fields[index + 1];
        const isUnpaired = index === 0 && hasOddFieldCount;
        const gridStyle =
          isCompact || isUnpaired ? styles.fullWidth : styles.halfWidth;
        return (
          <View key={field} style={isSingleRow ? styles.equalWidth : gridStyle}>
            <MeasurementInput
              records={records}
              field={field}
              ref={(input) => {
                inputs.current[field] = input;
              }}
              onNext={nextField && (() => inputs.current[nextField]?.focus())}
            />
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    rowGap: spacing.lg,
  },
  equalWidth: { flex: 1 },
  halfWidth: { width: "48%" },
  fullWidth: { width: "100%" },
});
