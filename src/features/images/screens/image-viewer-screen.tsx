import { type ReactNode, useLayoutEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { usePatientRecords } from "../../../core/records/record-hooks";
import type { StackScreenProps } from "../../../navigation/route-params";
import { PatientFallbackScreen } from "../../patients/components/patient-records-gate";
import { DeletedImageScreen } from "../components/deleted-image-screen";
import { FullScreenViewer } from "../components/full-screen-viewer";
import {
  findViewedImage,
  selectDisplayedImages,
  selectImages,
  type ViewerPosition,
} from "../domain/image-selection";

export function ImageViewerScreen({
  route,
  navigation,
}: StackScreenProps<"ImageViewer">): ReactNode {
  const { t } = useTranslation("images");
  const { patientId, imageId, ...scope } = route.params;
  const state = usePatientRecords(patientId);
  const images =
    state.status === "ready" ? selectDisplayedImages(state, scope) : [];
  const [position, setPosition] = useState<ViewerPosition>({
    imageId,
    index: images.findIndex(({ id }) => id === imageId),
  });
  const image = findViewedImage(images, position);

  // The fallback screens need the navigation bar for its back button.
  const headerShown = image === undefined;
  useLayoutEffect(() => {
    navigation.setOptions({ headerShown });
  }, [headerShown, navigation]);

  if (state.status !== "ready") {
    return <PatientFallbackScreen title={t("title")} state={state} />;
  }
  if (image === undefined) return <DeletedImageScreen title={t("title")} />;
  return (
    <FullScreenViewer
      images={images}
      image={image}
      canCompare={selectImages(state).length > 1}
      onIndexChange={(index) =>
        setPosition({ imageId: images[index]?.id, index })
      }
    />
  );
}
