import type * as Api from "../api/generated/types.gen";

type Immutable<Value> = {
  readonly [Key in keyof Value]: Immutable<Value[Key]>;
};
type SyncField = "ownerId" | "updatedAt" | "serverUpdatedAt";
/** Without its sync fields, a row keeps its identity when the server confirms an edit. */
type Content<ServerRow> = Immutable<Omit<ServerRow, SyncField>>;

export type Collection = Api.Collection;
export type Patient = Content<Api.Patient>;
export type Cycle = Content<Api.Cycle>;
export type Session = Content<Api.Session>;
export type RebalancingRecord = Content<Api.RebalancingRecord>;
export type PatientImage = Content<Api.Image>;
export type ListItem = Content<Api.ListItem>;
export type Profile = Content<Api.Profile>;
/** `updatedAt` is when the conflict arose. */
export type Conflict = Readonly<
  Omit<Api.Conflict, "ownerId" | "serverUpdatedAt">
>;

export type MedicalHistory = Immutable<Api.MedicalHistory>;
export type Consent = Immutable<Api.Consent>;
export type Scoliosis = Immutable<Api.Scoliosis>;
export type IncorrectPosture = Immutable<Api.IncorrectPosture>;
export type ImagePoint = Immutable<Api.ImagePoint>;
export type Phase = RebalancingRecord["phase"];
export type ListKind = ListItem["kind"];

export interface RowTypes {
  readonly patients: Patient;
  readonly cycles: Cycle;
  readonly sessions: Session;
  readonly "rebalancing-records": RebalancingRecord;
  readonly images: PatientImage;
  readonly "list-items": ListItem;
  readonly profiles: Profile;
  readonly conflicts: Conflict;
}

/** The arrays are unordered. The parent of every row is present. */
export interface PatientRecords {
  readonly patient: Patient;
  readonly cycles: readonly Cycle[];
  readonly sessions: readonly Session[];
  readonly rebalancingRecords: readonly RebalancingRecord[];
  readonly images: readonly PatientImage[];
}

/** Values by field name. A section of the medical history is named like `history.surgery`. */
export type FieldValues = Readonly<Record<string, unknown>>;

/** A row of any collection. */
export type Row = FieldValues & { readonly id: string };

/** The unit of storage and loading: a patient's id, or `ACCOUNT_SCOPE`. */
export type Scope = string;

/** Holds the list items, the profile and the conflicts. */
export const ACCOUNT_SCOPE: Scope = "account";

export interface RecordKey {
  readonly scope: Scope;
  readonly collection: Collection;
  readonly recordId: string;
}
