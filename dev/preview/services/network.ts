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
      function reportStatus(): void {
        listener(navigator.onLine && !hasCondition("offline"));
      }
      reportStatus();
      window.addEventListener("online", reportStatus);
      window.addEventListener("offline", reportStatus);
      const unsubscribe = subscribeToCondition("offline", reportStatus);
      return () => {
        window.removeEventListener("online", reportStatus);
        window.removeEventListener("offline", reportStatus);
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
