import { createContext } from "react";

import { sizes } from "../theme/tokens";

interface ScreenLayout {
  readonly maxWidth: number;
  /** The part of the footer that stays above an open keyboard. */
  readonly keyboardFooterHeight: number;
}

export const ScreenLayoutContext = createContext<ScreenLayout>({
  maxWidth: sizes.readableWidth,
  keyboardFooterHeight: 0,
});
