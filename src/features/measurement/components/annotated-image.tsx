import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useImageUri } from "../../../core/images/image-hooks";
import type { ImageSize } from "../../../core/services/media-services";
import { FullImage } from "../../images/components/full-image";
import type { DatedImage } from "../../images/domain/image-selection";
import { cropImage, fitImage } from "../domain/image-frame";
import { getPlumbLineX } from "../domain/markers";
import { AnnotationOverlay } from "./annotation-overlay";

interface AnnotatedImageProps {
  readonly image: DatedImage;
  readonly size: ImageSize;
  readonly hasGrid?: boolean;
  /** Fills `size` with the part of the image around its plumb line. */
  readonly isCropped?: boolean;
}

/** An image with its plumb line and angle, read-only. */
export function AnnotatedImage({
  image,
  size,
  hasGrid = false,
  isCropped = false,
}: AnnotatedImageProps): ReactNode {
  const file = useImageUri(image, "full");
  const frame = isCropped
    ? cropImage(image, size, getPlumbLineX(image))
    : fitImage(image, size);

  return (
    <View style={[size, styles.viewport]}>
      <FullImage date={image.date} file={file} frame={frame}>
        <AnnotationOverlay image={image} frame={frame} hasGrid={hasGrid} />
      </FullImage>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: "hidden" },
});
