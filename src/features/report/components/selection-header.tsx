import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { SectionHeader } from "../../../components/section-header";
import type { Action } from "../../../components/text-button";
import { setRecordsIncluded } from "../domain/report-options";
import type { OptionsProps } from "./options-props";

interface SelectionHeaderProps extends OptionsProps {
  readonly collection: "cycles" | "images";
  readonly rows: readonly { readonly id: string }[];
}

/** Counts the included `rows`, and selects or clears them all. */
export function SelectionHeader({
  collection,
  rows,
  options,
  onChange,
}: SelectionHeaderProps): ReactNode {
  const { t } = useTranslation("report");
  const rowIds = rows.map(({ id }) => id);
  const count = rowIds.filter((id) => !options.excludedIds.has(id)).length;
  const isComplete = count === rows.length;
  const actionName = isComplete ? "deselectAll" : "selectAll";
  const action: Action = {
    label: t(`customise.${actionName}`),
    "aria-label": t(`customise.${collection}.${actionName}`),
    onPress: () => onChange(setRecordsIncluded(options, rowIds, !isComplete)),
  };

  return (
    <SectionHeader
      title={t(`customise.${collection}.title`)}
      description={t(`customise.${collection}.selected`, {
        count,
        total: rows.length,
      })}
      action={rows.length > 1 ? action : undefined}
    />
  );
}
