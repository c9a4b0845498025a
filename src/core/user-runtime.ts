import { createStore, type StoreApi } from "zustand/vanilla";

import { createDownloadApi, type ApiLanguage } from "./api/download-api";
import type { User } from "./api/generated/types.gen";
import type { TokenSource } from "./api/http-client";
import { downloadExport, type ExportResult } from "./auth/download-export";
import { createImageActions, type ImageActions } from "./images/image-actions";
import { createImageFiles, type ImageFiles } from "./images/image-files";
import {
  createPreferenceStore,
  type PreferenceStore,
} from "./preferences/preference-store";
import { createWriteQueue, type WriteQueue } from "./queue/write-queue";
import { createPendingSaves, type PendingSaves } from "./records/pending-saves";
import {
  createRecordActions,
  type RecordActions,
} from "./records/record-actions";
import { createRecordStore, type RecordStore } from "./records/record-store";
import { createRecordWriter } from "./records/record-writer";
import {
  createReviewActions,
  type ReviewActions,
} from "./review/review-actions";
import type { Services } from "./services/services";
import type { ValueStorage } from "./storage/value-storage";
import {
  createSyncCheckpoint,
  type SyncCheckpoint,
} from "./sync/sync-checkpoint";
import { createSyncEngine, type SyncEngine } from "./sync/sync-engine";

export type RuntimeServices = Pick<
  Services,
  | "apiTransport"
  | "networkStatus"
  | "keyValueStorage"
  | "tokenStorage"
  | "fileStorage"
  | "imageResizer"
  | "clock"
  | "appLifecycle"
>;

export type LoadState =
  | { readonly status: "loading" }
  | { readonly status: "failed"; retry(): void }
  | { readonly status: "ready" };

/** The stores, actions and sync engine of one user. */
export interface UserRuntime {
  readonly user: User;
  readonly loadStore: StoreApi<LoadState>;
  readonly queue: WriteQueue;
  readonly records: RecordStore;
  readonly checkpoint: SyncCheckpoint;
  readonly preferences: PreferenceStore;
  readonly pendingSaves: PendingSaves;
  readonly imageFiles: ImageFiles;
  readonly sync: SyncEngine;
  readonly recordActions: RecordActions;
  readonly reviewActions: ReviewActions;
  readonly imageActions: ImageActions;
  /** The export holds only what has synced. */
  downloadExport(language: ApiLanguage): Promise<ExportResult>;
  /** Loads the stored state, then starts syncing. A failure shows in `loadStore`. */
  start(): Promise<void>;
  /** Saves the text being typed and stops syncing. */
  stop(): void;
  /** Stops for good. No storage write happens after the promise resolves. */
  close(): Promise<void>;
}

interface UserRuntimeOptions {
  readonly services: RuntimeServices;
  readonly user: User;
  readonly storage: ValueStorage;
  readonly tokenSource: TokenSource;
  readonly deviceId: string;
}

export function createUserRuntime({
  services,
  user,
  storage,
  tokenSource,
  deviceId,
}: UserRuntimeOptions): UserRuntime {
  const { apiTransport, fileStorage, clock } = services;
  const loadStore = createStore<LoadState>(() => ({ status: "loading" }));
  const queue = createWriteQueue(storage);
  const records = createRecordStore(storage, queue);
  const checkpoint = createSyncCheckpoint(storage);
  const preferences = createPreferenceStore(storage);
  const pendingSaves = createPendingSaves();
  const downloadApi = createDownloadApi(
    apiTransport.baseUrl,
    fileStorage,
    tokenSource,
  );
  const dependencies = {
    ...services,
    queue,
    records,
    checkpoint,
    pendingSaves,
  };

  const imageFiles = createImageFiles({
    ...dependencies,
    userId: user.id,
    downloadApi,
  });
  const sync = createSyncEngine({
    ...dependencies,
    imageFiles,
    tokenSource,
    deviceId,
  });
  const writer = createRecordWriter({
    ...dependencies,
    getCursor: () => checkpoint.store.getState().cursor,
  });
  const recordActions = createRecordActions({
    ...dependencies,
    writer,
    onRecordsDeleted,
  });
  const { saveRecords } = recordActions;
  let isStarted = false;
  let activeLoad: Promise<void> | null = null;

  function onRecordsDeleted(patientId: string): Promise<void> {
    // The deletion itself is saved, and sending it repeats the cleanup.
    return imageFiles.deleteUnusedFiles(patientId).catch(() => undefined);
  }

  async function loadStores(): Promise<void> {
    try {
      await preferences.loadState();
      await checkpoint.loadState();
      await records.loadIndex();
      loadStore.setState({ status: "ready" }, true);
    } catch {
      // Shown with a Retry button.
      activeLoad = null;
      loadStore.setState({ status: "failed", retry: retryLoad }, true);
    }
  }

  function retryLoad(): void {
    if (loadStore.getState().status !== "failed") return;
    loadStore.setState({ status: "loading" }, true);
    void start();
  }

  async function start(): Promise<void> {
    isStarted = true;
    activeLoad ??= loadStores();
    await activeLoad;
    if (isStarted && loadStore.getState().status === "ready") sync.start();
  }

  function stop(): void {
    isStarted = false;
    sync.stop();
    pendingSaves.flushSaves();
  }

  return {
    user,
    loadStore,
    queue,
    records,
    checkpoint,
    preferences,
    pendingSaves,
    imageFiles,
    sync,
    recordActions,
    reviewActions: createReviewActions({
      ...dependencies,
      saveRecords,
      imageFiles,
    }),
    imageActions: createImageActions({
      ...dependencies,
      imageFiles,
      writer,
      saveRecords,
    }),
    downloadExport: (language) =>
      downloadExport({ downloadApi, clock, userId: user.id }, language),
    start,
    stop,
    async close() {
      stop();
      imageFiles.close();
      await queue.saveState();
      await storage.close();
    },
  };
}
