import { useMemo } from "react";
import type { UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useZodForm } from "../../../components/use-zod-form";
import { useFormatter } from "../../../i18n/use-formatter";
import {
  buildPatientCardSchema,
  type PatientCardInput,
  type PatientCardValues,
} from "../domain/patient-form";

export type PatientCardForm = UseFormReturn<
  PatientCardInput,
  unknown,
  PatientCardValues
>;

export function usePatientCardForm(
  initialInput: PatientCardInput,
  today: string,
): PatientCardForm {
  const { t } = useTranslation("patients");
  const { datePartOrder } = useFormatter();
  const schema = useMemo(
    () => buildPatientCardSchema(datePartOrder, today, t),
    [datePartOrder, today, t],
  );

  return useZodForm(schema, initialInput);
}
