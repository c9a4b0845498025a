import type { ParseKeys } from "i18next";

import type {
  EditableCollection,
  EditableValues,
} from "../../../core/records/empty-values";
import { calculateAngleDeg } from "../../measurement/domain/angle";
import type { HistorySection } from "../../patients/domain/medical-history";
import type { DESCRIPTION_NAMESPACES } from "./description-context";
import {
  formatConsent,
  formatDate,
  formatFamilies,
  formatFindings,
  formatFlag,
  formatIncorrectPostures,
  formatItemNames,
  formatListRank,
  formatPhoto,
  formatScoliosis,
  formatText,
  formatTreatmentPostures,
  type ValueFormatter,
} from "./value-formatters";

export type FieldDescriptor<Value> = readonly [
  labelKey: ParseKeys<typeof DESCRIPTION_NAMESPACES>,
  formatValue: ValueFormatter<Value>,
];

/** The editable fields as the queue names them, with one for each history section. */
type FlatValues<Name extends EditableCollection> = Name extends "patients"
  ? Omit<EditableValues<Name>, "history"> &
      Record<`history.${HistorySection}`, string>
  : EditableValues<Name>;

/** In display order. A new editable field fails to compile until it has an entry. */
export const FIELD_DESCRIPTORS: {
  readonly [Name in EditableCollection]: {
    readonly [Field in keyof FlatValues<Name>]: FieldDescriptor<
      NonNullable<FlatValues<Name>[Field]>
    >;
  };
} = {
  patients: {
    photoKey: ["fields.photo", formatPhoto],
    firstName: ["patients:fields.firstName", formatText],
    lastName: ["patients:fields.lastName", formatText],
    birthDate: ["patients:fields.birthDate", formatDate],
    sex: ["patients:fields.sex", (sex, { t }) => t(`patients:sex.${sex}`)],
    occupation: ["patients:fields.occupation", formatText],
    phone: ["patients:fields.phone", formatText],
    email: ["patients:fields.email", formatText],
    precautions: ["patients:fields.precautions", formatText],
    notes: ["patients:fields.notes", formatText],
    recordsConsent: ["patients:consent.recordsConsent.label", formatConsent],
    photoConsent: ["patients:consent.photoConsent.label", formatConsent],
    archived: ["patients:archive.status", formatFlag],
    "history.pathologies": [
      "patients:history.sections.pathologies",
      formatText,
    ],
    "history.surgery": ["patients:history.sections.surgery", formatText],
    "history.trauma": ["patients:history.sections.trauma", formatText],
    "history.medication": ["patients:history.sections.medication", formatText],
    "history.lifestyle": ["patients:history.sections.lifestyle", formatText],
  },
  cycles: {
    startDate: ["cycles:form.startDate", formatDate],
    bodyAreaIds: ["cycles:form.bodyAreas", formatItemNames],
    historyText: ["cycles:form.history", formatText],
    status: [
      "cycles:form.status",
      (status, { t }) => t(`cycles:status.${status}`),
    ],
  },
  sessions: {
    date: ["fields.sessionDate", formatDate],
    photoFamilyIds: ["fields.photoFamilies", formatFamilies],
    interviewFamilyIds: ["fields.interviewFamilies", formatFamilies],
    treatmentPostureIds: [
      "gpr:treatmentPostures.title",
      formatTreatmentPostures,
    ],
    homeExercises: ["gpr:homeExercises.label", formatText],
    gprOverview: ["gpr:overview.label", formatText],
    scoliosisEnabled: ["fields.scoliosisEnabled", formatFlag],
    scoliosis: ["sessions:scoliosis.title", formatScoliosis],
    retractionCells: ["retractions:title", formatFindings],
    notes: ["sessions:notes.label", formatText],
  },
  "rebalancing-records": {
    nrs: [
      "rebalancing:metrics.pain",
      (nrs, { t }) => t("values.pain", { nrs }),
    ],
    angleJoint: ["rebalancing:joint.label", formatText],
    angleDeg: [
      "rebalancing:metrics.angle",
      (degrees, { formatter }) => formatter.formatDegrees(degrees),
    ],
    incorrectPostureIds: [
      "rebalancing:postures.title",
      formatIncorrectPostures,
    ],
  },
  images: {
    view: ["images:tags.view", (view, { t }) => t(`images:views.${view}`)],
    phase: ["images:tags.phase", (phase, { t }) => t(`images:phases.${phase}`)],
    anglePoints: [
      "fields.measuredAngle",
      (points, { formatter }) =>
        formatter.formatDegrees(calculateAngleDeg(points)),
    ],
    plumbLineX: [
      "fields.plumbLine",
      (x, { t }) => t("values.plumbLine", { pixels: Math.round(x) }),
    ],
  },
  "list-items": {
    name: ["lists:item.name", formatText],
    order: ["lists:item.order", formatListRank],
    archived: ["fields.archivedItem", formatFlag],
    deleted: ["fields.deletedItem", formatFlag],
  },
  profiles: {
    name: ["account:profile.fields.name", formatText],
    practiceName: ["account:profile.fields.practiceName", formatText],
    registrationNumber: [
      "account:profile.fields.registrationNumber",
      formatText,
    ],
    phone: ["account:profile.fields.phone", formatText],
    email: ["account:profile.fields.email", formatText],
    address: ["account:profile.fields.address", formatText],
  },
};
