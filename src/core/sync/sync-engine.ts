import type { StoreApi } from "zustand/vanilla";

import { addAdaptiveTimeout } from "../api/adaptive-timeout";
import { createAuthorizedSender, type TokenSource } from "../api/http-client";
import { createSyncApi } from "../api/sync-api";
import type { AppLifecycle } from "../services/device-services";
import type {
  ApiTransport,
  NetworkStatus,
  Unsubscribe,
} from "../services/network-services";
import {
  createConnectionMonitor,
  type ConnectionState,
} from "./connection-monitor";
import { createImageUploader } from "./image-uploader";
import { createLiveUpdates } from "./live-updates";
import { createRetryTimer } from "./retry-timer";
import type { SyncContext } from "./sync-context";
import { syncRecords } from "./sync-records";
import { createTaskRunner } from "./task-runner";

/** Decides when to sync. */
export interface SyncEngine {
  readonly connectionStore: StoreApi<ConnectionState>;
  readonly failedUploadIdsStore: StoreApi<readonly string[]>;
  start(): void;
  /** Ends every request, timer and socket. */
  stop(): void;
  /** Syncs without waiting for the backoff. Resolves when the attempt ends, also in failure. */
  syncNow(): Promise<void>;
  /** Resolves when no sync or upload is running. Scheduled retries do not count. */
  waitUntilIdle(): Promise<void>;
}

interface SyncEngineOptions extends Omit<SyncContext, "api"> {
  readonly apiTransport: ApiTransport;
  readonly networkStatus: NetworkStatus;
  readonly appLifecycle: AppLifecycle;
  readonly tokenSource: TokenSource;
  readonly deviceId: string;
}

export function createSyncEngine(options: SyncEngineOptions): SyncEngine {
  const { apiTransport, tokenSource, queue, checkpoint } = options;
  const monitor = createConnectionMonitor();
  const sendRequest = addAdaptiveTimeout(
    createAuthorizedSender(apiTransport, tokenSource),
    options.clock,
  );
  let abortController = new AbortController();
  let subscriptions: Unsubscribe[] = [];
  let isStarted = false;
  let isForeground = true;

  const api = createSyncApi({
    sendRequest: (config) =>
      sendRequest({ ...config, signal: abortController.signal }),
    deviceId: options.deviceId,
    getLastWriteAt: () => checkpoint.store.getState().lastWriteAt,
  });
  const context: SyncContext = { ...options, api: monitor.watchRequests(api) };
  const runner = createTaskRunner(runSync);
  const retryTimer = createRetryTimer(runner.requestRun);
  const uploader = createImageUploader(context, { canConnect, requestSync });
  const liveUpdates = createLiveUpdates({
    transport: apiTransport,
    tokenSource,
    onConnected() {
      if (retryTimer.isScheduled()) runner.requestRun();
    },
    onLastWrite(lastWriteAt) {
      if (lastWriteAt !== checkpoint.store.getState().lastWriteAt)
        requestSync();
    },
  });

  function canConnect(): boolean {
    return isStarted && monitor.store.getState().isOnline;
  }

  async function runSync(): Promise<void> {
    if (!canConnect()) return;
    monitor.store.setState({ isSyncing: true });
    try {
      await syncRecords(context);
      retryTimer.resetBackoff();
      uploader.requestRun();
    } catch {
      // Nothing is dropped after a failure: the banner shows and the sync is repeated.
      monitor.store.setState({ hasFailed: isStarted, isSlow: false });
      if (canConnect()) retryTimer.scheduleRetry();
    }
    monitor.store.setState({ isSyncing: false });
  }

  /** During a backoff the scheduled retry does the work, so typing does not flood a failing server. */
  function requestSync(): void {
    if (!retryTimer.isScheduled()) runner.requestRun();
  }

  function restartConnections(): void {
    retryTimer.resetBackoff();
    uploader.resetBackoff();
    runner.requestRun();
    if (canConnect() && isForeground) liveUpdates.connect();
    else liveUpdates.disconnect();
  }

  async function waitUntilIdle(): Promise<void> {
    const activeRun = runner.getActiveRun() ?? uploader.getActiveRun();
    if (activeRun !== null) await activeRun.then(waitUntilIdle);
  }

  return {
    connectionStore: monitor.store,
    failedUploadIdsStore: uploader.failedIdsStore,
    start() {
      if (isStarted) return;
      abortController = new AbortController();
      isForeground = true;
      subscriptions = [
        options.networkStatus.subscribe((isOnline) => {
          monitor.store.setState({ isOnline });
          restartConnections();
        }),
        options.appLifecycle.subscribe((state) => {
          isForeground = state === "foreground";
          restartConnections();
        }),
        queue.store.subscribe((state, previous) => {
          const hasGrown =
            state.writes.length > previous.writes.length ||
            state.uploads.length > previous.uploads.length;
          if (hasGrown) requestSync();
        }),
      ];
      isStarted = true;
      restartConnections();
    },
    stop() {
      isStarted = false;
      for (const unsubscribe of subscriptions.splice(0)) unsubscribe();
      abortController.abort();
      monitor.stopWatching();
      restartConnections();
    },
    syncNow() {
      restartConnections();
      return waitUntilIdle();
    },
    waitUntilIdle,
  };
}
