import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";

import type { ImageSize } from "../../../core/services/media-services";

/** Returns a view's size, which is zero until its first layout, and its `onLayout` handler. */
export function useViewSize(): [ImageSize, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<ImageSize>({ width: 0, height: 0 });

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setSize({ width: layout.width, height: layout.height });
  }

  return [size, handleLayout];
}
