import axios from "axios";
import { Platform } from "react-native";

import type {
  ApiTransport,
  Socket,
  SocketListeners,
} from "../core/services/network-services";

const DEVELOPMENT_PORT = 8000;
// The Android emulator's alias for the loopback interface of its host.
const ANDROID_EMULATOR_HOST = "10.0.2.2";
const ABNORMAL_CLOSURE_CODE = 1006;

/** `apiUrl` is absent only in a debug build: metro.config.js requires it for a release. */
function resolveBaseUrl(apiUrl: string | undefined): string {
  if (apiUrl) return apiUrl.replace(/\/+$/, "");
  const host = Platform.OS === "android" ? ANDROID_EMULATOR_HOST : "localhost";
  return `http://${host}:${DEVELOPMENT_PORT}`;
}

function openSocket(url: string, listeners: SocketListeners): Socket {
  const webSocket = new WebSocket(url);
  let isCloseRequested = false;

  webSocket.onopen = () => {
    // Android ignores `close` on a socket that is still connecting.
    if (isCloseRequested) webSocket.close();
    else listeners.onOpen();
  };
  webSocket.onmessage = ({ data }) => {
    if (!isCloseRequested) listeners.onMessage(String(data));
  };
  webSocket.onclose = ({ code }) =>
    listeners.onClose(code ?? ABNORMAL_CLOSURE_CODE);

  return {
    sendMessage: (message) => webSocket.send(message),
    close() {
      isCloseRequested = true;
      webSocket.close();
    },
  };
}

export function createApiTransport(apiUrl: string | undefined): ApiTransport {
  return {
    baseUrl: resolveBaseUrl(apiUrl),
    httpAdapter: axios.getAdapter("xhr"),
    openSocket,
  };
}
