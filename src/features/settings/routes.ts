import type { StackRoute, TabRoute } from "../../navigation/route-definitions";
import { LanguageScreen } from "./screens/language-screen";
import { SettingsScreen } from "./screens/settings-screen";

export const settingsTab: TabRoute<"Settings"> = {
  name: "Settings",
  component: SettingsScreen,
};

export const settingsRoutes: readonly StackRoute[] = [
  { name: "Language", component: LanguageScreen },
];
