import { Platform } from "react-native";

import type { Services } from "../core/services/services";
import { AndroidDatePicker } from "./android-date-picker";
import { createApiTransport } from "./api-transport";
import { createAppLifecycle } from "./app-lifecycle";
import { createDeviceAuthenticator } from "./device-authenticator";
import { createDeviceLocale } from "./device-locale";
import { createFileStorage } from "./file-storage";
import { createImagePicker } from "./image-picker";
import { createImageResizer } from "./image-resizer";
import { IosDatePicker } from "./ios-date-picker";
import { createKeyValueStorage } from "./key-value-storage";
import { createMailComposer } from "./mail-composer";
import { createNetworkStatus } from "./network-status";
import { createPdfGenerator } from "./pdf-generator";
import { createPermissions } from "./permissions";
import { createShareSheet } from "./share-sheet";
import { deleteStaleTemporaryFiles } from "./temporary-files";
import { createTokenStorage } from "./token-storage";

// Babel replaces `process.env.API_URL` with its value at bundle time.
declare const process: { readonly env: { readonly API_URL?: string } };

/** Call once, at launch. */
export function createNativeServices(): Services {
  void deleteStaleTemporaryFiles();

  return {
    apiTransport: createApiTransport(process.env.API_URL),
    networkStatus: createNetworkStatus(),
    keyValueStorage: createKeyValueStorage(),
    tokenStorage: createTokenStorage(),
    fileStorage: createFileStorage(),
    permissions: createPermissions(),
    imagePicker: createImagePicker(),
    imageResizer: createImageResizer(),
    pdfGenerator: createPdfGenerator(),
    mailComposer: createMailComposer(),
    shareSheet: createShareSheet(),
    clock: { getCurrentTime: () => new Date() },
    appLifecycle: createAppLifecycle(),
    deviceLocale: createDeviceLocale(),
    deviceAuthenticator: createDeviceAuthenticator(),
    DatePicker: Platform.OS === "ios" ? IosDatePicker : AndroidDatePicker,
  };
}
