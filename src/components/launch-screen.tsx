import type { ReactNode } from "react";
import { View } from "react-native";

import { createThemedStyles } from "../theme/create-themed-styles";
import { Logo } from "./logo";

const LOGO_SIZE = 96;

/** Continues the native launch screen until the app knows which screen comes first. */
export function LaunchScreen(): ReactNode {
  const styles = useStyles();

  return (
    <View testID="launch-screen" style={styles.screen}>
      <Logo size={LOGO_SIZE} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.background,
  },
}));
