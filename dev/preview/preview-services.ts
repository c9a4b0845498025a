import type { Services } from "../../src/core/services/services";
import { createAppLifecycle } from "./services/app-lifecycle";
import { createBlobStore } from "./services/blob-store";
import { DatePicker } from "./services/date-picker";
import { createDeviceAuthenticator } from "./services/device-authenticator";
import { createFileStorage } from "./services/file-storage";
import { createImagePicker } from "./services/image-picker";
import { createImageResizer } from "./services/image-resizer";
import { createKeyValueStorage } from "./services/key-value-storage";
import { createApiTransport, createNetworkStatus } from "./services/network";
import { createPdfGenerator } from "./services/pdf-generator";
import { createPermissions } from "./services/permissions";
import { createMailComposer, createShareSheet } from "./services/sharing";
import { createTokenStorage } from "./services/token-storage";

/** Implements the phone's services with browser APIs. */
export function createPreviewServices(): Services {
  const blobStore = createBlobStore();
  return {
    apiTransport: createApiTransport(),
    networkStatus: createNetworkStatus(),
    keyValueStorage: createKeyValueStorage(),
    tokenStorage: createTokenStorage(),
    fileStorage: createFileStorage(blobStore),
    permissions: createPermissions(),
    imagePicker: createImagePicker(),
    imageResizer: createImageResizer(blobStore),
    pdfGenerator: createPdfGenerator(blobStore),
    mailComposer: createMailComposer(blobStore),
    shareSheet: createShareSheet(blobStore),
    clock: { getCurrentTime: () => new Date() },
    appLifecycle: createAppLifecycle(),
    deviceLocale: { getLanguageTags: () => navigator.languages },
    deviceAuthenticator: createDeviceAuthenticator(),
    DatePicker,
  };
}
