import type { TFunction } from "i18next";

import type { Consent } from "../../../core/records/record-types";
import type { Formatter } from "../../../i18n/formatter";

export const CONSENT_FIELDS = ["recordsConsent", "photoConsent"] as const;

export type ConsentField = (typeof CONSENT_FIELDS)[number];

export function isConsentActive(consent: Consent | null): boolean {
  return consent !== null && consent.withdrawnOn === null;
}

/** Starts from `savedConsent`, so toggling twice in a form leaves the stored dates unchanged. */
export function changeConsent(
  savedConsent: Consent | null,
  isGiven: boolean,
  today: string,
): Consent | null {
  if (isGiven === isConsentActive(savedConsent)) return savedConsent;
  if (isGiven) return { givenOn: today, withdrawnOn: null };
  return savedConsent && { ...savedConsent, withdrawnOn: today };
}

export function describeConsent(
  consent: Consent | null,
  t: TFunction<"patients">,
  { formatDate }: Formatter,
): string {
  if (consent === null) return t("consent.notRecorded");
  return consent.withdrawnOn === null
    ? t("consent.given", { date: formatDate(consent.givenOn) })
    : t("consent.withdrawn", { date: formatDate(consent.withdrawnOn) });
}
