import type { ReviewItem } from "../../../core/review/review-items";
import { joinDetails } from "../../../i18n/text";
import { formatFullName } from "../../patients/domain/patient-name";
import type { DescriptionContext } from "./description-context";
import { getSubject, type ReviewSubject } from "./review-subject";

interface RecordDescription {
  /** The patient's name, or the part of Settings that holds the record. */
  readonly title: string;
  readonly subtitle: string;
}

function describeSubject(
  subject: ReviewSubject,
  { t, formatter, sessionDate }: DescriptionContext,
): string {
  const session = sessionDate
    ? t("records.datedSession", { date: formatter.formatDate(sessionDate) })
    : null;

  switch (subject.collection) {
    case "patients":
      return t("records.patient");
    case "cycles":
      return subject.startDate
        ? t("records.datedCycle", {
            date: formatter.formatDate(subject.startDate),
          })
        : t("records.cycle");
    case "sessions":
      return session ?? t("records.session");
    case "rebalancing-records":
      return joinDetails([
        subject.phase && t(`records.rebalancing.${subject.phase}`),
        session,
      ]);
    case "images":
      return joinDetails([t("records.image"), session]);
    case "list-items":
      return joinDetails([
        subject.kind && t(`lists:kinds.${subject.kind}.title`),
        subject.name,
      ]);
    case "profiles":
      return t("account:profile.title");
    case "conflicts":
      return t("records.conflict");
  }
}

export function describeRecord(
  item: ReviewItem,
  context: DescriptionContext,
): RecordDescription {
  const { t } = context;
  const fallbackTitle =
    item.patientId === null
      ? t("common:tabs.Settings")
      : t("records.deletedPatient");
  return {
    title: item.patientName ? formatFullName(item.patientName) : fallbackTitle,
    subtitle: describeSubject(getSubject(item), context),
  };
}
