import { useColorScheme } from "react-native";

import { type Colors, darkColors, lightColors } from "./colors";

interface Theme {
  readonly isDark: boolean;
  readonly colors: Colors;
}

const LIGHT_THEME: Theme = { isDark: false, colors: lightColors };
const DARK_THEME: Theme = { isDark: true, colors: darkColors };

export function useTheme(): Theme {
  return useColorScheme() === "dark" ? DARK_THEME : LIGHT_THEME;
}
