import Mail from "lucide-react-native/icons/mail";
import Phone from "lucide-react-native/icons/phone";
import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { FormRadioChips } from "../../../components/form-chips";
import { FormTextField } from "../../../components/form-text-field";
import { ListCard } from "../../../components/list-card";
import { SectionHeader } from "../../../components/section-header";
import { zPatient } from "../../../core/api/generated/zod.gen";
import type { Patient } from "../../../core/records/record-types";
import { CONSENT_FIELDS } from "../domain/consent";
import {
  getCharacterLimit,
  type PatientCardInput,
  type PatientCardValues,
  type PatientTextField,
} from "../domain/patient-form";
import type { PatientCardForm } from "../hooks/use-patient-card-form";
import { BirthDateField } from "./birth-date-field";
import { ConsentSwitch } from "./consent-switch";

interface CardTextFieldProps extends Omit<
  ComponentProps<typeof FormTextField<PatientCardInput, PatientCardValues>>,
  "label"
> {
  readonly name: PatientTextField;
}

function CardTextField(props: CardTextFieldProps): ReactNode {
  const { t } = useTranslation("patients");

  return (
    <FormTextField
      {...props}
      label={t(`fields.${props.name}`)}
      characterLimit={getCharacterLimit(props.name)}
      // Autofill would offer the therapist's own details.
      autoComplete="off"
    />
  );
}

interface PatientCardFieldsProps {
  readonly form: PatientCardForm;
  readonly loadedPatient: Patient | null;
  readonly today: string;
}

export function PatientCardFields({
  form,
  loadedPatient,
  today,
}: PatientCardFieldsProps): ReactNode {
  const { t } = useTranslation("patients");

  return (
    <>
      <CardTextField
        form={form}
        name="firstName"
        nextField="lastName"
        placeholder={t("form.required")}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <CardTextField
        form={form}
        name="lastName"
        nextField="birthDate"
        placeholder={t("form.required")}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <BirthDateField
        form={form}
        today={today}
        onSubmitEditing={() => form.setFocus("occupation")}
      />
      <FormRadioChips
        form={form}
        name="sex"
        label={t("fields.sex")}
        options={zPatient.shape.sex
          .unwrap()
          .options.map((value) => ({ value, label: t(`sex.${value}`) }))}
        isClearable
      />
      <CardTextField form={form} name="occupation" nextField="phone" />

      <SectionHeader title={t("form.contact")} />
      <CardTextField
        form={form}
        name="phone"
        nextField="email"
        icon={Phone}
        inputMode="tel"
      />
      <CardTextField
        form={form}
        name="email"
        nextField="precautions"
        icon={Mail}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />

      <SectionHeader title={t("form.clinicalNotes")} />
      <CardTextField
        form={form}
        name="precautions"
        nextField="notes"
        hint={t("form.precautionsHint")}
        multiline
      />
      <CardTextField form={form} name="notes" multiline />

      <SectionHeader
        title={t("consent.title")}
        description={t("consent.description")}
      />
      <ListCard>
        {CONSENT_FIELDS.map((name) => (
          <ConsentSwitch
            key={name}
            form={form}
            name={name}
            savedConsent={loadedPatient?.[name] ?? null}
            today={today}
          />
        ))}
      </ListCard>
    </>
  );
}
