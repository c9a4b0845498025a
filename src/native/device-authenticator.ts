import { Platform } from "react-native";
import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  ERROR_CODE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
  type GetOptions,
  type Result,
} from "react-native-keychain";

import type {
  AuthenticationPrompt,
  AuthenticationResult,
  DeviceAuthenticator,
} from "../core/services/device-services";
import { hasErrorCode } from "./native-error";

// The item holds no secret. Reading it makes the system verify the device's owner.
const LOCK_SERVICE = "com.aplomb.app.lock";

const ANDROID_11_API_LEVEL = 30;

function getAccessControl(): ACCESS_CONTROL {
  // Android 9 and 10 reject a prompt that combines strong biometrics with the passcode.
  return Platform.OS === "android" && Platform.Version < ANDROID_11_API_LEVEL
    ? ACCESS_CONTROL.BIOMETRY_ANY
    : ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE;
}

function buildLockOptions(prompt: AuthenticationPrompt): GetOptions {
  return {
    service: LOCK_SERVICE,
    accessControl: getAccessControl(),
    authenticationPrompt: { title: prompt.title, cancel: prompt.cancelLabel },
  };
}

/** Without a screen lock, Android silently selects a cipher that needs no authentication. */
function isProtectedItem(item: Result | false): boolean {
  if (item === false) return false;
  return (
    Platform.OS === "ios" ||
    item.storage === STORAGE_TYPE.AES_GCM ||
    item.storage === STORAGE_TYPE.RSA
  );
}

async function getAccessResult(
  itemAccess: Promise<Result | false>,
): Promise<AuthenticationResult> {
  try {
    return isProtectedItem(await itemAccess) ? "authenticated" : "failed";
  } catch (error) {
    return hasErrorCode(error, ERROR_CODE.AUTH_CANCELED)
      ? "cancelled"
      : "failed";
  }
}

/**
 * Shows one prompt: iOS prompts on the read only, and Android accepts the
 * authentication of the write for five seconds.
 */
async function writeAndReadLockItem(
  prompt: AuthenticationPrompt,
): Promise<Result | false> {
  const options = buildLockOptions(prompt);
  await setGenericPassword("lock", "enabled", {
    ...options,
    accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
  });
  return getGenericPassword(options);
}

async function deleteLockItem(): Promise<void> {
  await resetGenericPassword({ service: LOCK_SERVICE });
}

export function createDeviceAuthenticator(): DeviceAuthenticator {
  return {
    disableAuthentication: deleteLockItem,

    authenticateOwner: (prompt) =>
      getAccessResult(getGenericPassword(buildLockOptions(prompt))),

    async enableAuthentication(prompt) {
      // Android would reuse the key of an earlier item, even an invalidated one.
      await deleteLockItem();
      const result = await getAccessResult(writeAndReadLockItem(prompt));
      if (result === "authenticated") return "enabled";
      await deleteLockItem();
      return result === "cancelled" ? "cancelled" : "unavailable";
    },
  };
}
