import type { StoreApi } from "zustand/vanilla";

import { createAuthApi } from "./api/auth-api";
import type { User } from "./api/generated/types.gen";
import { ApiError } from "./api/http-client";
import { createAuthActions, type AuthActions } from "./auth/auth-actions";
import { createAuthStorage } from "./auth/auth-storage";
import { createAuthStore, type AuthState } from "./auth/auth-store";
import { getUserImageDirectory } from "./images/image-locations";
import {
  createPreferenceStore,
  type PreferenceStore,
} from "./preferences/preference-store";
import type { Unsubscribe } from "./services/network-services";
import { deleteSharedFiles } from "./storage/shared-files";
import { createValueStorage, type ValueStorage } from "./storage/value-storage";
import {
  createUserRuntime,
  type RuntimeServices,
  type UserRuntime,
} from "./user-runtime";

/** The data layer of one app instance. */
export interface AppRuntime {
  readonly authStore: StoreApi<AuthState>;
  readonly authActions: AuthActions;
  readonly devicePreferences: PreferenceStore;
  /** Returns null unless a user is signed in. Changes together with `authStore`. */
  getUserRuntime(): UserRuntime | null;
  /** Resolves when the stored state has loaded or failed to. Syncing continues afterwards. */
  start(): Promise<void>;
  /** Ends every request, timer and socket. */
  stop(): void;
}

export function createAppRuntime(services: RuntimeServices): AppRuntime {
  const {
    apiTransport,
    keyValueStorage,
    tokenStorage,
    fileStorage,
    appLifecycle,
  } = services;
  const deviceStorage = createValueStorage(keyValueStorage, "device/");
  const devicePreferences = createPreferenceStore(deviceStorage);
  const authStorage = createAuthStorage({
    deviceStorage,
    tokenStorage,
    eraseUserData,
  });
  const auth = createAuthStore({
    authStorage,
    tokenStorage,
    loadDevicePreferences: devicePreferences.loadState,
  });
  /** Outlives an expired token, so that edits whose storage write failed survive it. */
  let latestUserRuntime: UserRuntime | null = null;
  /** Null while the runtime is stopped. */
  let lifecycleSubscription: Unsubscribe | null = null;

  function openUserStorage(userId: string): ValueStorage {
    return createValueStorage(keyValueStorage, `user/${userId}/`);
  }

  function getUserRuntime(): UserRuntime | null {
    return auth.store.getState().status === "signed-in"
      ? latestUserRuntime
      : null;
  }

  async function eraseUserData(userId: string): Promise<void> {
    await latestUserRuntime?.close();
    latestUserRuntime = null;
    await openUserStorage(userId).eraseValues();
    await fileStorage.deletePath(getUserImageDirectory(userId));
    await deleteSharedFiles(fileStorage);
  }

  function replaceUserRuntime(user: User): void {
    void latestUserRuntime?.close();
    latestUserRuntime = createUserRuntime({
      services,
      user,
      storage: openUserStorage(user.id),
      deviceId: authStorage.getDeviceId(),
      tokenSource: {
        // Unfinished work of one user must never use the next user's token.
        getToken() {
          if (getUserRuntime()?.user.id !== user.id) throw new ApiError(401);
          return auth.getToken();
        },
        reportRejectedToken: auth.reportRejectedToken,
      },
    });
  }

  auth.store.subscribe((state) => {
    if (state.status !== "signed-in") {
      latestUserRuntime?.stop();
      return;
    }
    if (latestUserRuntime?.user.id !== state.user.id)
      replaceUserRuntime(state.user);
    if (lifecycleSubscription === null) return;
    void latestUserRuntime?.start();
    // Reconnects an engine that is already running, after a password change.
    void latestUserRuntime?.sync.syncNow();
  });

  return {
    authStore: auth.store,
    authActions: createAuthActions(auth, createAuthApi(apiTransport, auth)),
    devicePreferences,
    getUserRuntime,
    async start() {
      lifecycleSubscription ??= appLifecycle.subscribe((state) => {
        if (state === "background")
          void getUserRuntime()?.recordActions.flushPendingSaves();
      });
      // A failed cleanup must not block the launch. The next launch repeats it.
      deleteSharedFiles(fileStorage).catch(() => undefined);
      await auth.loadAuth();
      if (lifecycleSubscription !== null) await getUserRuntime()?.start();
    },
    stop() {
      lifecycleSubscription?.();
      lifecycleSubscription = null;
      latestUserRuntime?.stop();
    },
  };
}
