import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "../../../components/icon-button";
import { Text } from "../../../components/text";
import { useUploadState } from "../../../core/images/image-hooks";
import type { PatientImage } from "../../../core/records/record-types";
import { joinDetails } from "../../../i18n/text";
import { useFormatter } from "../../../i18n/use-formatter";
import { describeImage } from "../domain/image-tags";
import { ViewerBar } from "./viewer-bar";

interface ViewerCaptionProps {
  readonly image: PatientImage;
  readonly index: number;
  readonly imageCount: number;
  readonly onIndexChange: (index: number) => void;
}

/** The image's tags and upload state, between the alternatives to swiping. */
export function ViewerCaption({
  image,
  index,
  imageCount,
  onIndexChange,
}: ViewerCaptionProps): ReactNode {
  const { t } = useTranslation("images");
  const formatter = useFormatter();
  const uploadState = useUploadState(image.id);

  return (
    <ViewerBar
      leading={
        <IconButton
          icon={ChevronLeft}
          label={t("viewer.previous")}
          color="onPhoto"
          disabled={index === 0}
          onPress={() => onIndexChange(index - 1)}
        />
      }
      trailing={
        <IconButton
          icon={ChevronRight}
          label={t("viewer.next")}
          color="onPhoto"
          disabled={index === imageCount - 1}
          onPress={() => onIndexChange(index + 1)}
        />
      }
    >
      <Text variant="label" color="onPhoto" align="center">
        {joinDetails([
          describeImage(image, t, formatter),
          uploadState === "uploaded" ? null : t(`upload.${uploadState}`),
        ])}
      </Text>
    </ViewerBar>
  );
}
