import { Children, type PropsWithChildren, type ReactNode } from "react";
import { View } from "react-native";

import { createThemedStyles } from "../theme/create-themed-styles";
import { radii, sizes } from "../theme/tokens";
import { Separator } from "./separator";

interface ListCardItemProps extends PropsWithChildren {
  readonly index: number;
  readonly itemCount: number;
}

/** One row's part of a card. A virtualised list renders these to look like a `ListCard`. */
export function ListCardItem({
  index,
  itemCount,
  children,
}: ListCardItemProps): ReactNode {
  const styles = useStyles();

  return (
    <View
      style={[
        styles.item,
        index === 0 && styles.first,
        index === itemCount - 1 && styles.last,
      ]}
    >
      {index > 0 && <Separator />}
      {children}
    </View>
  );
}

/** A card of rows, with a separator between its children. */
export function ListCard({ children }: PropsWithChildren): ReactNode {
  const rows = Children.toArray(children);

  return (
    <View>
      {Children.map(rows, (row, index) => (
        <ListCardItem index={index} itemCount={rows.length}>
          {row}
        </ListCardItem>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  item: {
    overflow: "hidden",
    borderLeftWidth: sizes.border,
    borderRightWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: {
    borderTopWidth: sizes.border,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  last: {
    borderBottomWidth: sizes.border,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
