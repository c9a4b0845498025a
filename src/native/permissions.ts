import { Platform } from "react-native";
import {
  openSettings,
  PERMISSIONS,
  request,
  RESULTS,
  type Permission,
} from "react-native-permissions";

import type { ImageSource, Permissions } from "../core/services/media-services";

/** Returns null for the Android gallery, whose system picker needs no permission. */
function getPermission(source: ImageSource): Permission | null {
  if (Platform.OS === "android") {
    return source === "camera" ? PERMISSIONS.ANDROID.CAMERA : null;
  }
  return source === "camera"
    ? PERMISSIONS.IOS.CAMERA
    : PERMISSIONS.IOS.PHOTO_LIBRARY;
}

export function createPermissions(): Permissions {
  return {
    openSystemSettings: () => openSettings("application"),

    async requestAccess(source) {
      const permission = getPermission(source);
      if (permission === null) return "granted";
      const status = await request(permission);
      return status === RESULTS.GRANTED || status === RESULTS.LIMITED
        ? "granted"
        : "denied";
    },
  };
}
