import { type ReactNode, useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { DateField } from "../../../components/date-field";
import { SwitchRow } from "../../../components/switch-row";
import type { Consent } from "../../../core/records/record-types";
import { useFormatter } from "../../../i18n/use-formatter";
import { spacing } from "../../../theme/tokens";
import {
  type ConsentField,
  describeConsent,
  getActiveConsentDate,
  isConsentActive,
  withdrawConsent,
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
  // The date outlasts the switch's off state, so switching off and on loses nothing.
  const [givenOn, setGivenOn] = useState(
    getActiveConsentDate(consent) ??
      getActiveConsentDate(savedConsent) ??
      today,
  );

  function giveConsent(date: string): void {
    setGivenOn(date);
    onChange({ givenOn: date, withdrawnOn: null });
  }

  function setConsentActive(isOn: boolean): void {
    if (isOn) giveConsent(givenOn);
    else onChange(withdrawConsent(savedConsent, givenOn, today));
  }

  return (
    <>
      <SwitchRow
        label={t(`consent.${name}.label`)}
        description={
          isActive ? undefined : describeConsent(consent, t, formatter)
        }
        isOn={isActive}
        onChange={setConsentActive}
      />
      {isActive && (
        <View style={styles.date}>
          <DateField
            label={t("consent.givenOn")}
            value={givenOn}
            maximumDate={today}
            onChange={giveConsent}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  date: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
