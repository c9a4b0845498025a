import type {
  Socket,
  SocketListeners,
} from "../../../src/core/services/network-services";
import { findAccountByToken } from "../accounts";
import { getLastWriteAt, type ServerState } from "../server-state";

const NORMAL_CLOSE_CODE = 1000;
const UNAUTHORIZED_CLOSE_CODE = 4401;

/** Jest's fake timers replace `queueMicrotask`, but not promises. */
export function scheduleMicrotask(callback: () => void): void {
  void Promise.resolve().then(callback);
}

function parseToken(message: string): string {
  try {
    return String(JSON.parse(message).token);
  } catch {
    // A malformed first message is refused like an invalid token.
    return "";
  }
}

export function openLiveSocket(
  state: ServerState,
  listeners: SocketListeners,
): Socket {
  let token: string | null = null;
  let userId: string | null = null;
  let isClosed = false;
  let isUpdateScheduled = false;

  function closeSocket(code: number): void {
    if (isClosed) return;
    isClosed = true;
    state.accountListeners.delete(handleAccountChange);
    scheduleMicrotask(() => listeners.onClose(code));
  }

  function sendUpdate(): void {
    isUpdateScheduled = false;
    if (isClosed) return;
    const account = findAccountByToken(state, token ?? "");
    if (!account) return closeSocket(UNAUTHORIZED_CLOSE_CODE);
    userId = account.user.id;
    const lastWriteAt = getLastWriteAt(account);
    listeners.onMessage(JSON.stringify({ lastWriteAt }));
  }

  /** The writes of one request produce one update, after that request has been applied. */
  function scheduleUpdate(): void {
    if (isUpdateScheduled) return;
    isUpdateScheduled = true;
    scheduleMicrotask(sendUpdate);
  }

  function handleAccountChange(changedUserId: string): void {
    if (changedUserId === userId) scheduleUpdate();
  }

  state.accountListeners.add(handleAccountChange);
  scheduleMicrotask(() => {
    if (!isClosed) listeners.onOpen();
  });

  return {
    sendMessage(message) {
      token ??= parseToken(message);
      scheduleUpdate();
    },
    close: () => closeSocket(NORMAL_CLOSE_CODE),
  };
}
