import type { RowTypes } from "./record-types";

export type EditableCollection = Exclude<keyof RowTypes, "conflicts">;

/** The fields, besides `id` and `patientId`, that never change after a row is created. */
interface FixedFields {
  readonly patients: never;
  readonly cycles: never;
  readonly sessions: "cycleId";
  readonly "rebalancing-records": "sessionId" | "phase";
  readonly images: "sessionId" | "storageKey" | "width" | "height" | "takenAt";
  readonly "list-items": "kind";
  readonly profiles: never;
}

export type EditableValues<Name extends EditableCollection> = Omit<
  RowTypes[Name],
  "id" | "patientId" | FixedFields[Name]
>;

/** The value of each editable field before the user fills it. */
export const EMPTY_VALUES: {
  readonly [Name in EditableCollection]: EditableValues<Name>;
} = {
  patients: {
    firstName: "",
    lastName: "",
    birthDate: null,
    sex: null,
    phone: "",
    email: "",
    occupation: "",
    notes: "",
    photoKey: null,
    history: {
      pathologies: "",
      surgery: "",
      trauma: "",
      medication: "",
      lifestyle: "",
    },
    precautions: "",
    archived: false,
    recordsConsent: null,
    photoConsent: null,
  },
  cycles: { startDate: "", bodyAreaIds: [], historyText: "", status: "open" },
  sessions: {
    date: "",
    gprOverview: "",
    scoliosisEnabled: false,
    scoliosis: null,
    retractionCells: [],
    notes: "",
    photoFamilyIds: [],
    interviewFamilyIds: [],
    treatmentPostureIds: [],
    homeExercises: "",
  },
  "rebalancing-records": {
    incorrectPostureIds: null,
    nrs: null,
    angleDeg: null,
    angleJoint: "",
  },
  images: { view: null, phase: null, anglePoints: null, plumbLineX: null },
  "list-items": { name: "", order: 0, archived: false, deleted: false },
  profiles: {
    name: "",
    practiceName: "",
    registrationNumber: "",
    phone: "",
    email: "",
    address: "",
  },
};
