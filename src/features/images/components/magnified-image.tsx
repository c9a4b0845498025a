import { type ReactNode, useRef } from "react";
import { ScrollView } from "react-native";

import type { ImageSize } from "../../../core/services/media-services";
import { AnnotatedImage } from "../../measurement/components/annotated-image";
import { fitImage } from "../../measurement/domain/image-frame";
import type { DatedImage } from "../domain/image-selection";

// Android draws the annotations as one bitmap and crashes above 100 MB, which 2.5 reaches on a large tablet.
const MAGNIFICATION = 2;

interface MagnifiedImageProps {
  readonly image: DatedImage;
  readonly viewport: ImageSize;
}

/** The alternative to pinching: the zoom viewer has no method that sets its scale. */
export function MagnifiedImage({
  image,
  viewport,
}: MagnifiedImageProps): ReactNode {
  const verticalRef = useRef<ScrollView>(null);
  const horizontalRef = useRef<ScrollView>(null);
  const frame = fitImage(image, viewport);
  const width = Math.max(viewport.width, frame.width * MAGNIFICATION);
  const height = Math.max(viewport.height, frame.height * MAGNIFICATION);

  function scrollToCenter(): void {
    const x = (width - viewport.width) / 2;
    const y = (height - viewport.height) / 2;
    horizontalRef.current?.scrollTo({ x, animated: false });
    verticalRef.current?.scrollTo({ y, animated: false });
  }

  return (
    <ScrollView ref={verticalRef} onContentSizeChange={scrollToCenter}>
      <ScrollView ref={horizontalRef} horizontal>
        <AnnotatedImage image={image} size={{ width, height }} />
      </ScrollView>
    </ScrollView>
  );
}
