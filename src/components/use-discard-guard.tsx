import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from "@react-navigation/native";
import { type ReactNode, useRef, useState } from "react";

import { DiscardSheet } from "./discard-sheet";

interface DiscardGuard {
  /** Render this anywhere in the screen. */
  readonly discardSheet: ReactNode;
  /** Call this after a save or delete, before navigating away. */
  readonly allowExit: () => void;
}

/** Asks before any kind of back navigation discards unsaved changes. */
export function useDiscardGuard(hasChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const isExitAllowedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(hasChanges, ({ data }) => {
    if (isExitAllowedRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return {
    allowExit() {
      isExitAllowedRef.current = true;
    },
    discardSheet: blockedAction && (
      <DiscardSheet
        onConfirm={() => navigation.dispatch(blockedAction)}
        onCancel={() => setBlockedAction(null)}
      />
    ),
  };
}
