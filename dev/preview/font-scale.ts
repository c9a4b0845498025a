import { Dimensions } from "react-native";

/**
 * Makes `fontScale`, which react-native-web fixes at 1, follow `--text-scale`
 * of page.css. Call it before the app subscribes to `Dimensions`.
 */
export function emulateFontScale(): void {
  Dimensions.addEventListener("change", (dimensions) => {
    const { style } = document.documentElement;
    const textScale = style.getPropertyValue("--text-scale") || "100%";
    dimensions.window.fontScale = parseFloat(textScale) / 100;
  });
}
