import { getImageId } from "../../../core/images/image-locations";
import type {
  Consent,
  IncorrectPosture,
  Scoliosis,
} from "../../../core/records/record-types";
import { getFamilyNames } from "../../gpr/domain/family-names";
import { getTreatmentPostureNames } from "../../gpr/domain/treatment-postures";
import { getActiveItems, getItemName } from "../../lists/domain/list-items";
import { describeConsent } from "../../patients/domain/consent";
import { describeFindings } from "../../retractions/domain/findings";
import {
  describeCurve,
  describeMeasurements,
} from "../../sessions/domain/scoliosis";
import type {
  DescriptionContext,
  ValueDescription,
} from "./description-context";

/** Returns empty text for a value without content. */
export type ValueFormatter<Value> = (
  value: Value,
  context: DescriptionContext,
) => ValueDescription;

type IdListFormatter = ValueFormatter<readonly string[]>;

function joinLines(lines: readonly string[]): string {
  return lines.filter(Boolean).join("\n");
}

function formatItemName(
  id: string,
  { listItems, t }: DescriptionContext,
): string {
  return getItemName(listItems, id) ?? t("values.unknownItem");
}

export const formatText: ValueFormatter<string> = (text) => text;

export const formatFlag: ValueFormatter<boolean> = (flag, { t }) =>
  t(flag ? "values.yes" : "values.no");

export const formatDate: ValueFormatter<string> = (date, { formatter }) =>
  formatter.formatDate(date);

export const formatPhoto: ValueFormatter<string> = (
  photoKey,
  { recordId },
) => ({
  patientId: recordId,
  id: getImageId(photoKey),
});

/** A withdrawn consent shows both dates, because two versions can differ in either. */
export const formatConsent: ValueFormatter<Consent> = (
  consent,
  { i18n, formatter },
) => {
  const t = i18n.getFixedT(null, "patients");
  const stages = consent.withdrawnOn
    ? [{ ...consent, withdrawnOn: null }, consent]
    : [consent];
  return joinLines(stages.map((stage) => describeConsent(stage, t, formatter)));
};

export const formatItemNames: IdListFormatter = (ids, context) =>
  joinLines(ids.map((id) => formatItemName(id, context)));

export const formatFindings: IdListFormatter = (ids, { i18n }) =>
  joinLines(describeFindings(ids, i18n.getFixedT(null, "retractions")));

export const formatFamilies: IdListFormatter = (ids, { i18n }) =>
  joinLines(getFamilyNames(ids, i18n.getFixedT(null, "gpr")));

export const formatTreatmentPostures: IdListFormatter = (ids, { i18n }) =>
  joinLines(getTreatmentPostureNames(ids, i18n.getFixedT(null, "gpr")));

export const formatScoliosis: ValueFormatter<Scoliosis> = (
  scoliosis,
  { t, i18n, formatter },
) => {
  const translateSession = i18n.getFixedT(null, "sessions");
  return joinLines([
    describeCurve(scoliosis, translateSession),
    ...describeMeasurements(scoliosis, translateSession, formatter).map(
      ({ label, value }) => t("values.pair", { label, value }),
    ),
    scoliosis.notes,
  ]);
};

export const formatIncorrectPostures: ValueFormatter<
  readonly IncorrectPosture[]
> = (postures, context) => {
  const { t } = context;
  if (postures.length === 0) return t("rebalancing:postures.none");
  return joinLines(
    postures.map(({ positionId, postureId }) =>
      t("values.pair", {
        label: formatItemName(positionId, context),
        value: formatItemName(postureId, context),
      }),
    ),
  );
};

/** Converts a list item's `order` to the rank that it would give the item. */
export const formatListRank: ValueFormatter<number> = (
  order,
  { listItems, recordId, t },
) => {
  const kind = listItems.find(({ id }) => id === recordId)?.kind;
  const earlierItems = (kind ? getActiveItems(listItems, kind) : []).filter(
    (item) => item.id !== recordId && item.order < order,
  );
  return t("values.listRank", { rank: earlierItems.length + 1 });
};
