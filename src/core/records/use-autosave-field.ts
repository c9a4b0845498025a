import { useEffect, useMemo } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { useUserRuntime } from "../runtime-context";
import type { EditableCollection, EditableValues } from "./empty-values";
import { createFieldEditor, type FieldCodec } from "./field-editor";
import { flattenFields } from "./fields";
import { useScopeStore } from "./record-hooks";
import type { MedicalHistory } from "./record-types";
import type { RecordChanges, RecordTarget } from "./record-writes";

/** Props for a text input. */
export interface AutosaveText {
  readonly value: string;
  onChangeText(text: string): void;
  onBlur(): void;
}

interface AutosaveField<Failure> extends AutosaveText {
  readonly error: Failure | null;
}

type TextFieldName<Name extends EditableCollection> =
  | {
      [
        Field in keyof EditableValues<Name> & string
      ]: string extends EditableValues<Name>[Field] ? Field : never;
    }[keyof EditableValues<Name> & string]
  | (Name extends "patients" ? `history.${keyof MedicalHistory}` : never);

/**
 * Saves a field after a pause in typing, on blur, on unmount and on going to
 * the background. While the text is invalid, the record keeps the value that
 * it had before the typing began.
 */
export function useAutosaveField<
  Name extends EditableCollection,
  Failure = never,
>(
  target: RecordTarget<Name>,
  codec: FieldCodec<NoInfer<Name>, Failure>,
): AutosaveField<Failure> {
  const userRuntime = useUserRuntime();
  const stabilizeTarget = useShallow((value: RecordTarget<Name>) => value);
  const stableTarget = stabilizeTarget(target);
  const editor = useMemo(
    () => createFieldEditor<Name, Failure>(userRuntime, stableTarget),
    [userRuntime, stableTarget],
  );
  useEffect(() => editor.endEditing, [editor]);

  const storedText = useStore(useScopeStore(editor.scope), () =>
    codec.formatText(editor.getRow()),
  );
  const draft = useStore(editor.draftStore);
  return {
    value: draft?.text ?? storedText,
    error: draft?.error ?? null,
    onChangeText: (text) => editor.changeText(text, codec),
    onBlur: editor.endEditing,
  };
}

/** `useAutosaveField` for a free-text field. */
export function useAutosaveText<Name extends EditableCollection>(
  target: RecordTarget<Name>,
  field: NoInfer<TextFieldName<Name>>,
): AutosaveText {
  const { error, ...inputProps } = useAutosaveField<Name>(target, {
    formatText: (row) => String(flattenFields(row)[field]),
    // The cast is safe: `field` names a text field, and writes accept dotted names.
    parseText: (text) => ({
      changes: { [field]: text } as RecordChanges<Name>,
    }),
  });
  return inputProps;
}
