import type { TokenStorage } from "../../src/core/services/storage-services";

export interface FakeTokenStorage extends TokenStorage {
  /** Makes every call reject, as a locked keychain does. */
  setFailing(isFailing: boolean): void;
}

export function createFakeTokenStorage(): FakeTokenStorage {
  let storedToken: string | null = null;
  let isUnavailable = false;

  function assertAvailable(): void {
    if (isUnavailable) throw new Error("secure store is unavailable");
  }

  return {
    async readToken() {
      assertAvailable();
      return storedToken;
    },
    async writeToken(token) {
      assertAvailable();
      storedToken = token;
    },
    async clearToken() {
      assertAvailable();
      storedToken = null;
    },
    setFailing(isFailing) {
      isUnavailable = isFailing;
    },
  };
}
