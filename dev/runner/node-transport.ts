import axios from "axios";
import WebSocket from "ws";

import type { ApiTransport } from "../../src/core/services/network-services";

/** Connects the app's stores, running in Node, to the server at `baseUrl`. */
export function createNodeTransport(baseUrl: string): ApiTransport {
  const sendRequest = axios.getAdapter("http");
  return {
    baseUrl,
    // axios would otherwise send loopback requests to the host in HTTP_PROXY.
    httpAdapter: (config) => sendRequest({ ...config, proxy: false }),
    openSocket(url, listeners) {
      const socket = new WebSocket(url)
        .on("open", () => listeners.onOpen())
        .on("message", (data) => listeners.onMessage(data.toString()))
        .on("close", (code) => listeners.onClose(code))
        // `close` follows each `error`, which would throw without a listener.
        .on("error", () => undefined);
      return {
        sendMessage: (message) => socket.send(message),
        close: () => socket.close(),
      };
    },
  };
}
