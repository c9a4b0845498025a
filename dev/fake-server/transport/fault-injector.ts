import type {
  AxiosAdapter,
  AxiosResponse,
  InternalAxiosRequestConfig,
} from "axios";

import type {
  ApiTransport,
  Socket,
  SocketListeners,
} from "../../../src/core/services/network-services";
import { createJsonResponse, type HttpRequest } from "../http";
import {
  convertToHttpRequest,
  createNetworkError,
  settleResponse,
} from "./axios-messages";
import { delayRequest } from "./delay-request";
import { isDisconnected, matchesRequest, type Fault } from "./faults";
import { scheduleMicrotask } from "./live-socket";

const ABNORMAL_CLOSE_CODE = 1006;
const SOCKET_REQUEST = { method: "GET", path: "/sync/live" };

export interface FaultControls {
  /** Every HTTP request so far, including those that a fault intercepted. */
  readonly requests: readonly HttpRequest[];
  /** Replaces the current fault. Null restores normal service. */
  setFault(fault: Fault | null): void;
}

/** Wraps any transport, so that the same faults apply to the fake server and to the real one. */
export function injectFaults(
  transport: ApiTransport,
): ApiTransport & FaultControls {
  const requests: HttpRequest[] = [];
  const socketDisconnectors = new Set<() => void>();
  const unansweredRequests: AbortController[] = [];
  let activeFault: Fault | null = null;
  let remainingRequestCount = 0;

  function consumeFault(request: HttpRequest): Fault | null {
    if (!activeFault || remainingRequestCount === 0) return null;
    if (!matchesRequest(activeFault, request)) return null;
    remainingRequestCount -= 1;
    return activeFault;
  }

  async function sendWithFault(
    config: InternalAxiosRequestConfig,
    fault: Fault | null,
  ): Promise<AxiosResponse> {
    switch (fault?.type) {
      case "network-error":
        throw createNetworkError(config);
      case "status": {
        const body = { detail: fault.detail ?? "injected fault" };
        return settleResponse(config, createJsonResponse(body, fault.status));
      }
      case "lost-response":
        await transport.httpAdapter({ ...config, validateStatus: null });
        throw createNetworkError(config);
      case "duplicate-request":
        await transport.httpAdapter({ ...config, validateStatus: null });
        break;
      case "delay":
        await delayRequest(config, fault.delayMs);
        break;
      case "no-response": {
        const controller = new AbortController();
        unansweredRequests.push(controller);
        await delayRequest(config, Infinity, controller.signal);
        break;
      }
      case undefined:
        break;
    }
    return transport.httpAdapter(config);
  }

  const httpAdapter: AxiosAdapter = async (config) => {
    const request = convertToHttpRequest(config);
    requests.push(request);
    const response = await sendWithFault(config, consumeFault(request));
    if (isDisconnected(activeFault, request)) throw createNetworkError(config);
    return response;
  };

  function openSocket(url: string, listeners: SocketListeners): Socket {
    let isConnected = !isDisconnected(activeFault, SOCKET_REQUEST);
    const socket = isConnected
      ? transport.openSocket(url, {
          onOpen: () => isConnected && listeners.onOpen(),
          onMessage: (message) => isConnected && listeners.onMessage(message),
          onClose: (code) => isConnected && reportClose(code),
        })
      : null;

    function reportClose(code: number): void {
      isConnected = false;
      socketDisconnectors.delete(disconnectSocket);
      scheduleMicrotask(() => listeners.onClose(code));
    }

    function disconnectSocket(): void {
      reportClose(ABNORMAL_CLOSE_CODE);
      socket?.close();
    }

    if (isConnected) socketDisconnectors.add(disconnectSocket);
    else disconnectSocket();
    return {
      sendMessage: (message) => isConnected && socket?.sendMessage(message),
      close: () => socket?.close(),
    };
  }

  function setFault(fault: Fault | null): void {
    activeFault = fault;
    remainingRequestCount = fault?.requestCount ?? Infinity;
    unansweredRequests.splice(0).forEach((controller) => controller.abort());
    if (isDisconnected(fault, SOCKET_REQUEST)) {
      socketDisconnectors.forEach((disconnectSocket) => disconnectSocket());
    }
  }

  const { baseUrl } = transport;
  return { baseUrl, httpAdapter, openSocket, requests, setFault };
}
