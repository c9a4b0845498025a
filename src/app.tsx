import type { ReactNode } from "react";

import { AppProviders } from "./app-providers";
import { OverlayHost } from "./components/overlay";
import { ToastProvider } from "./components/toast-provider";
import type { Services } from "./core/services/services";
import { AppLockGate } from "./features/privacy/components/app-lock-gate";
import { RootNavigator } from "./navigation/root-navigator";

interface AppProps {
  readonly services: Services;
}

export function App({ services }: AppProps): ReactNode {
  return (
    <AppProviders services={services}>
      <AppLockGate>
        <ToastProvider>
          <OverlayHost>
            <RootNavigator />
          </OverlayHost>
        </ToastProvider>
      </AppLockGate>
    </AppProviders>
  );
}
