import type { TokenStorage } from "../../../src/core/services/storage-services";
import { STORAGE_NAMES } from "../storage-names";

export function createTokenStorage(): TokenStorage {
  const { tokenKey } = STORAGE_NAMES;
  return {
    readToken: async () => localStorage.getItem(tokenKey),
    writeToken: async (token) => localStorage.setItem(tokenKey, token),
    clearToken: async () => localStorage.removeItem(tokenKey),
  };
}
