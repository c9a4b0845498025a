import { type ReactNode, use } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import Animated, { FadeInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createThemedStyles } from "../theme/create-themed-styles";
import { durationsMs, radii, sizes, spacing } from "../theme/tokens";
import { useLayout } from "../theme/use-layout";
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
  const { isCompact } = useLayout();
  const { paddingHorizontal } = useContentPadding();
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
      <Animated.View
        entering={ENTERING}
        style={[styles.toast, isCompact ? styles.stack : styles.row]}
      >
        <Text
          role="status"
          color="onEmphasis"
          style={[
            styles.message,
            isCompact ? styles.stackedMessage : styles.rowMessage,
          ]}
        >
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
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
    backgroundColor: colors.emphasis,
  },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.lg },
  stack: { alignItems: "flex-end" },
  message: { paddingVertical: spacing.sm },
  rowMessage: { flex: 1 },
  stackedMessage: { alignSelf: "stretch" },
}));
