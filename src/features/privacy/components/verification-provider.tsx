import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  use,
  useEffect,
  useState,
} from "react";
import { type StoreApi, useStore } from "zustand";

import { useAppRuntime } from "../../../core/runtime-context";
import { useServices } from "../../../core/services/services-context";
import {
  createVerificationStore,
  type Verification,
} from "../store/verification-store";

const VerificationContext = createContext<StoreApi<Verification> | null>(null);

/** Belongs above the error boundary, so that remounting after an error unlocks nothing. */
export function VerificationProvider({
  children,
}: PropsWithChildren): ReactNode {
  const { clock, appLifecycle } = useServices();
  const { authStore } = useAppRuntime();
  const [store] = useState(() => createVerificationStore(clock));

  useEffect(
    () => appLifecycle.subscribe(store.getState().applyLifecycleState),
    [appLifecycle, store],
  );

  useEffect(
    () =>
      authStore.subscribe((auth, previousAuth) => {
        // A password change that completes behind the lock must not open it.
        if (previousAuth.status === "signed-in") return;
        if (auth.status === "signed-in" && auth.hasEnteredPassword) {
          store.getState().markVerified();
        }
      }),
    [authStore, store],
  );

  return <VerificationContext value={store}>{children}</VerificationContext>;
}

export function useVerification(): Verification {
  const store = use(VerificationContext);
  if (store === null) {
    throw new Error(
      "useVerification must be called inside VerificationProvider",
    );
  }
  return useStore(store);
}
