import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../../components/button";
import { RadioChips } from "../../../components/radio-chips";
import { Field } from "../../../components/field";
import { Sheet } from "../../../components/sheet";
import { useRecordActions } from "../../../core/records/record-hooks";
import type { PatientImage } from "../../../core/records/record-types";
import { PHASES } from "../../rebalancing/domain/session-phases";
import { IMAGE_VIEWS } from "../domain/image-tags";
import { getImageTarget } from "../domain/image-target";

interface TagFieldProps<Tag extends string> {
  readonly label: string;
  readonly tags: readonly Tag[];
  readonly getTagLabel: (tag: Tag) => string;
  readonly value: Tag | null;
  readonly onChange: (value: Tag | null) => unknown;
}

function TagField<Tag extends string>({
  label,
  tags,
  getTagLabel,
  value,
  onChange,
}: TagFieldProps<Tag>): ReactNode {
  const { t } = useTranslation("images");

  return (
    <Field label={label}>
      <RadioChips<Tag | "none">
        label={label}
        options={[
          ...tags.map((tag) => ({ value: tag, label: getTagLabel(tag) })),
          { value: "none", label: t("tags.none") },
        ]}
        value={value ?? "none"}
        onChange={(tag) => onChange(tag === "none" ? null : tag)}
      />
    </Field>
  );
}

interface TagsSheetProps {
  readonly image: PatientImage;
  readonly onClose: () => void;
}

/** Saves each choice at once. */
export function TagsSheet({ image, onClose }: TagsSheetProps): ReactNode {
  const { t } = useTranslation(["images", "common"]);
  const actions = useRecordActions();
  const target = getImageTarget(image);

  return (
    <Sheet title={t("tags.title")} onClose={onClose}>
      <TagField
        label={t("tags.view")}
        tags={IMAGE_VIEWS}
        getTagLabel={(view) => t(`views.${view}`)}
        value={image.view}
        onChange={(view) => actions.updateRecord(target, { view })}
      />
      <TagField
        label={t("tags.phase")}
        tags={PHASES}
        getTagLabel={(phase) => t(`phases.${phase}`)}
        value={image.phase}
        onChange={(phase) => actions.updateRecord(target, { phase })}
      />
      <Button label={t("common:actions.done")} onPress={onClose} />
    </Sheet>
  );
}
