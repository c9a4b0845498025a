import { render } from "@testing-library/react-native";
import type { ReactElement } from "react";

import { AppProviders } from "../../src/app-providers";
import { OverlayHost } from "../../src/components/overlay";
import { ToastProvider } from "../../src/components/toast-provider";
import { advanceTime } from "./advance-time";
import {
  createSignedInEnvironment,
  type SignedInEnvironment,
  type SignedInOptions,
} from "./signed-in-environment";

/** Renders `element` in place of the signed-in app's navigator. */
export async function renderComponent(
  element: ReactElement,
  options: SignedInOptions = {},
): Promise<SignedInEnvironment> {
  const environment = await createSignedInEnvironment(options);
  options.prepareDevice?.(environment.services);
  render(
    <AppProviders services={environment.services}>
      <ToastProvider>
        <OverlayHost>{element}</OverlayHost>
      </ToastProvider>
    </AppProviders>,
  );
  await advanceTime(0);
  return environment;
}
