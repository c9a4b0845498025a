import type { TFunction } from "i18next";

import type { Patient, Profile } from "../../../core/records/record-types";
import type { MailDraft } from "../../../core/services/document-services";
import { normalizeText } from "../../../i18n/text";
import { formatFullName } from "../../patients/domain/patient-name";

/** Returns an ASCII name, such as "report-joao-davila-2027-01-09.pdf", which is safe in a file URL. */
export function buildReportFileName(
  patient: Patient,
  today: string,
  t: TFunction<"report">,
): string {
  const title = t("fileName", { name: formatFullName(patient), date: today });
  return `${normalizeText(title).replace(/[^a-z0-9]+/g, "-")}.pdf`;
}

export function buildReportMessage(
  patient: Patient,
  profile: Profile,
  t: TFunction<"report">,
): Omit<MailDraft, "attachment"> {
  const name = formatFullName(patient);
  const signature = [profile.name, profile.practiceName, profile.phone]
    .filter(Boolean)
    .join("\n");
  return {
    recipient: patient.email,
    subject: t("mail.subject", { name }),
    body: t("mail.body", { name, signature }).trim(),
  };
}
