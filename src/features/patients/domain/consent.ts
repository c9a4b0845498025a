import type { TFunction } from "i18next";

import type { Consent } from "../../../core/records/record-types";
import type { Formatter } from "../../../i18n/formatter";

export const CONSENT_FIELDS = ["recordsConsent", "photoConsent"] as const;

export type ConsentField = (typeof CONSENT_FIELDS)[number];

export function isConsentActive(consent: Consent | null): boolean {
  return consent !== null && consent.withdrawnOn === null;
}

/** Returns the date on which `consent` was given, or null unless it is active. */
export function getActiveConsentDate(consent: Consent | null): string | null {
  return consent?.withdrawnOn === null ? consent.givenOn : null;
}

/** Only a saved, active consent can be withdrawn. Otherwise `savedConsent` is returned unchanged. */
export function withdrawConsent(
  savedConsent: Consent | null,
  givenOn: string,
  today: string,
): Consent | null {
  return isConsentActive(savedConsent)
    ? { givenOn, withdrawnOn: today }
    : savedConsent;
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
