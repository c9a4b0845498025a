import { v4 as createUuid } from "uuid";

import type { AuthResponse, User } from "../api/generated/types.gen";
import type { TokenStorage } from "../services/storage-services";
import type { ValueStorage } from "../storage/value-storage";

const STORAGE_KEY = "installation";

interface Installation {
  readonly deviceId: string;
  /** The owner of the stored token, or of the token that expired. */
  readonly user: User | null;
  /** Set while a sign-out erases data, so that the next launch completes an interrupted one. */
  readonly erasingUserId: string | null;
}

/** The durable part of the auth state. Each method rejects on a storage error. */
export interface AuthStorage {
  getDeviceId(): string;
  readAuth(): Promise<{ user: User | null; token: string | null }>;
  writeAuth(auth: AuthResponse): Promise<void>;
  beginErasure(userId: string): Promise<void>;
  completeErasure(): Promise<void>;
}

interface AuthStorageOptions {
  readonly deviceStorage: ValueStorage;
  readonly tokenStorage: TokenStorage;
  eraseUserData(userId: string): Promise<void>;
}

export function createAuthStorage({
  deviceStorage,
  tokenStorage,
  eraseUserData,
}: AuthStorageOptions): AuthStorage {
  let installation: Installation = {
    deviceId: createUuid(),
    user: null,
    erasingUserId: null,
  };

  async function updateInstallation(
    changes: Partial<Installation>,
  ): Promise<void> {
    const updated = { ...installation, ...changes };
    await deviceStorage.writeValues(new Map([[STORAGE_KEY, updated]]));
    installation = updated;
  }

  async function completeErasure(): Promise<void> {
    if (installation.erasingUserId === null) return;
    await eraseUserData(installation.erasingUserId);
    await tokenStorage.clearToken();
    await updateInstallation({ erasingUserId: null });
  }

  return {
    getDeviceId: () => installation.deviceId,
    async readAuth() {
      const values = await deviceStorage.readValues<Installation>([
        STORAGE_KEY,
      ]);
      installation = values.get(STORAGE_KEY) ?? installation;
      await completeErasure();
      return { user: installation.user, token: await tokenStorage.readToken() };
    },
    // In this order, an interruption never pairs one user's records with another user's token.
    async writeAuth({ user, token }) {
      await tokenStorage.clearToken();
      await updateInstallation({ user });
      await tokenStorage.writeToken(token);
    },
    beginErasure: (userId) =>
      updateInstallation({ user: null, erasingUserId: userId }),
    completeErasure,
  };
}
