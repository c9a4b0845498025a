import { createStore, type StoreApi } from "zustand/vanilla";

import type { AuthResponse, User } from "../api/generated/types.gen";
import { ApiError, type TokenSource } from "../api/http-client";
import type { TokenStorage } from "../services/storage-services";
import { createTaskQueue, type TaskQueue } from "../storage/task-queue";
import type { AuthStorage } from "./auth-storage";

export type AuthState =
  | { readonly status: "loading" }
  /** The keychain or the storage could not be read. */
  | { readonly status: "failed"; retry(): void }
  /** `previousEmail` is set when the token expired and that user's records are still stored. */
  | { readonly status: "signed-out"; readonly previousEmail: string | null }
  | {
      readonly status: "signed-in";
      readonly user: User;
      /** False when the app opened with a stored token. */
      readonly hasEnteredPassword: boolean;
    };

export interface AuthStore extends TokenSource {
  readonly store: StoreApi<AuthState>;
  /**
   * Runs a change of the auth state after the previous one. A 401 for the
   * token that a password change revokes is thus handled after that change.
   */
  readonly enqueueTask: TaskQueue;
  loadAuth(): Promise<void>;
  saveAuth(auth: AuthResponse): Promise<void>;
  /** Signs out and keeps the user's records for their next sign-in. */
  discardToken(): Promise<void>;
  /** Signs out and erases the user's records and files, also after `discardToken`. */
  eraseUser(): Promise<void>;
}

interface AuthStoreOptions {
  readonly authStorage: AuthStorage;
  readonly tokenStorage: TokenStorage;
  loadDevicePreferences(): Promise<void>;
}

export function createAuthStore({
  authStorage,
  tokenStorage,
  loadDevicePreferences,
}: AuthStoreOptions): AuthStore {
  const store = createStore<AuthState>(() => ({ status: "loading" }));
  const enqueueTask = createTaskQueue();
  let currentToken: string | null = null;
  /** Outlives a discarded token, as the user's records do. */
  let currentUser: User | null = null;

  function setAuth(state: AuthState, token: string | null = null): void {
    currentToken = token;
    store.setState(state, true);
  }

  function showStorageFailure(): void {
    setAuth({ status: "failed", retry: () => void loadAuth() });
  }

  async function readStoredAuth(): Promise<void> {
    const { status } = store.getState();
    if (status === "signed-in" || status === "signed-out") return;
    if (status === "failed") setAuth({ status: "loading" });
    await loadDevicePreferences();
    const { user, token } = await authStorage.readAuth();
    currentUser = user;
    if (user !== null && token !== null) {
      setAuth({ status: "signed-in", user, hasEnteredPassword: false }, token);
    } else {
      setAuth({ status: "signed-out", previousEmail: user?.email ?? null });
    }
  }

  function loadAuth(): Promise<void> {
    return enqueueTask(() => readStoredAuth().catch(showStorageFailure));
  }

  async function discardToken(): Promise<void> {
    const state = store.getState();
    if (state.status !== "signed-in") return;
    setAuth({ status: "signed-out", previousEmail: state.user.email });
    // A token that stays stored meets the same 401 or app lock at the next launch.
    await tokenStorage.clearToken().catch(() => undefined);
  }

  return {
    store,
    enqueueTask,
    loadAuth,
    discardToken,
    getToken() {
      if (currentToken === null) throw new ApiError(401);
      return currentToken;
    },
    reportRejectedToken(token) {
      void enqueueTask(async () => {
        if (token === currentToken) await discardToken();
      });
    },
    async saveAuth(auth) {
      await authStorage.writeAuth(auth);
      currentUser = auth.user;
      setAuth(
        { status: "signed-in", user: auth.user, hasEnteredPassword: true },
        auth.token,
      );
    },
    async eraseUser() {
      if (currentUser === null) return;
      await authStorage.beginErasure(currentUser.id);
      currentUser = null;
      setAuth({ status: "signed-out", previousEmail: null });
      await authStorage.completeErasure().catch(showStorageFailure);
    },
  };
}
