import { useRef, useState } from "react";

/** When it returns a promise, the control ignores presses until that settles. */
export type PressHandler = () => unknown;

interface AsyncPress {
  readonly isPending: boolean;
  readonly handlePress: () => void;
}

export function useAsyncPress(onPress: PressHandler): AsyncPress {
  // The ref also blocks a second press that arrives before the next render.
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);

  function updatePending(nextIsPending: boolean): void {
    isPendingRef.current = nextIsPending;
    setIsPending(nextIsPending);
  }

  function handlePress(): void {
    if (isPendingRef.current) return;
    const result = onPress();
    if (result instanceof Promise) {
      updatePending(true);
      void result.finally(() => updatePending(false));
    }
  }

  return { isPending, handlePress };
}
