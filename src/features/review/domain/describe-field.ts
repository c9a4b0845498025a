import type { Collection } from "../../../core/records/record-types";
import type {
  DescriptionContext,
  ValueDescription,
} from "./description-context";
import { FIELD_DESCRIPTORS, type FieldDescriptor } from "./field-descriptors";

type DescriptorsByField = Readonly<Record<string, FieldDescriptor<unknown>>>;

/** Stands in for a field that a newer version of the app wrote. */
const UNKNOWN_FIELD: FieldDescriptor<unknown> = [
  "fields.unknown",
  (value, { t }) =>
    typeof value === "string" ? value : t("values.needsUpdate"),
];

function getDescriptors(collection: Collection): DescriptorsByField {
  if (collection === "conflicts") return {};
  // The cast is safe: a review item holds only values that a row of `collection` had in that field.
  return FIELD_DESCRIPTORS[collection] as DescriptorsByField;
}

export function getFieldLabel(
  collection: Collection,
  field: string,
  { t }: DescriptionContext,
): string {
  const [labelKey] = getDescriptors(collection)[field] ?? UNKNOWN_FIELD;
  return t(labelKey);
}

export function describeValue(
  collection: Collection,
  field: string,
  value: unknown,
  context: DescriptionContext,
): ValueDescription {
  const [, formatValue] = getDescriptors(collection)[field] ?? UNKNOWN_FIELD;
  const isEmpty = value === null || value === undefined || value === "";
  const description = isEmpty ? "" : formatValue(value, context);
  return description || context.t("values.empty");
}

/** Returns `entries` in the order of the screens that edit their fields. */
export function sortByField<Entry extends { readonly field: string }>(
  collection: Collection,
  entries: readonly Entry[],
): Entry[] {
  const order = Object.keys(getDescriptors(collection));
  return [...entries].sort(
    (first, second) => order.indexOf(first.field) - order.indexOf(second.field),
  );
}
