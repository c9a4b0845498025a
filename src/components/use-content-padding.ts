import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { sizes, spacing } from "../theme/tokens";

interface ContentPadding {
  readonly paddingHorizontal: number;
  readonly paddingTop: number;
  readonly paddingBottom: number;
}

/**
 * Returns the padding that centres full-width scrolling content within
 * `maxWidth`, and keeps it clear of the notch and the home bar.
 */
export function useContentPadding(
  maxWidth: number = sizes.readableWidth,
): ContentPadding {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const gutter = spacing.lg + Math.max(insets.left, insets.right);

  return {
    paddingHorizontal: Math.max(gutter, (width - maxWidth) / 2),
    paddingTop: spacing.lg,
    paddingBottom: spacing.xl + insets.bottom,
  };
}
