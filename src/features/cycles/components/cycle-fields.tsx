import type { ReactNode } from "react";
import { useController, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { DateField } from "../../../components/date-field";
import { Field } from "../../../components/field";
import {
  FormRadioChips,
  FormCheckboxChips,
} from "../../../components/form-chips";
import { FormTextField } from "../../../components/form-text-field";
import { useListItems } from "../../../core/records/record-hooks";
import { LoadStandardListsPrompt } from "../../lists/components/load-standard-lists-prompt";
import { getPickerItems } from "../../lists/domain/list-items";
import { cycleFormSchema, type CycleFormValues } from "../domain/cycle-form";

interface BodyAreasFieldProps {
  readonly form: UseFormReturn<CycleFormValues, unknown, CycleFormValues>;
  /** These stay on offer after they were archived. */
  readonly savedBodyAreaIds: readonly string[];
}

function BodyAreasField({
  form,
  savedBodyAreaIds,
}: BodyAreasFieldProps): ReactNode {
  const { t } = useTranslation("cycles");
  const { field, fieldState } = useController({
    control: form.control,
    name: "bodyAreaIds",
  });
  const bodyAreas = getPickerItems(useListItems(), "bodyArea", [
    ...savedBodyAreaIds,
    ...field.value,
  ]);

  if (bodyAreas.length === 0) {
    return (
      <Field label={t("form.bodyAreas")} error={fieldState.error?.message}>
        <LoadStandardListsPrompt kind="bodyArea" />
      </Field>
    );
  }
  return (
    <FormCheckboxChips
      form={form}
      name="bodyAreaIds"
      label={t("form.bodyAreas")}
      options={bodyAreas.map(({ id, name }) => ({ value: id, label: name }))}
    />
  );
}

interface CycleFieldsProps extends BodyAreasFieldProps {
  readonly maximumStartDate: string | undefined;
  readonly hasStatusField: boolean;
}

export function CycleFields({
  form,
  savedBodyAreaIds,
  maximumStartDate,
  hasStatusField,
}: CycleFieldsProps): ReactNode {
  const { t } = useTranslation("cycles");
  const {
    field: { value: startDate, onChange: onChangeStartDate },
  } = useController({ control: form.control, name: "startDate" });
  const { historyText, status } = cycleFormSchema.shape;

  return (
    <>
      <DateField
        label={t("form.startDate")}
        value={startDate}
        maximumDate={maximumStartDate}
        onChange={onChangeStartDate}
      />
      <BodyAreasField form={form} savedBodyAreaIds={savedBodyAreaIds} />
      <FormTextField
        form={form}
        name="historyText"
        label={t("form.history")}
        placeholder={t("form.historyPlaceholder")}
        characterLimit={historyText.maxLength ?? undefined}
        multiline
      />
      {hasStatusField && (
        <FormRadioChips
          form={form}
          name="status"
          label={t("form.status")}
          options={status.options.map((value) => ({
            value,
            label: t(`status.${value}`),
          }))}
        />
      )}
    </>
  );
}
