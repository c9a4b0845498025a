import type { ReactNode } from "react";
import { Platform, View, type ViewProps } from "react-native";

// iOS maps neither `tablist` nor `tab` to a trait. Android throws on `tabbar`.
const ROLE_PROPS = Platform.select<ViewProps>({
  ios: { accessibilityRole: "tabbar" },
  default: { role: "tablist" },
});

/** The parent of controls with the role `tab`. */
export function TabList(
  props: Pick<ViewProps, "style" | "children">,
): ReactNode {
  // View flattening would mount the tabs as siblings of this view.
  return <View collapsable={false} {...ROLE_PROPS} {...props} />;
}
