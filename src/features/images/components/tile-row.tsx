import { Children, type PropsWithChildren, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { radii, spacing } from "../../../theme/tokens";

export const TILE_GAP = spacing.sm;

interface TileRowProps extends PropsWithChildren {
  readonly columnCount: number;
}

/** Gives each child the width of one column, also in a row that is not full. */
export function TileRow({ columnCount, children }: TileRowProps): ReactNode {
  const tiles = Children.toArray(children);

  return (
    <View style={tileStyles.row}>
      {Array.from({ length: columnCount }, (_, columnIndex) => (
        <View key={columnIndex} style={tileStyles.column}>
          {tiles[columnIndex]}
        </View>
      ))}
    </View>
  );
}

export const tileStyles = StyleSheet.create({
  row: { flexDirection: "row", gap: TILE_GAP },
  column: { flex: 1 },
  tile: {
    width: "100%",
    aspectRatio: 4 / 5,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radii.field,
  },
});
