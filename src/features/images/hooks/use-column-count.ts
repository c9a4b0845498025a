import { use } from "react";
import { useWindowDimensions } from "react-native";

import { ScreenLayoutContext } from "../../../components/screen-layout-context";
import { useContentPadding } from "../../../components/use-content-padding";
import { useLayout } from "../../../theme/use-layout";
import { TILE_GAP } from "../components/tile-row";

const TABLET_TILE_SCALE = 1.4;

/** Returns how many tiles fit across the content of the enclosing `Screen`. */
export function useColumnCount(minTileWidth: number): number {
  const { width } = useWindowDimensions();
  const { maxWidth } = use(ScreenLayoutContext);
  const { paddingHorizontal } = useContentPadding(maxWidth);
  const tileWidth = minTileWidth * (useLayout().isWide ? TABLET_TILE_SCALE : 1);
  const contentWidth = width - 2 * paddingHorizontal;

  return Math.floor((contentWidth + TILE_GAP) / (tileWidth + TILE_GAP));
}
