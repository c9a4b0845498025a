import type {
  AppLifecycle,
  Clock,
  DatePickerComponent,
  DeviceAuthenticator,
  DeviceLocale,
} from "./device-services";
import type {
  MailComposer,
  PdfGenerator,
  ShareSheet,
} from "./document-services";
import type { ImagePicker, ImageResizer, Permissions } from "./media-services";
import type { ApiTransport, NetworkStatus } from "./network-services";
import type {
  FileStorage,
  KeyValueStorage,
  TokenStorage,
} from "./storage-services";

/** Everything that the app needs from the device. The entry point passes it to `App`. */
export interface Services {
  readonly apiTransport: ApiTransport;
  readonly networkStatus: NetworkStatus;
  readonly keyValueStorage: KeyValueStorage;
  readonly tokenStorage: TokenStorage;
  readonly fileStorage: FileStorage;
  readonly permissions: Permissions;
  readonly imagePicker: ImagePicker;
  readonly imageResizer: ImageResizer;
  readonly pdfGenerator: PdfGenerator;
  readonly mailComposer: MailComposer;
  readonly shareSheet: ShareSheet;
  readonly clock: Clock;
  readonly appLifecycle: AppLifecycle;
  readonly deviceLocale: DeviceLocale;
  readonly deviceAuthenticator: DeviceAuthenticator;
  readonly DatePicker: DatePickerComponent;
}
