import type { TFunction } from "i18next";
import { z } from "zod";

import { zPatient } from "../../../core/api/generated/zod.gen";
import type { EditableValues } from "../../../core/records/empty-values";
import type { DatePart } from "../../../i18n/formatter";
import { contactEmailSchema } from "../../account/domain/contact-email";
import {
  formatBirthDateInput,
  MINIMUM_BIRTH_YEAR,
  parseBirthDate,
} from "./birth-date";

/** The fields that the patient card saves. */
export type PatientCardValues = Omit<
  EditableValues<"patients">,
  "photoKey" | "history" | "archived"
>;

/** The same fields as typed. */
export interface PatientCardInput extends Omit<PatientCardValues, "birthDate"> {
  readonly birthDate: string;
}

export type PatientTextField =
  | "firstName"
  | "lastName"
  | "occupation"
  | "phone"
  | "email"
  | "precautions"
  | "notes";

export function getCharacterLimit(field: PatientTextField): number | undefined {
  return zPatient.shape[field].maxLength ?? undefined;
}

/** Returns a pattern such as "DD/MM/YYYY". */
export function formatDatePattern(
  partOrder: readonly DatePart[],
  t: TFunction<"patients">,
): string {
  return partOrder.map((part) => t(`birthDate.placeholders.${part}`)).join("/");
}

function buildTextSchema(field: PatientTextField): z.ZodType<string, string> {
  return z.string().trim().pipe(zPatient.shape[field]);
}

export function buildPatientCardSchema(
  partOrder: readonly DatePart[],
  today: string,
  t: TFunction<"patients">,
): z.ZodType<PatientCardValues, PatientCardInput> {
  const { sex, recordsConsent, photoConsent } = zPatient.shape;

  return z.object({
    firstName: buildTextSchema("firstName"),
    lastName: buildTextSchema("lastName"),
    birthDate: z.string().transform((text, context) => {
      const result = parseBirthDate(text, partOrder, today);
      if (result.status === "valid") return result.date;
      context.addIssue(
        t(`birthDate.errors.${result.status}`, {
          pattern: formatDatePattern(partOrder, t),
          minimumYear: String(MINIMUM_BIRTH_YEAR),
        }),
      );
      return z.NEVER;
    }),
    sex,
    occupation: buildTextSchema("occupation"),
    phone: buildTextSchema("phone"),
    email: buildTextSchema("email").pipe(contactEmailSchema),
    precautions: buildTextSchema("precautions"),
    notes: buildTextSchema("notes"),
    recordsConsent,
    photoConsent,
  });
}

export function buildPatientCardInput(
  patient: EditableValues<"patients">,
  partOrder: readonly DatePart[],
): PatientCardInput {
  return {
    firstName: patient.firstName,
    lastName: patient.lastName,
    birthDate: formatBirthDateInput(patient.birthDate, partOrder),
    sex: patient.sex,
    occupation: patient.occupation,
    phone: patient.phone,
    email: patient.email,
    precautions: patient.precautions,
    notes: patient.notes,
    recordsConsent: patient.recordsConsent,
    photoConsent: patient.photoConsent,
  };
}
