import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CheckboxRow } from "../../../components/checkbox-row";
import { ListCard } from "../../../components/list-card";
import { rowStyles } from "../../../components/row-styles";
import { RowText } from "../../../components/row-text";
import type { Session } from "../../../core/records/record-types";
import { useToggleMark } from "../../sessions/hooks/use-session-marks";
import { COUNT_STEPS, MARK_STEPS } from "../domain/assessment-steps";
import { getFamilyName } from "../domain/family-names";
import type { FamilyRow } from "../domain/family-rows";
import { StepCount } from "./step-count";

interface FamilyCardProps {
  readonly session: Session;
  readonly row: FamilyRow;
}

/** One row of `FamilyTable` as a card, for text too large for five columns. */
export function FamilyCard({ session, row }: FamilyCardProps): ReactNode {
  const { t } = useTranslation("gpr");
  const toggleMark = useToggleMark(session);
  const { familyId } = row;
  const family = getFamilyName(familyId, t);

  return (
    <ListCard>
      <View accessible role="heading" style={rowStyles.row}>
        <RowText title={family} />
      </View>
      {MARK_STEPS.map(({ step, field, rowField }) => (
        <CheckboxRow
          key={step}
          label={t(`steps.${step}`)}
          aria-label={t("families.markLabel", {
            step: t(`steps.${step}`),
            family,
          })}
          isChecked={row[rowField]}
          onChange={() => toggleMark(field, familyId)}
        />
      ))}
      {COUNT_STEPS.map(({ step, rowField }) => (
        <View key={step} style={rowStyles.row}>
          <RowText variant="body" title={t(`steps.${step}`)} />
          <StepCount familyId={familyId} step={step} count={row[rowField]} />
        </View>
      ))}
    </ListCard>
  );
}
