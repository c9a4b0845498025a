import { Platform } from "react-native";

export const PLATFORMS = ["ios", "android"] as const;

export function setPlatform(platform: "ios" | "android", apiLevel = 36) {
  Object.defineProperties(Platform, {
    OS: { configurable: true, value: platform },
    Version: {
      configurable: true,
      value: platform === "android" ? apiLevel : "26.0",
    },
  });
}

export function buildNativeError(code: string) {
  return Object.assign(new Error(code), { code });
}

export function flushPromises() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
