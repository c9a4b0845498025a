import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { CheckboxRow } from "../../../components/checkbox-row";
import { ListCard } from "../../../components/list-card";
import type { PatientRecords } from "../../../core/records/record-types";
import { ConsentReminder } from "../../images/components/consent-reminder";
import { setRecordsIncluded } from "../domain/report-options";
import { findProfilePhoto } from "../domain/report-outline";
import type { OptionsProps } from "./options-props";
import { SelectionHeader } from "./selection-header";

interface ImageOptionsProps extends OptionsProps {
  /** Holds the images that can be chosen. */
  readonly records: PatientRecords;
}

/** Heads the grid of images. The profile photo is not in the grid, so it has a row here. */
export function ImageOptions({
  records,
  options,
  onChange,
}: ImageOptionsProps): ReactNode {
  const { t } = useTranslation("report");
  const photo = findProfilePhoto(records);

  if (records.images.length === 0) return null;
  return (
    <>
      <SelectionHeader
        collection="images"
        rows={records.images}
        options={options}
        onChange={onChange}
      />
      <ConsentReminder consent={records.patient.photoConsent} />
      {photo && (
        <ListCard>
          <CheckboxRow
            label={t("customise.profilePhoto")}
            isChecked={!options.excludedIds.has(photo.id)}
            onChange={(isChecked) =>
              onChange(setRecordsIncluded(options, [photo.id], isChecked))
            }
          />
        </ListCard>
      )}
    </>
  );
}
