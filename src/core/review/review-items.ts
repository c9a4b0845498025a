import isEqual from "fast-deep-equal";

import type {
  PutEntry,
  QueueLists,
  Refusal,
  RefusedEntry,
} from "../queue/queue-entry";
import { EMPTY_VALUES } from "../records/empty-values";
import {
  findChangedFields,
  flattenFields,
  pickFields,
} from "../records/fields";
import type { PatientName } from "../records/patient-index";
import { findRow, type RecordSet } from "../records/record-set";
import {
  ACCOUNT_SCOPE,
  type Collection,
  type Conflict,
  type FieldValues,
  type PatientImage,
  type RecordKey,
  type Row,
  type Scope,
} from "../records/record-types";

interface ReviewSubject {
  readonly id: string;
  readonly occurredAt: string;
  readonly collection: Collection;
  readonly recordId: string;
  /** The record as screens show it or, if it is gone, as it was refused. */
  readonly record: Row | null;
  readonly patientId: string | null;
  readonly patientName: PatientName | null;
}

export interface RefusedEditItem extends ReviewSubject, Refusal {
  readonly type: "refused-edit";
  /** What the user entered. */
  readonly values: FieldValues;
}

export interface RefusedUploadItem extends ReviewSubject, Refusal {
  readonly type: "refused-upload";
  readonly image: PatientImage;
}

export interface RefusedDeletionItem extends ReviewSubject {
  readonly type: "refused-deletion";
}

export interface ConflictField {
  readonly field: string;
  readonly currentValue: unknown;
  readonly discardedValue: unknown;
}

export interface ConflictItem extends ReviewSubject {
  readonly type: "conflict";
  readonly fields: readonly ConflictField[];
}

export type RefusedItem =
  RefusedEditItem | RefusedUploadItem | RefusedDeletionItem;
export type ReviewItem = RefusedItem | ConflictItem;

type GetView = (scope: Scope) => RecordSet;

export function getSubjectKey({
  patientId,
  collection,
  recordId,
}: Conflict | ReviewItem): RecordKey {
  return { scope: patientId ?? ACCOUNT_SCOPE, collection, recordId };
}

function buildSubject(
  source: Conflict | RefusedEntry,
  key: RecordKey,
  getView: GetView,
): ReviewSubject {
  const view = getView(key.scope);
  const patient =
    view.patients[0] ?? ("patientName" in source ? source.patientName : null);
  const refusedRow =
    "row" in source && source.row.id === key.recordId ? source.row : null;
  return {
    id: source.id,
    occurredAt: source.updatedAt,
    collection: key.collection,
    recordId: key.recordId,
    record: findRow(view, key) ?? refusedRow,
    patientId: key.scope === ACCOUNT_SCOPE ? null : key.scope,
    patientName: patient && {
      firstName: patient.firstName,
      lastName: patient.lastName,
    },
  };
}

/** A new list item and a row re-sent after a restore name no changed fields. */
function getEnteredValues(
  entry: PutEntry,
  emptyValues: FieldValues,
): FieldValues {
  const changedFields = Object.keys(entry.baseValues);
  return pickFields(
    entry.row,
    changedFields.length > 0
      ? changedFields
      : findChangedFields(emptyValues, entry.row),
  );
}

function buildRefusedItem(entry: RefusedEntry, getView: GetView): RefusedItem {
  const subject = buildSubject(entry, entry, getView);
  if (entry.method === "delete")
    return { ...subject, type: "refused-deletion" };
  if (entry.method === "upload") {
    return {
      ...subject,
      ...entry.refusal,
      type: "refused-upload",
      image: entry.row,
    };
  }
  if (entry.collection !== "conflicts") {
    const values = getEnteredValues(entry, EMPTY_VALUES[entry.collection]);
    return { ...subject, ...entry.refusal, type: "refused-edit", values };
  }
  // The cast is safe: `row` belongs to `collection`.
  const conflict = entry.row as Conflict;
  return {
    ...buildSubject(entry, getSubjectKey(conflict), getView),
    ...entry.refusal,
    type: "refused-edit",
    values: conflict.discardedValues,
  };
}

function buildConflictItem(conflict: Conflict, getView: GetView): ConflictItem {
  const subject = buildSubject(conflict, getSubjectKey(conflict), getView);
  const currentValues = flattenFields(subject.record ?? {});
  const fields = Object.entries(conflict.discardedValues).map(
    ([field, discardedValue]) => ({
      field,
      currentValue: currentValues[field],
      discardedValue,
    }),
  );
  return { ...subject, type: "conflict", fields };
}

/** While the losing edit is still queued it covers the winning value, so there is no choice to show. */
function isCoveredByQueue(item: ConflictItem, { writes }: QueueLists): boolean {
  return (
    item.fields.some((field) =>
      isEqual(field.currentValue, field.discardedValue),
    ) && writes.some((entry) => entry.recordId === item.recordId)
  );
}

export function buildReviewItems(
  lists: QueueLists,
  getView: GetView,
): ReviewItem[] {
  const conflictItems = getView(ACCOUNT_SCOPE)
    .conflicts.map((conflict) => buildConflictItem(conflict, getView))
    .filter((item) => item.record !== null && !isCoveredByQueue(item, lists));
  return [
    ...lists.refused.map((entry) => buildRefusedItem(entry, getView)),
    ...conflictItems,
  ];
}
