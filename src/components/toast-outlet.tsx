import { type ReactNode, use } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import Animated, { FadeInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createThemedStyles } from "../theme/create-themed-styles";
import { durationsMs, radii, sizes, spacing } from "../theme/tokens";
import { Text } from "./text";
import { TextButton } from "./text-button";
import { CurrentToastContext, useShowToast } from "./toast-provider";
import { useContentPadding } from "./use-content-padding";

const ENTERING = FadeInDown.duration(durationsMs.enter);

interface ToastOutletProps {
  /** The height at the bottom of the screen that the toast must not cover. */
  readonly bottomOffset: number;
}

export function ToastOutlet({ bottomOffset }: ToastOutletProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { paddingHorizontal } = useContentPadding(sizes.sheetWidth);
  const toast = use(CurrentToastContext);
  const showToast = useShowToast();

  if (toast === null) return null;
  const { message, onUndo } = toast;
  const position = {
    left: paddingHorizontal,
    right: paddingHorizontal,
    bottom: bottomOffset + spacing.md,
  };

  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.container, position]}
    >
      <Animated.View entering={ENTERING} style={styles.toast}>
        <Text role="status" color="onEmphasis" style={styles.message}>
          {message}
        </Text>
        {onUndo && (
          <TextButton
            label={t("actions.undo")}
            color="emphasisAccent"
            onPress={() => {
              showToast(null);
              return onUndo();
            }}
          />
        )}
      </Animated.View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { position: "absolute" },
  toast: {
    minHeight: sizes.button,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.button,
    backgroundColor: colors.emphasis,
  },
  message: { flex: 1, paddingVertical: spacing.md },
}));
