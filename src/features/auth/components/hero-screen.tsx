import type { PropsWithChildren, ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useContentPadding } from "../../../components/use-content-padding";
import { createThemedStyles } from "../../../theme/create-themed-styles";
import { sizes, spacing } from "../../../theme/tokens";
import { BrandHero } from "./brand-hero";

/** Keeps the next field, or the submit button, between the caret and the keyboard. */
const CARET_MARGIN = 128;

interface HeroScreenProps extends PropsWithChildren {
  /** The share of the window's height, from 0 to 1, up to which the hero fills free space. */
  readonly maxHeroFraction?: number;
}

/** The frame of a screen without a header. Its owner sets a light status bar. */
export function HeroScreen({
  maxHeroFraction = 1,
  children,
}: HeroScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const padding = useContentPadding(sizes.narrowWidth);
  const paddingHorizontal = padding.paddingHorizontal + spacing.sm;
  // In landscape, a share of the height alone would crop the logo.
  const maxHeight = Math.max(width, height) * maxHeroFraction;

  return (
    <View style={styles.screen}>
      <View style={[styles.statusBar, { height: insets.top }]} />
      <KeyboardAwareScrollView
        bounces={false}
        bottomOffset={CARET_MARGIN}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.container}
      >
        <BrandHero style={{ paddingHorizontal, maxHeight }} />
        <View style={[padding, styles.content, { paddingHorizontal }]}>
          {children}
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  statusBar: { backgroundColor: colors.emphasis },
  container: { flexGrow: 1 },
  content: { gap: spacing.md, paddingTop: spacing.xl },
}));
