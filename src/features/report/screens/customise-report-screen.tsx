import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Screen } from "../../../components/screen";
import type { PatientRecords } from "../../../core/records/record-types";
import type { StackScreenProps } from "../../../navigation/route-params";
import { spacing } from "../../../theme/tokens";
import { useLayout } from "../../../theme/use-layout";
import { ImageGallery } from "../../images/components/image-gallery";
import { selectImages } from "../../images/domain/image-selection";
import { PatientRecordsGate } from "../../patients/components/patient-records-gate";
import { formatFullName } from "../../patients/domain/patient-name";
import { CycleOptions } from "../components/cycle-options";
import { ImageOptions } from "../components/image-options";
import { ProfileRow } from "../components/profile-row";
import { ReportButtons } from "../components/report-buttons";
import { SectionOptions } from "../components/section-options";
import {
  FULL_REPORT_OPTIONS,
  selectCandidateImages,
  setRecordsIncluded,
} from "../domain/report-options";

interface ReportFormProps {
  readonly title: string;
  readonly records: PatientRecords;
}

function ReportForm({ title, records }: ReportFormProps): ReactNode {
  const { isWide } = useLayout();
  const [options, setOptions] = useState(FULL_REPORT_OPTIONS);
  const candidates = {
    ...records,
    images: selectCandidateImages(records, options),
  };
  const optionsProps = { options, onChange: setOptions };
  const columnStyle = [styles.stack, isWide && styles.column];

  function isImageChecked(imageId: string): boolean {
    return !options.excludedIds.has(imageId);
  }

  return (
    <Screen
      isWide
      title={title}
      subtitle={formatFullName(records.patient)}
      footer={
        <ReportButtons
          patientId={records.patient.id}
          options={options}
          channels={["share", "mail"]}
          primaryChannel="mail"
        />
      }
    >
      <ImageGallery
        images={selectImages(candidates)}
        isImageChecked={isImageChecked}
        onImagePress={(imageId) =>
          setOptions(
            setRecordsIncluded(options, [imageId], !isImageChecked(imageId)),
          )
        }
        header={
          <View style={styles.stack}>
            <ProfileRow />
            <View style={isWide ? styles.row : styles.stack}>
              {records.cycles.length > 0 && (
                <View style={columnStyle}>
                  <CycleOptions records={records} {...optionsProps} />
                </View>
              )}
              <View style={columnStyle}>
                <SectionOptions {...optionsProps} />
              </View>
            </View>
            <ImageOptions records={candidates} {...optionsProps} />
          </View>
        }
      />
    </Screen>
  );
}

export function CustomiseReportScreen({
  route,
}: StackScreenProps<"CustomiseReport">): ReactNode {
  const { t } = useTranslation("report");
  const title = t("customise.title");

  return (
    <PatientRecordsGate patientId={route.params.patientId} title={title}>
      {(records) => <ReportForm title={title} records={records} />}
    </PatientRecordsGate>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  row: { flexDirection: "row", gap: spacing.lg },
  column: { flex: 1 },
});
