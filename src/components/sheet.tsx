import X from "lucide-react-native/icons/x";
import { type PropsWithChildren, type ReactNode, useLayoutEffect } from "react";
import { useTranslation } from "react-i18next";
import {
  Keyboard,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";
import {
  KeyboardAvoidingView,
  KeyboardController,
} from "react-native-keyboard-controller";
import Animated, { FadeIn, FadeInDown, FadeOut } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createThemedStyles } from "../theme/create-themed-styles";
import { durationsMs, radii, sizes, spacing } from "../theme/tokens";
import { IconButton } from "./icon-button";
import { Overlay } from "./overlay";
import { SheetTitle } from "./sheet-title";
import { useBackButton } from "./use-back-button";

// Reanimated skips these when the system asks for reduced motion.
const SCRIM_ENTERING = FadeIn.duration(durationsMs.enter);
const SCRIM_EXITING = FadeOut.duration(durationsMs.exit);
const PANEL_ENTERING = FadeInDown.duration(durationsMs.enter);

interface SheetProps extends PropsWithChildren {
  readonly title: string;
  /** Called for the Close button, the scrim, Android's back button and VoiceOver's escape gesture. */
  readonly onClose: () => void;
}

/**
 * A bottom sheet that is open for as long as it is mounted. Its children update
 * one commit after their parent, so a text input keeps its state inside them.
 */
export function Sheet({ title, onClose, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useBackButton(onClose);
  // Runs before the children mount, so a field with autoFocus keeps its keyboard.
  useLayoutEffect(() => {
    Keyboard.dismiss();
  }, []);

  function handleScrimPress(): void {
    if (KeyboardController.isVisible()) Keyboard.dismiss();
    else onClose();
  }

  return (
    <Overlay>
      <Animated.View
        entering={SCRIM_ENTERING}
        exiting={SCRIM_EXITING}
        style={[StyleSheet.absoluteFill, styles.scrim]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + spacing.xl }]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={handleScrimPress}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View
          role="dialog"
          aria-label={title}
          aria-modal
          onAccessibilityEscape={onClose}
          entering={PANEL_ENTERING}
          style={styles.panel}
        >
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              { paddingBottom: insets.bottom + spacing.lg },
            ]}
          >
            <View style={styles.header}>
              <SheetTitle title={title} />
              <IconButton
                icon={X}
                label={t("actions.close")}
                color="textSecondary"
                onPress={onClose}
              />
            </View>
            {children}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  container: { flex: 1, alignItems: "center", justifyContent: "flex-end" },
  panel: {
    width: "100%",
    maxWidth: sizes.readableWidth + 2 * spacing.lg,
    flexShrink: 1,
    overflow: "hidden",
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.md, padding: spacing.lg },
  header: {
    flexDirection: "row",
    gap: spacing.sm,
    marginRight: -spacing.sm,
    marginBottom: -spacing.sm,
  },
}));
