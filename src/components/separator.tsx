import type { ReactNode } from "react";
import { View } from "react-native";

import { createThemedStyles } from "../theme/create-themed-styles";
import { sizes } from "../theme/tokens";

export function Separator(): ReactNode {
  const styles = useStyles();

  return <View style={styles.separator} />;
}

const useStyles = createThemedStyles((colors) => ({
  separator: { height: sizes.border, backgroundColor: colors.surfaceSubtle },
}));
