import { useWindowDimensions } from "react-native";

const COMPACT_MAX_WIDTH = 300;
const NARROW_MAX_WIDTH = 360;
const WIDE_MIN_WIDTH = 700;

interface Layout {
  /** Two runs of text do not fit side by side, as on a phone with enlarged text. */
  readonly isCompact: boolean;
  /** A small phone, or any compact layout. */
  readonly isNarrow: boolean;
  /** Cards fit side by side, as on a tablet. */
  readonly isWide: boolean;
  readonly fontScale: number;
}

/** Classifies the window by its width relative to the system text size. */
export function useLayout(): Layout {
  const { width, fontScale } = useWindowDimensions();
  const effectiveWidth = width / Math.max(fontScale, 1);

  return {
    isCompact: effectiveWidth < COMPACT_MAX_WIDTH,
    isNarrow: effectiveWidth < NARROW_MAX_WIDTH,
    isWide: effectiveWidth >= WIDE_MIN_WIDTH,
    fontScale,
  };
}
