import type { PropsWithChildren, ReactNode } from "react";
import { SafeAreaView } from "react-native-safe-area-context";

import { createThemedStyles } from "../theme/create-themed-styles";

/** The background and safe area of content that is shown outside the navigator. */
export function FullScreen({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();

  return <SafeAreaView style={styles.screen}>{children}</SafeAreaView>;
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
