import type { EditableCollection } from "../../src/core/records/empty-values";
import {
  COLLECTIONS,
  getParentId,
  getRows,
  type RecordSet,
} from "../../src/core/records/record-set";
import { ACCOUNT_SCOPE, type Row } from "../../src/core/records/record-types";
import type {
  DeletableCollection,
  RecordTarget,
} from "../../src/core/records/record-writes";
import type { UserRuntime } from "../../src/core/user-runtime";

/** Few fields, so that devices often edit the same one. */
const MARKER_FIELDS: Readonly<Record<EditableCollection, readonly string[]>> = {
  patients: ["notes", "occupation", "history.surgery"],
  cycles: ["historyText"],
  sessions: ["notes", "gprOverview"],
  "rebalancing-records": ["angleJoint"],
  images: ["plumbLineX"],
  "list-items": ["name"],
  profiles: ["name"],
};

export interface EditableField {
  readonly target: RecordTarget<EditableCollection>;
  readonly field: string;
}

export function listDeletableTargets(
  view: RecordSet,
): RecordTarget<DeletableCollection>[] {
  return [
    ...view.patients.map(({ id }) => ({ collection: "patients", id }) as const),
    ...(["cycles", "sessions", "images"] as const).flatMap((collection) =>
      view[collection].map(({ id, patientId }) => ({
        collection,
        patientId,
        id,
      })),
    ),
  ].sort((first, second) => (first.id < second.id ? -1 : 1));
}

export function listEditableFields(
  app: UserRuntime,
  view: RecordSet,
): EditableField[] {
  const listItems = app.records.getView(ACCOUNT_SCOPE)["list-items"];
  const targets: RecordTarget<EditableCollection>[] = [
    ...listDeletableTargets(view),
    ...view.sessions.map(
      ({ id, patientId }) =>
        ({
          collection: "rebalancing-records",
          patientId,
          sessionId: id,
          phase: "pre",
        }) as const,
    ),
    ...listItems.map(({ id }) => ({ collection: "list-items", id }) as const),
    { collection: "profiles", id: app.user.id },
  ];
  return targets.flatMap((target) =>
    MARKER_FIELDS[target.collection].map((field) => ({ target, field })),
  );
}

export function listRows(view: RecordSet): Row[] {
  return COLLECTIONS.flatMap((collection) => getRows(view, collection));
}

export function listAncestorIds(view: RecordSet, recordId: string): string[] {
  const row = listRows(view).find(({ id }) => id === recordId);
  const parentId = row && getParentId(row);
  return parentId ? [parentId, ...listAncestorIds(view, parentId)] : [];
}
