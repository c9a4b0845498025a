import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  use,
  useEffect,
  useState,
} from "react";

import { useAnnouncement } from "./use-announcement";
import type { PressHandler } from "./use-async-press";

const MESSAGE_DURATION_MS = 5_000;
const UNDO_DURATION_MS = 10_000;

interface Toast {
  readonly message: string;
  readonly onUndo?: PressHandler;
}

/** Replaces the current toast. Null dismisses it. */
type ShowToast = (toast: Toast | null) => void;

export const CurrentToastContext = createContext<Toast | null>(null);
const ShowToastContext = createContext<ShowToast | null>(null);

/** Holds the toast across navigation. The focused `Screen` draws it. */
export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const [toast, setToast] = useState<Toast | null>(null);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (toast === null) return;
    const durationMs = toast.onUndo ? UNDO_DURATION_MS : MESSAGE_DURATION_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext value={setToast}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ShowToastContext>
  );
}

export function useShowToast(): ShowToast {
  const showToast = use(ShowToastContext);
  if (showToast === null) {
    throw new Error("useShowToast must be called inside ToastProvider");
  }
  return showToast;
}
