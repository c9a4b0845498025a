import { zChangeSet } from "../api/generated/zod.gen";
import type { TokenSource } from "../api/http-client";
import type { ApiTransport, Socket } from "../services/network-services";
import { createRetryTimer } from "./retry-timer";

const HEARTBEAT_INTERVAL_MS = 25_000;
const RESPONSE_TIMEOUT_MS = 15_000;
const UNAUTHORIZED_CLOSE_CODE = 4401;

const zLiveMessage = zChangeSet.pick({ lastWriteAt: true });

interface LiveUpdates {
  /** Keeps a socket open, reconnecting as needed, until `disconnect`. */
  connect(): void;
  disconnect(): void;
}

interface LiveUpdatesOptions {
  readonly transport: ApiTransport;
  readonly tokenSource: TokenSource;
  onConnected(): void;
  onLastWrite(lastWriteAt: string | null): void;
}

function parseMessage(message: string): { lastWriteAt: string | null } | null {
  try {
    return zLiveMessage.parse(JSON.parse(message));
  } catch {
    // Treated as no answer: the response timeout replaces the socket.
    return null;
  }
}

export function createLiveUpdates({
  transport,
  tokenSource,
  onConnected,
  onLastWrite,
}: LiveUpdatesOptions): LiveUpdates {
  const url = `${transport.baseUrl.replace(/^http/, "ws")}/sync/live`;
  const retryTimer = createRetryTimer(openSocket);
  let activeSocket: Socket | null = null;
  let heartbeatTimer: ReturnType<typeof setTimeout> | undefined;

  function setHeartbeatTimer(callback: () => void, delayMs: number): void {
    clearTimeout(heartbeatTimer);
    heartbeatTimer = setTimeout(callback, delayMs);
  }

  function closeSocket(): void {
    const socket = activeSocket;
    activeSocket = null;
    clearTimeout(heartbeatTimer);
    socket?.close();
  }

  function replaceSocket(): void {
    closeSocket();
    retryTimer.scheduleRetry();
  }

  /** A phone's socket can die without closing, so each message must be answered in time. */
  function sendMessage(message: object): void {
    setHeartbeatTimer(replaceSocket, RESPONSE_TIMEOUT_MS);
    activeSocket?.sendMessage(JSON.stringify(message));
  }

  function openSocket(): void {
    if (activeSocket !== null) return;
    const token = tokenSource.getToken();
    let hasAnswered = false;
    setHeartbeatTimer(replaceSocket, RESPONSE_TIMEOUT_MS);
    const socket = transport.openSocket(url, {
      onOpen() {
        if (socket === activeSocket) sendMessage({ token });
      },
      onMessage(text) {
        const message = parseMessage(text);
        if (socket !== activeSocket || message === null) return;
        retryTimer.resetBackoff();
        setHeartbeatTimer(
          () => sendMessage({ type: "ping" }),
          HEARTBEAT_INTERVAL_MS,
        );
        if (!hasAnswered) onConnected();
        hasAnswered = true;
        onLastWrite(message.lastWriteAt);
      },
      onClose(code) {
        if (socket !== activeSocket) return;
        replaceSocket();
        if (code === UNAUTHORIZED_CLOSE_CODE)
          tokenSource.reportRejectedToken(token);
      },
    });
    activeSocket = socket;
  }

  return {
    connect() {
      retryTimer.resetBackoff();
      openSocket();
    },
    disconnect() {
      retryTimer.resetBackoff();
      closeSocket();
    },
  };
}
