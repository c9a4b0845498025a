import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import Settings from "lucide-react-native/icons/settings";
import Users from "lucide-react-native/icons/users";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "../components/icon";
import { TabList } from "../components/tab-list";
import { Text } from "../components/text";
import { Touchable } from "../components/touchable";
import { useContentPadding } from "../components/use-content-padding";
import { createThemedStyles } from "../theme/create-themed-styles";
import { BAR_MAX_FONT_SCALE, radii, sizes, spacing } from "../theme/tokens";

const TABS = [
  { name: "Patients", icon: Users },
  { name: "Activity", icon: CalendarDays },
  { name: "Settings", icon: Settings },
] as const;

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { paddingHorizontal } = useContentPadding();

  function selectTab(name: string): void {
    // useScrollToTop listens for this event.
    navigation.emit({
      type: "tabPress",
      target: state.routes.find((route) => route.name === name)?.key,
      canPreventDefault: true,
    });
    navigation.navigate(name);
  }

  return (
    <TabList
      style={[
        styles.bar,
        {
          paddingHorizontal,
          paddingBottom: Math.max(insets.bottom, spacing.sm),
        },
      ]}
    >
      {TABS.map(({ name, icon }) => {
        const isSelected = state.routeNames[state.index] === name;
        const color = isSelected ? "primary" : "textSecondary";
        const label = t(`tabs.${name}`);
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={() => selectTab(name)}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && styles.selected]}>
              <Icon icon={icon} color={color} size={sizes.iconLarge} />
            </View>
            <Text
              variant="label"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </TabList>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: "row",
    borderTopWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: "center", gap: 2, paddingTop: spacing.sm },
  indicator: {
    paddingHorizontal: 18,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.primaryTint },
}));
