import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { DateField } from "../../../components/date-field";
import { SwitchRow } from "../../../components/switch-row";
import type { Consent } from "../../../core/records/record-types";
import { useFormatter } from "../../../i18n/use-formatter";
import { spacing } from "../../../theme/tokens";
import {
  changeConsent,
  type ConsentField,
  describeConsent,
  isConsentActive,
} from "../domain/consent";
import type { PatientCardForm } from "../hooks/use-patient-card-form";

interface ConsentSwitchProps {
  readonly form: PatientCardForm;
  readonly name: ConsentField;
  readonly savedConsent: Consent | null;
  readonly today: string;
}

export function ConsentSwitch({
  form,
  name,
  savedConsent,
  today,
}: ConsentSwitchProps): ReactNode {
  const { t } = useTranslation("patients");
  const formatter = useFormatter();
  const {
    field: { value: consent, onChange },
  } = useController({ control: form.control, name });
  const isActive = isConsentActive(consent);

  return (
    <>
      <SwitchRow
        label={t(`consent.${name}.label`)}
        description={
          isActive ? undefined : describeConsent(consent, t, formatter)
        }
        isOn={isActive}
        onChange={(isOn) => onChange(changeConsent(savedConsent, isOn, today))}
      />
      {consent && isActive && (
        <View style={styles.date}>
          <DateField
            label={t("consent.givenOn")}
            value={consent.givenOn}
            maximumDate={today}
            onChange={(givenOn) => onChange({ ...consent, givenOn })}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  date: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
