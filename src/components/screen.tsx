import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useIsFocused } from "@react-navigation/native";
import { type PropsWithChildren, type ReactNode, use, useState } from "react";
import { View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useAuth } from "../core/auth/auth-hooks";
import { createThemedStyles } from "../theme/create-themed-styles";
import { sizes, spacing } from "../theme/tokens";
import { ScreenLayoutContext } from "./screen-layout-context";
import { StackHeader } from "./stack-header";
import { StatusBanners } from "./status-banners";
import { TabHeader } from "./tab-header";
import { ToastOutlet } from "./toast-outlet";
import { useContentPadding } from "./use-content-padding";

export interface ScreenProps extends PropsWithChildren {
  /** A large title on a tab, and the navigation bar's title elsewhere. */
  readonly title: string;
  readonly subtitle?: string;
  readonly headerAction?: ReactNode;
  /** Controls that stay under the title, such as a search field or a segmented control. */
  readonly accessory?: ReactNode;
  /** The main action, which stays above the home bar and the keyboard. */
  readonly footer?: ReactNode;
  /** Lets content use a tablet's width, beyond the readable width. */
  readonly isWide?: boolean;
}

/** The frame of a screen: header, status banners, footer and toast. Its children fill the rest. */
export function Screen({
  title,
  subtitle,
  headerAction,
  accessory,
  footer,
  isWide = false,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isSignedIn = useAuth().status === "signed-in";
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  const maxWidth = isWide ? sizes.wideWidth : sizes.readableWidth;
  const { paddingHorizontal } = useContentPadding(maxWidth);
  const footerPadding = useContentPadding().paddingHorizontal;
  const [footerHeight, setFooterHeight] = useState(0);

  // The tab bar covers the home bar.
  const bottomInset = isTab ? 0 : insets.bottom;
  const bottomOffset = Math.max(footer ? footerHeight : 0, bottomInset);

  return (
    <View
      collapsable={false}
      style={[styles.screen, !isFocused && styles.inactive]}
    >
      <View style={[styles.header, { paddingHorizontal }]}>
        {isTab ? (
          <TabHeader title={title} action={headerAction} />
        ) : (
          <StackHeader
            title={title}
            subtitle={subtitle}
            action={headerAction}
          />
        )}
        {accessory && <View style={styles.accessory}>{accessory}</View>}
      </View>
      {isSignedIn && <StatusBanners paddingHorizontal={paddingHorizontal} />}
      <ScreenLayoutContext
        value={{ maxWidth, keyboardFooterHeight: bottomOffset - bottomInset }}
      >
        <View style={styles.body}>{children}</View>
      </ScreenLayoutContext>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={[
            styles.footer,
            {
              paddingHorizontal: footerPadding,
              paddingBottom: bottomInset + spacing.md,
            },
          ]}
        >
          {footer}
        </KeyboardStickyView>
      )}
      {isFocused && <ToastOutlet bottomOffset={bottomOffset} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  // A second tap must not act while the next screen slides in.
  inactive: { pointerEvents: "none" },
  header: {
    borderBottomWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  accessory: { gap: spacing.sm, paddingBottom: spacing.md },
  body: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
