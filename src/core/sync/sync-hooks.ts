import { useStore } from "zustand";

import { useOptionalUserRuntime, useUserRuntime } from "../runtime-context";
import {
  createConnectionMonitor,
  isOfflineBannerVisible,
} from "./connection-monitor";
import type { FirstSyncProgress } from "./sync-checkpoint";

const SIGNED_OUT_CONNECTION_STORE = createConnectionMonitor().store;

export interface SyncStatus {
  readonly isOnline: boolean;
  readonly isSyncing: boolean;
  /** Whether the latest attempt failed. */
  readonly hasFailed: boolean;
  readonly lastSyncedAt: string | null;
  readonly unsentEditCount: number;
  readonly unsentImageCount: number;
  /** Resolves when the attempt ends, also in failure. */
  syncNow(): Promise<void>;
}

/** False while signed out. */
export function useIsOfflineBannerVisible(): boolean {
  const store = useOptionalUserRuntime()?.sync.connectionStore;
  return useStore(store ?? SIGNED_OUT_CONNECTION_STORE, isOfflineBannerVisible);
}

/** Null once this device has received the whole account. Until then an empty index proves nothing. */
export function useFirstSyncProgress(): FirstSyncProgress | null {
  return useStore(
    useUserRuntime().checkpoint.store,
    (state) => state.firstSync,
  );
}

/** Unlike `useSyncStatus`, causes no re-render. */
export function useSyncNow(): SyncStatus["syncNow"] {
  return useUserRuntime().sync.syncNow;
}

export function useSyncStatus(): SyncStatus {
  const { sync, checkpoint, queue } = useUserRuntime();
  return {
    isOnline: useStore(sync.connectionStore, (state) => state.isOnline),
    isSyncing: useStore(sync.connectionStore, (state) => state.isSyncing),
    hasFailed: useStore(sync.connectionStore, (state) => state.hasFailed),
    lastSyncedAt: useStore(checkpoint.store, (state) => state.lastSyncedAt),
    unsentEditCount: useStore(queue.store, (state) => state.writes.length),
    unsentImageCount: useStore(queue.store, (state) => state.uploads.length),
    syncNow: sync.syncNow,
  };
}
