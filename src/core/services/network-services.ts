import type { AxiosAdapter } from "axios";

export type Unsubscribe = () => void;

export interface SocketListeners {
  onOpen(): void;
  onMessage(message: string): void;
  /** Called once, after a failed connection too. */
  onClose(code: number): void;
}

export interface Socket {
  sendMessage(message: string): void;
  close(): void;
}

export interface ApiTransport {
  /** An absolute `http(s)://` address without a trailing slash. */
  readonly baseUrl: string;
  readonly httpAdapter: AxiosAdapter;
  openSocket(url: string, listeners: SocketListeners): Socket;
}

export interface NetworkStatus {
  /** Reports the current state and each change. An unknown state counts as online. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}
