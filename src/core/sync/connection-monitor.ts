import { createStore, type StoreApi } from "zustand/vanilla";

import type { SyncApi } from "../api/sync-api";

const SLOW_REQUEST_MS = 3_000;

export interface ConnectionState {
  readonly isOnline: boolean;
  readonly isSyncing: boolean;
  readonly hasFailed: boolean;
  readonly isSlow: boolean;
}

interface ConnectionMonitor {
  readonly store: StoreApi<ConnectionState>;
  /** Returns `api` with every request but an image upload watched for slowness. */
  watchRequests(api: SyncApi): SyncApi;
  stopWatching(): void;
}

export function isOfflineBannerVisible({
  isOnline,
  hasFailed,
  isSlow,
}: ConnectionState): boolean {
  return !isOnline || hasFailed || isSlow;
}

export function createConnectionMonitor(): ConnectionMonitor {
  const store = createStore<ConnectionState>(() => ({
    isOnline: true,
    isSyncing: false,
    hasFailed: false,
    isSlow: false,
  }));
  let slowTimer: ReturnType<typeof setTimeout> | undefined;

  function stopWatching(): void {
    clearTimeout(slowTimer);
  }

  async function watchRequest<Result>(
    request: Promise<Result>,
  ): Promise<Result> {
    slowTimer = setTimeout(
      () => store.setState({ isSlow: true }),
      SLOW_REQUEST_MS,
    );
    const result = await request.finally(stopWatching);
    store.setState({ hasFailed: false, isSlow: false });
    return result;
  }

  return {
    store,
    stopWatching,
    watchRequests: (api) => ({
      pullChanges: (since) => watchRequest(api.pullChanges(since)),
      sendWrite: (write) => watchRequest(api.sendWrite(write)),
      sendBatch: (writes) => watchRequest(api.sendBatch(writes)),
      uploadImage: api.uploadImage,
    }),
  };
}
