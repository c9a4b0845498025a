import { type ReactElement, type ReactNode, useState } from "react";
import ImageViewer from "react-native-image-zoom-viewer";
import { useReducedMotion } from "react-native-reanimated";

import type { ImageSize } from "../../../core/services/media-services";
import { durationsMs } from "../../../theme/tokens";
import { AnnotatedImage } from "../../measurement/components/annotated-image";
import type { DatedImage } from "../domain/image-selection";

/** The library's 175 ms is shorter than many people's double tap. */
const DOUBLE_TAP_INTERVAL_MS = 300;

interface PageProps {
  readonly image: DatedImage;
  /** Added by the library. */
  readonly style: ImageSize;
}

function renderPage({ image, style }: PageProps): ReactElement {
  return <AnnotatedImage image={image} size={style} />;
}

interface ImagePagerProps {
  readonly images: readonly DatedImage[];
  readonly initialIndex: number;
  readonly onIndexChange: (index: number) => void;
  readonly onSwipeDown: () => void;
}

/**
 * Pinch, double tap and swipe. The library mounts the current page and its
 * neighbours only. It reads `images` and its height once, so remount it when they change.
 */
export function ImagePager({
  images,
  initialIndex,
  onIndexChange,
  onSwipeDown,
}: ImagePagerProps): ReactNode {
  // A change of the library's `index` would interrupt the animation of a swipe.
  const [mountIndex] = useState(initialIndex);
  const isMotionReduced = useReducedMotion();

  return (
    <ImageViewer
      // Each page resolves its own file. Given a width and a height, the library does not read `url`.
      imageUrls={images.map((image) => ({
        url: "",
        width: image.width,
        height: image.height,
        props: { image },
      }))}
      index={mountIndex}
      onChange={(index = 0) => onIndexChange(index)}
      renderImage={renderPage}
      renderIndicator={() => <></>}
      saveToLocalByLongPress={false}
      enableSwipeDown
      onSwipeDown={onSwipeDown}
      doubleClickInterval={DOUBLE_TAP_INTERVAL_MS}
      pageAnimateTime={isMotionReduced ? 0 : durationsMs.exit}
    />
  );
}
