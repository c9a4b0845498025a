import {
  createContext,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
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

type SetToast = Dispatch<SetStateAction<Toast | null>>;

export const CurrentToastContext = createContext<Toast | null>(null);
const SetToastContext = createContext<SetToast | null>(null);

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
    <SetToastContext value={setToast}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </SetToastContext>
  );
}

function useSetToast(): SetToast {
  const setToast = use(SetToastContext);
  if (setToast === null) {
    throw new Error("toast hooks must be called inside ToastProvider");
  }
  return setToast;
}

/** Returns a function that replaces the current toast. Null dismisses it. */
export function useShowToast(): (toast: Toast | null) => void {
  return useSetToast();
}

/** Returns a function that dismisses the current toast if it offers Undo. */
export function useDismissUndo(): () => void {
  const setToast = useSetToast();
  return () => setToast((toast) => (toast?.onUndo ? null : toast));
}
