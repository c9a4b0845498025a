import { type PropsWithChildren, type ReactNode } from "react";

import { ErrorState } from "../components/error-state";
import { FullScreen } from "../components/full-screen";
import { LaunchScreen } from "../components/launch-screen";
import { useAuth } from "../core/auth/auth-hooks";
import { useRecordsLoadState } from "../core/records/record-hooks";
import type { LoadState } from "../core/user-runtime";

interface StartupStatusProps {
  readonly state: Exclude<LoadState, { status: "ready" }>;
}

function StartupStatus({ state }: StartupStatusProps): ReactNode {
  if (state.status === "loading") return <LaunchScreen />;
  return (
    <FullScreen>
      <ErrorState onRetry={state.retry} />
    </FullScreen>
  );
}

function RecordsGate({ children }: PropsWithChildren): ReactNode {
  const state = useRecordsLoadState();

  return state.status === "ready" ? children : <StartupStatus state={state} />;
}

/**
 * Renders `children` once the stored sign-in and records have loaded. A change
 * of user remounts them, so no screen, sheet or toast outlives its user.
 */
export function StartupGate({ children }: PropsWithChildren): ReactNode {
  const auth = useAuth();

  switch (auth.status) {
    case "signed-in":
      return <RecordsGate key={auth.user.id}>{children}</RecordsGate>;
    case "signed-out":
      return children;
    default:
      return <StartupStatus state={auth} />;
  }
}
