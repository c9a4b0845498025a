import { type ParamListBase, useNavigation } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";
import { type ReactNode, useLayoutEffect } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { BAR_MAX_FONT_SCALE, spacing } from "../theme/tokens";
import { useLayout } from "../theme/use-layout";
import { MaxFontScaleContext, Text } from "./text";

// The native bar does not shrink a custom title, so the title leaves this much on each side.
const ICON_ITEM_WIDTH = 60;
const TEXT_ITEM_WIDTH = 84;

interface StackHeaderProps {
  readonly title: string;
  readonly subtitle?: string;
  readonly action?: ReactNode;
}

/** Fills the native navigation bar of the current stack screen. */
export function StackHeader({
  title,
  subtitle,
  action,
}: StackHeaderProps): ReactNode {
  const navigation = useNavigation<NativeStackNavigationProp<ParamListBase>>();
  const { width } = useWindowDimensions();
  const { isNarrow } = useLayout();
  const itemWidth = action && !isNarrow ? TEXT_ITEM_WIDTH : ICON_ITEM_WIDTH;
  const maxWidth = width - 2 * itemWidth;

  useLayoutEffect(() => {
    navigation.setOptions({
      title,
      headerTitle: () => (
        <MaxFontScaleContext value={BAR_MAX_FONT_SCALE}>
          <View style={{ maxWidth }}>
            <Text
              role="heading"
              variant="section"
              align="center"
              numberOfLines={1}
            >
              {title}
            </Text>
            {subtitle ? (
              <Text
                variant="caption"
                color="textSecondary"
                align="center"
                numberOfLines={1}
                ellipsizeMode="middle"
              >
                {subtitle}
              </Text>
            ) : null}
          </View>
        </MaxFontScaleContext>
      ),
      headerRight: action
        ? () => (
            <MaxFontScaleContext value={BAR_MAX_FONT_SCALE}>
              <View style={styles.action}>{action}</View>
            </MaxFontScaleContext>
          )
        : undefined,
    });
  }, [action, maxWidth, navigation, subtitle, title]);

  return null;
}

const styles = StyleSheet.create({
  action: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: spacing.xs,
  },
});
