import type { DeviceLocale } from "../../src/core/services/device-services";

export interface FakeDeviceLocale extends DeviceLocale {
  setLanguageTags(languageTags: readonly string[]): void;
}

export function createFakeDeviceLocale(): FakeDeviceLocale {
  let currentTags: readonly string[] = ["en-GB"];

  return {
    getLanguageTags: () => currentTags,
    setLanguageTags(languageTags) {
      currentTags = languageTags;
    },
  };
}
