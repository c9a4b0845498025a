import axios, { AxiosError } from "axios";

import type {
  ApiTransport,
  NetworkStatus,
} from "../../../src/core/services/network-services";
import { hasCondition, subscribeToCondition } from "../device-conditions";
import { PREVIEW_ROUTES } from "../routes";

export function createNetworkStatus(): NetworkStatus {
  return {
    subscribe(listener) {
      // `navigator.onLine` is false on a computer without a network, which still reaches the local API.
      let isBrowserOnline = true;
      function reportStatus(): void {
        listener(isBrowserOnline && !hasCondition("offline"));
      }
      function handleNetworkEvent(event: Event): void {
        isBrowserOnline = event.type === "online";
        reportStatus();
      }
      reportStatus();
      window.addEventListener("online", handleNetworkEvent);
      window.addEventListener("offline", handleNetworkEvent);
      const unsubscribe = subscribeToCondition("offline", reportStatus);
      return () => {
        window.removeEventListener("online", handleNetworkEvent);
        window.removeEventListener("offline", handleNetworkEvent);
        unsubscribe();
      };
    },
  };
}

export function createApiTransport(): ApiTransport {
  const sendRequest = axios.getAdapter("xhr");
  return {
    baseUrl: window.location.origin + PREVIEW_ROUTES.api,
    async httpAdapter(config) {
      if (hasCondition("offline")) {
        throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
      }
      return sendRequest(config);
    },
    openSocket(url, listeners) {
      const socket = new WebSocket(url);
      function closeIfOffline(isOffline: boolean): void {
        if (isOffline) socket.close();
      }
      const unsubscribe = subscribeToCondition("offline", closeIfOffline);
      socket.onopen = () => listeners.onOpen();
      socket.onmessage = (event) => listeners.onMessage(event.data);
      socket.onclose = (event) => {
        unsubscribe();
        listeners.onClose(event.code);
      };
      closeIfOffline(hasCondition("offline"));
      return {
        sendMessage: (message) => socket.send(message),
        close: () => socket.close(),
      };
    },
  };
}
