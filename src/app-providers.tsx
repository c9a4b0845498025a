import { NavigationContainer } from "@react-navigation/native";
import type { PropsWithChildren, ReactNode } from "react";
import { StatusBar } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from "react-native-safe-area-context";

import { ErrorBoundary } from "./components/error-boundary";
import { RuntimeProvider } from "./core/runtime-provider";
import type { Services } from "./core/services/services";
import { VerificationProvider } from "./features/privacy/components/verification-provider";
import { LocaleProvider } from "./i18n/locale-provider";
import { StartupGate } from "./navigation/startup-gate";
import { useNavigationTheme } from "./navigation/use-navigation-theme";

interface AppProvidersProps extends PropsWithChildren {
  readonly services: Services;
}

export function AppProviders({
  services,
  children,
}: AppProvidersProps): ReactNode {
  const theme = useNavigationTheme();

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <StatusBar barStyle={theme.dark ? "light-content" : "dark-content"} />
          <RuntimeProvider services={services}>
            <LocaleProvider>
              <VerificationProvider>
                <ErrorBoundary>
                  <StartupGate>
                    <NavigationContainer theme={theme}>
                      {children}
                    </NavigationContainer>
                  </StartupGate>
                </ErrorBoundary>
              </VerificationProvider>
            </LocaleProvider>
          </RuntimeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
