import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { CheckMark } from "../../../components/checkbox-row";
import { ListCard } from "../../../components/list-card";
import { RowText } from "../../../components/row-text";
import { Text } from "../../../components/text";
import { Touchable } from "../../../components/touchable";
import type { Session } from "../../../core/records/record-types";
import { spacing, typography } from "../../../theme/tokens";
import { useLayout } from "../../../theme/use-layout";
import { useToggleMark } from "../../sessions/hooks/use-session-marks";
import { COUNT_STEPS, MARK_STEPS } from "../domain/assessment-steps";
import { getFamilyName } from "../domain/family-names";
import type { FamilyRow } from "../domain/family-rows";
import { StepCount } from "./step-count";

const COLUMN_WIDTHS = { photo: 46, interview: 56, exam: 48, rebalancing: 48 };
const WIDE_COLUMN_WIDTH = 88;

interface FamilyTableProps {
  readonly session: Session;
  readonly rows: readonly FamilyRow[];
}

export function FamilyTable({ session, rows }: FamilyTableProps): ReactNode {
  const { t } = useTranslation("gpr");
  const { isWide, isNarrow, fontScale } = useLayout();
  const toggleMark = useToggleMark(session);
  const rowStyle = [styles.row, isNarrow && styles.narrowRow];

  function getColumnStyle(
    step: keyof typeof COLUMN_WIDTHS,
  ): StyleProp<ViewStyle> {
    const width = isWide ? WIDE_COLUMN_WIDTH : COLUMN_WIDTHS[step];
    return [styles.column, { width: width * Math.max(fontScale, 1) }];
  }

  return (
    <ListCard>
      <View aria-hidden style={rowStyle}>
        <Text
          variant="footnote"
          color="textSecondary"
          style={[styles.heading, styles.familyHeading]}
        >
          {t("families.column")}
        </Text>
        {[...MARK_STEPS, ...COUNT_STEPS].map(({ step }) => (
          <View key={step} style={getColumnStyle(step)}>
            <Text
              variant="footnote"
              color="textSecondary"
              align="center"
              style={styles.heading}
            >
              {t(`${isWide ? "steps" : "shortSteps"}.${step}`)}
            </Text>
          </View>
        ))}
      </View>
      {rows.map(({ familyId, ...row }) => (
        <View key={familyId} style={rowStyle}>
          <RowText
            variant={isWide ? "bodyStrong" : "label"}
            title={t(`families.names.${familyId}.hip`)}
            subtitle={t(`families.names.${familyId}.arms`)}
          />
          {MARK_STEPS.map(({ step, field, rowField }) => (
            <Touchable
              key={step}
              role="checkbox"
              aria-label={t("families.markLabel", {
                step: t(`steps.${step}`),
                family: getFamilyName(familyId, t),
              })}
              aria-checked={row[rowField]}
              onPress={() => toggleMark(field, familyId)}
              style={getColumnStyle(step)}
            >
              <CheckMark isChecked={row[rowField]} />
            </Touchable>
          ))}
          {COUNT_STEPS.map(({ step, rowField }) => (
            <View key={step} style={getColumnStyle(step)}>
              <StepCount
                familyId={familyId}
                step={step}
                count={row[rowField]}
              />
            </View>
          ))}
        </View>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
  },
  narrowRow: { paddingRight: 0 },
  column: { alignItems: "center", justifyContent: "center" },
  heading: { fontFamily: typography.label.fontFamily },
  familyHeading: { flex: 1 },
});
