import { NativeModules, Platform } from "react-native";

// The native module of react-native-share. The library's JavaScript runs unmocked.
export const shareModule = {
  getConstants: () => ({}),
  isBase64File: async () => false,
  isPackageInstalled: jest.fn(),
  open: jest.fn(),
  shareSingle: jest.fn(),
};

export function resetShareModule() {
  shareModule.isPackageInstalled.mockReset().mockResolvedValue(true);
  shareModule.open.mockReset().mockResolvedValue({ success: true });
  shareModule.shareSingle.mockReset().mockImplementation(async (options) => {
    if (Platform.OS === "android") return { success: true };
    return options.message === undefined ? new Promise(() => {}) : [true, ""];
  });
}

export function loadShareLibrary() {
  NativeModules.RNShare = shareModule;
  return jest.requireActual("react-native-share");
}
