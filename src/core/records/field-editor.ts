import { createStore, type StoreApi } from "zustand/vanilla";

import type { EditableCollection } from "./empty-values";
import { assignFields, normalizeFields } from "./fields";
import type { PendingSave, PendingSaves } from "./pending-saves";
import type { RecordActions } from "./record-actions";
import { findRow, getParentId } from "./record-set";
import type { RowTypes, Scope } from "./record-types";
import type { RecordViews } from "./record-views";
import {
  buildEmptyRow,
  getRecordKey,
  type RecordChanges,
  type RecordTarget,
} from "./record-writes";

const DEBOUNCE_MS = 600;

export type ParseResult<Name extends EditableCollection, Failure> =
  { readonly changes: RecordChanges<Name> } | { readonly error: Failure };

/** Converts between a text field and its record. */
export interface FieldCodec<Name extends EditableCollection, Failure> {
  formatText(row: RowTypes[Name]): string;
  /** `row` is the current record, for a field inside an object such as `scoliosis`. */
  parseText(text: string, row: RowTypes[Name]): ParseResult<Name, Failure>;
}

interface FieldDraft<Failure> {
  readonly text: string;
  readonly error: Failure | null;
}

/** The state of one save-as-you-go text field. */
interface FieldEditor<Name extends EditableCollection, Failure> {
  readonly scope: Scope;
  /** Holds the typed text from the first keystroke until editing ends. */
  readonly draftStore: StoreApi<FieldDraft<Failure> | null>;
  getRow(): RowTypes[Name];
  changeText(text: string, codec: FieldCodec<Name, Failure>): void;
  /** Saves at once. A draft with an error stays. */
  endEditing(): void;
}

interface Editing<Name extends EditableCollection, Failure> {
  readonly codec: FieldCodec<Name, Failure>;
  /** The text before the first keystroke. */
  readonly initialText: string;
  /** The record as the user last saw this field: before typing, or as last saved. */
  readonly baseRow: RowTypes[Name];
}

interface FieldEditorDependencies {
  readonly records: RecordViews;
  readonly pendingSaves: PendingSaves;
  readonly recordActions: RecordActions;
}

export function createFieldEditor<Name extends EditableCollection, Failure>(
  { records, pendingSaves, recordActions }: FieldEditorDependencies,
  target: RecordTarget<Name>,
): FieldEditor<Name, Failure> {
  const emptyRow = buildEmptyRow(target);
  const key = getRecordKey(target.collection, emptyRow);
  const draftStore = createStore<FieldDraft<Failure> | null>(() => null);
  const pendingSave: PendingSave = {
    recordId: key.recordId,
    parentId: getParentId(emptyRow),
    flush: saveDraft,
    cancel: cancelSave,
  };
  let editing: Editing<Name, Failure> | null = null;
  let debounceTimer: ReturnType<typeof setTimeout> | undefined;

  function getRow(): RowTypes[Name] {
    // The cast is safe: both rows belong to `target.collection`.
    return (findRow(records.getView(key.scope), key) ??
      emptyRow) as RowTypes[Name];
  }

  function cancelSave(): void {
    clearTimeout(debounceTimer);
    debounceTimer = undefined;
    pendingSaves.removeSave(pendingSave);
  }

  function saveDraft(): void {
    const draft = draftStore.getState();
    if (debounceTimer === undefined || draft === null || editing === null)
      return;
    const { codec, initialText, baseRow } = editing;
    const row = getRow();
    // The valid prefix of an invalid entry, such as 18 of 181, must not stay recorded.
    const result = codec.parseText(
      draft.error === null ? draft.text : initialText,
      row,
    );
    if ("changes" in result) {
      const wasChangedElsewhere =
        codec.formatText(row) !== codec.formatText(baseRow);
      const loadedRow = wasChangedElsewhere ? baseRow : row;
      void recordActions.saveForm(target, {
        loadedValues: loadedRow,
        values: result.changes,
      });
      editing = {
        ...editing,
        baseRow: assignFields(loadedRow, normalizeFields(result.changes)),
      };
    }
    cancelSave();
  }

  return {
    scope: key.scope,
    draftStore,
    getRow,
    changeText(text, codec) {
      const row = getRow();
      editing ??= { codec, initialText: codec.formatText(row), baseRow: row };
      const result = codec.parseText(text, row);
      draftStore.setState(
        { text, error: "error" in result ? result.error : null },
        true,
      );
      clearTimeout(debounceTimer);
      debounceTimer = setTimeout(saveDraft, DEBOUNCE_MS);
      pendingSaves.addSave(pendingSave);
    },
    endEditing() {
      saveDraft();
      if (draftStore.getState()?.error !== null) return;
      editing = null;
      draftStore.setState(null, true);
    },
  };
}
