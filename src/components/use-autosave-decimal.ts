import { useTranslation } from "react-i18next";

import type { EditableCollection } from "../core/records/empty-values";
import type { RowTypes } from "../core/records/record-types";
import type {
  RecordChanges,
  RecordTarget,
} from "../core/records/record-writes";
import {
  type AutosaveText,
  useAutosaveField,
} from "../core/records/use-autosave-field";
import { type DecimalRule, parseDecimal, type Unit } from "../i18n/decimal";
import { useFormatter } from "../i18n/use-formatter";

const EXAMPLE_VALUE = 12.5;

interface DecimalBinding<Name extends EditableCollection> extends DecimalRule {
  getValue(row: RowTypes[Name]): number | null;
  buildChanges(value: number | null, row: RowTypes[Name]): RecordChanges<Name>;
}

interface AutosaveDecimal extends AutosaveText {
  readonly unit: Unit;
  readonly error: string | undefined;
}

/** Returns the props of a `DecimalField` that saves a measurement of `target` as it is typed. */
export function useAutosaveDecimal<Name extends EditableCollection>(
  target: RecordTarget<Name>,
  { unit, maximum, getValue, buildChanges }: DecimalBinding<NoInfer<Name>>,
): AutosaveDecimal {
  const { t } = useTranslation();
  const { formatDecimal } = useFormatter();
  const field = useAutosaveField<Name, string>(target, {
    formatText(row) {
      const value = getValue(row);
      return value === null ? "" : formatDecimal(value);
    },
    parseText(text, row) {
      const parsed = parseDecimal(text, { unit, maximum });
      switch (parsed.status) {
        case "valid":
          return { changes: buildChanges(parsed.value, row) };
        case "malformed":
          return {
            error: t("validation.number", {
              example: formatDecimal(EXAMPLE_VALUE),
            }),
          };
        case "out-of-range":
          return { error: t("validation.range", { minimum: 0, maximum }) };
      }
    },
  });

  return { ...field, unit, error: field.error ?? undefined };
}
