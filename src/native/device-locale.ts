import { getLocales } from "react-native-localize";

import type { DeviceLocale } from "../core/services/device-services";

export function createDeviceLocale(): DeviceLocale {
  return {
    getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
  };
}
