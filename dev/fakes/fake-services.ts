import type { ApiTransport } from "../../src/core/services/network-services";
import type { Services } from "../../src/core/services/services";
import {
  injectFaults,
  type FaultControls,
} from "../fake-server/transport/fault-injector";
import {
  createFakeAppLifecycle,
  type FakeAppLifecycle,
} from "./fake-app-lifecycle";
import { createFakeClock, type FakeClock } from "./fake-clock";
import {
  createFakeDeviceAuthenticator,
  type FakeDeviceAuthenticator,
} from "./fake-device-authenticator";
import {
  createFakeDeviceLocale,
  type FakeDeviceLocale,
} from "./fake-device-locale";
import {
  createFakeFileStorage,
  type FakeFileStorage,
} from "./fake-file-storage";
import {
  createFakeImagePicker,
  type FakeImagePicker,
} from "./fake-image-picker";
import {
  createFakeImageResizer,
  type FakeImageResizer,
} from "./fake-image-resizer";
import {
  createFakeKeyValueStorage,
  type FakeKeyValueStorage,
} from "./fake-key-value-storage";
import {
  createFakeMailComposer,
  type FakeMailComposer,
} from "./fake-mail-composer";
import {
  createFakeNetworkStatus,
  type FakeNetworkStatus,
} from "./fake-network-status";
import {
  createFakePdfGenerator,
  type FakePdfGenerator,
} from "./fake-pdf-generator";
import {
  createFakePermissions,
  type FakePermissions,
} from "./fake-permissions";
import { createFakeShareSheet, type FakeShareSheet } from "./fake-share-sheet";
import {
  createFakeTokenStorage,
  type FakeTokenStorage,
} from "./fake-token-storage";

/** Omits `DatePicker`, which needs React Native, so that plain Node can load this module. */
export interface FakeServices extends Omit<Services, "DatePicker"> {
  /** Its faults affect this device alone. */
  readonly apiTransport: ApiTransport & FaultControls;
  readonly networkStatus: FakeNetworkStatus;
  readonly keyValueStorage: FakeKeyValueStorage;
  readonly tokenStorage: FakeTokenStorage;
  readonly fileStorage: FakeFileStorage;
  readonly permissions: FakePermissions;
  readonly imagePicker: FakeImagePicker;
  readonly imageResizer: FakeImageResizer;
  readonly pdfGenerator: FakePdfGenerator;
  readonly mailComposer: FakeMailComposer;
  readonly shareSheet: FakeShareSheet;
  readonly clock: FakeClock;
  readonly appLifecycle: FakeAppLifecycle;
  readonly deviceLocale: FakeDeviceLocale;
  readonly deviceAuthenticator: FakeDeviceAuthenticator;
}

interface FakeServicesOptions {
  readonly server: { createTransport(): ApiTransport };
}

/** Creates one device. Passing the result to a second app instance simulates a restart. */
export function createFakeServices({
  server,
}: FakeServicesOptions): FakeServices {
  const networkStatus = createFakeNetworkStatus();
  const connection = injectFaults(server.createTransport());
  networkStatus.subscribe((isOnline) =>
    connection.setFault(isOnline ? null : { type: "network-error" }),
  );
  const apiTransport = injectFaults(connection);
  const fileStorage = createFakeFileStorage(apiTransport);
  const imagePicker = createFakeImagePicker();

  return {
    apiTransport,
    networkStatus,
    keyValueStorage: createFakeKeyValueStorage(),
    tokenStorage: createFakeTokenStorage(),
    fileStorage,
    permissions: createFakePermissions(),
    imagePicker,
    imageResizer: createFakeImageResizer(fileStorage, imagePicker),
    pdfGenerator: createFakePdfGenerator(fileStorage),
    mailComposer: createFakeMailComposer(fileStorage),
    shareSheet: createFakeShareSheet(fileStorage),
    clock: createFakeClock(),
    appLifecycle: createFakeAppLifecycle(),
    deviceLocale: createFakeDeviceLocale(),
    deviceAuthenticator: createFakeDeviceAuthenticator(),
  };
}
