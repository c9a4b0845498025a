import { createAsyncStorage } from "@react-native-async-storage/async-storage";
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from "react-native-keychain";

import type { TokenStorage } from "../core/services/storage-services";

const TOKEN_SERVICE = "com.aplomb.app.token";
const INSTALLATION_MARKER_KEY = "hasWrittenToken";

async function clearToken(): Promise<void> {
  await resetGenericPassword({ service: TOKEN_SERVICE });
}

export function createTokenStorage(): TokenStorage {
  // An iOS keychain item survives an uninstall. This database does not, so a
  // token without the marker belongs to an earlier installation.
  const installation = createAsyncStorage("installation");

  return {
    clearToken,

    async readToken() {
      if ((await installation.getItem(INSTALLATION_MARKER_KEY)) === null) {
        await clearToken();
        return null;
      }
      const credentials = await getGenericPassword({ service: TOKEN_SERVICE });
      return credentials === false ? null : credentials.password;
    },

    async writeToken(token) {
      await setGenericPassword("token", token, {
        service: TOKEN_SERVICE,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      await installation.setItem(INSTALLATION_MARKER_KEY, "true");
    },
  };
}
