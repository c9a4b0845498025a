import { useNavigation } from "@react-navigation/native";
import Camera from "lucide-react-native/icons/camera";
import Images from "lucide-react-native/icons/images";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../../components/button";
import { ButtonRow } from "../../../components/button-row";
import { EmptyState } from "../../../components/empty-state";
import { Screen } from "../../../components/screen";
import type { PatientRecords } from "../../../core/records/record-types";
import type { StackScreenProps } from "../../../navigation/route-params";
import { PatientRecordsGate } from "../../patients/components/patient-records-gate";
import { isConsentActive } from "../../patients/domain/consent";
import { formatFullName } from "../../patients/domain/patient-name";
import { ConsentReminder } from "../components/consent-reminder";
import { ImageGallery } from "../components/image-gallery";
import { ImportProgress } from "../components/import-progress";
import {
  getScopeType,
  type ImageScope,
  selectImages,
} from "../domain/image-selection";
import { useAddImages } from "../hooks/use-add-images";

interface PatientImagesProps {
  readonly records: PatientRecords;
  readonly scope: ImageScope;
}

function PatientImages({ records, scope }: PatientImagesProps): ReactNode {
  const { t } = useTranslation(["images", "measurement"]);
  const navigation = useNavigation();
  const { id: patientId, photoConsent } = records.patient;
  const { openPicker, progress, sheets } = useAddImages(patientId, scope);
  const images = selectImages(records, scope);
  const scopeType = getScopeType(scope);

  const compareButton = images.length > 1 && (
    <Button
      label={t("measurement:comparison.title")}
      variant="secondary"
      onPress={() => navigation.navigate("BeforeAfter", { patientId })}
    />
  );
  const addButton = scopeType !== "cycle" && (
    <Button
      label={t("add")}
      icon={Camera}
      isLoading={progress !== null}
      onPress={openPicker}
    />
  );

  return (
    <Screen
      title={t(`galleryTitles.${scopeType}`)}
      subtitle={formatFullName(records.patient)}
      isWide
      footer={
        (compareButton || addButton) && (
          <>
            {progress && <ImportProgress {...progress} />}
            <ButtonRow>
              {compareButton}
              {addButton}
            </ButtonRow>
          </>
        )
      }
    >
      {images.length === 0 ? (
        <EmptyState
          icon={Images}
          title={t("empty.title")}
          message={t(`empty.${scopeType}`)}
        />
      ) : (
        <ImageGallery
          images={images}
          header={
            isConsentActive(photoConsent) ? null : (
              <ConsentReminder consent={photoConsent} />
            )
          }
          onImagePress={(imageId) =>
            navigation.navigate("ImageViewer", { patientId, imageId, ...scope })
          }
        />
      )}
      {sheets}
    </Screen>
  );
}

export function PatientImagesScreen({
  route,
}: StackScreenProps<"PatientImages">): ReactNode {
  const { t } = useTranslation("images");
  const { patientId, ...scope } = route.params;

  return (
    <PatientRecordsGate patientId={patientId} title={t("title")}>
      {(records) => <PatientImages records={records} scope={scope} />}
    </PatientRecordsGate>
  );
}
