import { getScope } from "./cached-rows";
import {
  EMPTY_VALUES,
  type EditableCollection,
  type EditableValues,
} from "./empty-values";
import { pickFields } from "./fields";
import { getRebalancingRecordId } from "./record-ids";
import type {
  Cycle,
  FieldValues,
  ListItem,
  MedicalHistory,
  Patient,
  Phase,
  RecordKey,
  Row,
  RowTypes,
  Session,
} from "./record-types";

interface TargetKeys {
  readonly patients: { readonly id: string };
  readonly cycles: { readonly patientId: string; readonly id: string };
  readonly sessions: { readonly patientId: string; readonly id: string };
  readonly "rebalancing-records": {
    readonly patientId: string;
    readonly sessionId: string;
    readonly phase: Phase;
  };
  readonly images: { readonly patientId: string; readonly id: string };
  readonly "list-items": { readonly id: string };
  readonly profiles: { readonly id: string };
}

/** Identifies a record, for example `{ collection: "sessions", patientId, id }`. */
export type RecordTarget<Name extends EditableCollection> = {
  readonly collection: Name;
} & TargetKeys[Name];

export type RecordChanges<Name extends EditableCollection> = {
  readonly [Field in keyof EditableValues<Name>]?: Field extends "history"
    ? Partial<MedicalHistory>
    : EditableValues<Name>[Field];
};

export type RecordUpdate<Name extends EditableCollection> =
  RecordChanges<Name> | ((row: RowTypes[Name]) => RecordChanges<Name>);

export interface FormSubmission<Name extends EditableCollection> {
  /** What the form showed when it opened or last saved. */
  readonly loadedValues: RecordChanges<Name> | RowTypes[Name];
  readonly values: RecordChanges<Name>;
}

interface RequiredValues {
  readonly patients: Pick<Patient, "id" | "firstName" | "lastName">;
  readonly cycles: Pick<Cycle, "id" | "patientId" | "startDate">;
  readonly sessions: Pick<Session, "id" | "patientId" | "cycleId" | "date">;
  readonly "list-items": Pick<ListItem, "id" | "kind" | "name" | "order">;
}

export type CreatableCollection = keyof RequiredValues;
export type DeletableCollection = "patients" | "cycles" | "sessions" | "images";
export type NewRecord<Name extends CreatableCollection> = RequiredValues[Name] &
  RecordChanges<Name>;

export interface RecordEdit {
  readonly type: "edit";
  readonly key: RecordKey;
  /** Stands for the row when it does not exist. */
  readonly emptyRow: Row;
  readonly createsRow: boolean;
  readonly loadedValues: FieldValues;
  getChanges(row: Row): FieldValues;
}

export type RecordWrite =
  RecordEdit | { readonly type: "deletion"; readonly key: RecordKey };

const FIXED_FIELDS: Readonly<Record<CreatableCollection, readonly string[]>> = {
  patients: [],
  cycles: ["patientId"],
  sessions: ["patientId", "cycleId"],
  "list-items": ["kind"],
};

/** Returns the row that `target` denotes before any of its fields is filled. */
export function buildEmptyRow(target: RecordTarget<EditableCollection>): Row {
  const { collection, ...keys } = target;
  const id =
    "id" in keys ? keys.id : getRebalancingRecordId(keys.sessionId, keys.phase);
  return { ...keys, ...EMPTY_VALUES[collection], id };
}

export function getRecordKey(
  collection: EditableCollection,
  row: Row,
): RecordKey {
  return { scope: getScope(collection, row), collection, recordId: row.id };
}

/** Fields left out of `values` start empty. If the id exists, the record is updated. */
export function buildCreation<Name extends CreatableCollection>(
  collection: Name,
  values: NewRecord<Name>,
): RecordWrite {
  const emptyRow = {
    ...pickFields(values, FIXED_FIELDS[collection]),
    ...EMPTY_VALUES[collection],
    id: values.id,
  };
  return {
    type: "edit",
    key: getRecordKey(collection, emptyRow),
    emptyRow,
    createsRow: true,
    loadedValues: {},
    getChanges: () => values,
  };
}

/** A rebalancing record and the profile are created by their first update. */
export function buildUpdate<Name extends EditableCollection>(
  target: RecordTarget<Name>,
  update: NoInfer<RecordUpdate<Name>>,
): RecordEdit {
  const emptyRow = buildEmptyRow(target);
  return {
    type: "edit",
    key: getRecordKey(target.collection, emptyRow),
    emptyRow,
    createsRow: ["rebalancing-records", "profiles"].includes(target.collection),
    loadedValues: {},
    getChanges: typeof update === "function" ? update : () => update,
  };
}

/** Writes only the fields that the user changed, so other devices' edits survive. */
export function buildFormUpdate<Name extends EditableCollection>(
  target: RecordTarget<Name>,
  { loadedValues, values }: NoInfer<FormSubmission<Name>>,
): RecordWrite {
  return { ...buildUpdate<Name>(target, values), loadedValues };
}

export function buildDeletion<Name extends DeletableCollection>(
  target: RecordTarget<Name>,
): RecordWrite {
  return {
    type: "deletion",
    key: getRecordKey(target.collection, buildEmptyRow(target)),
  };
}
