import { NativeModules, Platform } from "react-native";

import { buildNativeError } from "./platform";

// The native module of react-native-keychain. The library's JavaScript runs unmocked.

interface Options {
  service: string;
  accessible?: string;
  accessControl?: string;
  authenticationPrompt?: { title: string; cancel: string };
}

interface Item extends Options {
  password: string;
  storage: string;
  isProtected: boolean;
}

export const items = new Map<string, Item>();
export const device = { hasScreenLock: true };
export const showPrompt = jest.fn();

export function resetKeychain() {
  items.clear();
  showPrompt.mockReset();
  device.hasScreenLock = true;
}

function selectStorage({ accessControl }: Options, isProtected: boolean) {
  if (Platform.OS !== "android") {
    if (accessControl && !isProtected) {
      throw buildNativeError("E_PASSCODE_NOT_SET");
    }
    return "keychain";
  }
  if (!isProtected) return "KeystoreAESGCM_NoAuth";
  if (
    accessControl === "BiometryAnyOrDevicePasscode" &&
    [28, 29].includes(Platform.Version)
  ) {
    throw buildNativeError("E_INTERNAL_ERROR");
  }
  return "KeystoreAESGCM";
}

const keychainModule = {
  async setGenericPasswordForOptions(
    options: Options,
    _username: string,
    password: string,
  ) {
    const isProtected = Boolean(options.accessControl) && device.hasScreenLock;
    const storage = selectStorage(options, isProtected);
    items.set(options.service, { ...options, password, storage, isProtected });
    return { service: options.service, storage };
  },

  async getGenericPasswordForOptions(options: Options) {
    const item = items.get(options.service);
    if (item?.isProtected) await showPrompt(options.authenticationPrompt);
    return item ?? false;
  },

  async resetGenericPasswordForOptions({ service }: Options) {
    items.delete(service);
    return true;
  },
};

export function loadKeychainLibrary() {
  NativeModules.RNKeychainManager = keychainModule;
  return jest.requireActual("react-native-keychain");
}
