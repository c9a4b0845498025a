import type { SyncApi } from "../api/sync-api";
import type { ImageFiles } from "../images/image-files";
import type { WriteQueue } from "../queue/write-queue";
import type { RecordStore } from "../records/record-store";
import type { Clock } from "../services/device-services";
import type { FileStorage } from "../services/storage-services";
import type { SyncCheckpoint } from "./sync-checkpoint";

/** What the steps of the sync loop work on. */
export interface SyncContext {
  readonly api: SyncApi;
  readonly queue: WriteQueue;
  readonly records: RecordStore;
  readonly checkpoint: SyncCheckpoint;
  readonly imageFiles: ImageFiles;
  readonly fileStorage: FileStorage;
  readonly clock: Clock;
}
